import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { SyncedEmptyState } from '../../components/sync/SyncedEmptyState';
import { Button } from '../../components/ui/Button';
import { SunIcon, UserPlusIcon } from '../../components/ui/icons';
import { hrefs } from '../../navigation/hrefs';

export function TodayEmptyState() {
  const { t } = useTranslation('today');
  return (
    <SyncedEmptyState icon={SunIcon} title={t('empty.title')} message={t('empty.message')}>
      <Button
        label={t('empty.action')}
        icon={UserPlusIcon}
        onPress={() => router.navigate(hrefs.capture)}
      />
    </SyncedEmptyState>
  );
}
