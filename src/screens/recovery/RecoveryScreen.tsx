import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { WarningIcon } from '../../components/ui/icons';

/** Replaces the app after a render error, or when the stored session cannot be read. */
export function RecoveryScreen({ retry }: { retry: () => Promise<void> }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          icon={WarningIcon}
          title={t('states.crashTitle')}
          message={t('states.crashMessage')}
        >
          <Button label={t('actions.retry')} onPress={() => void retry()} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
