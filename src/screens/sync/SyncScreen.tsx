import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { UnsentChangeList } from '../../components/sync/UnsentChangeList';
import { SyncStatusCard } from './SyncStatusCard';

export function SyncScreen() {
  const { t } = useTranslation('sync');
  return (
    <Screen header={<StackHeader title={t('title')} />}>
      <UnsentChangeList header={<SyncStatusCard />} />
    </Screen>
  );
}
