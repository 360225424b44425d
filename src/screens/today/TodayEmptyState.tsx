import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { SunIcon, UserPlusIcon } from '../../components/ui/icons';
import { syncSummaryQuery } from '../../db/queries/sync';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { hrefs } from '../../navigation/hrefs';

/** Says that nobody is waiting only once the first download has shown that to be true. */
export function TodayEmptyState() {
  const { t } = useTranslation('today');
  const { data: summary } = useLocalQuery(syncSummaryQuery);
  const state = summary?.lastSyncedAt ? 'caughtUp' : 'downloading';
  return (
    <EmptyState
      icon={SunIcon}
      title={t(`empty.${state}.title`)}
      message={t(`empty.${state}.message`)}
    >
      <Button
        label={t('empty.action')}
        icon={UserPlusIcon}
        onPress={() => router.navigate(hrefs.capture)}
      />
    </EmptyState>
  );
}
