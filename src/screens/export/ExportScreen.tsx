import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Heading } from '../../components/layout/Heading';
import { LoadingScreen } from '../../components/layout/LoadingScreen';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackHeader } from '../../components/layout/StackHeader';
import { DownloadProgress } from '../../components/sync/DownloadProgress';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { UsersIcon } from '../../components/ui/icons';
import { exportStatusQuery } from '../../db/queries/exportRows';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useMembership } from '../../hooks/useWorkspace';
import { hrefs } from '../../navigation/hrefs';
import { ManagerOnly } from '../../navigation/ManagerOnly';
import { ExportFormats } from './ExportFormats';

export function ExportScreen() {
  return (
    <ManagerOnly>
      <ExportContent />
    </ManagerOnly>
  );
}

function ExportContent() {
  const { t } = useTranslation(['export', 'common']);
  const { churchName } = useMembership();
  const status = useLocalQuery(exportStatusQuery);
  if (!status.data) return <LoadingScreen queries={[status]} />;

  const { personCount, lastSyncedAt } = status.data;
  const isDownloaded = lastSyncedAt !== null;
  const summary = t('summary', { count: personCount, church: churchName });
  return (
    <Screen header={<StackHeader />}>
      <ScrollContent>
        <Heading title={t('title')} subtitle={isDownloaded ? summary : churchName} />
        {!isDownloaded && (
          <>
            <Banner tone="warning" message={t('incomplete')} />
            <DownloadProgress />
          </>
        )}
        {isDownloaded && personCount === 0 ? (
          <EmptyState icon={UsersIcon} title={t('emptyTitle')} message={t('emptyMessage')}>
            <Button
              label={t('common:navigation.capture')}
              onPress={() => router.push(hrefs.capture)}
            />
          </EmptyState>
        ) : (
          <ExportFormats lastSyncedAt={lastSyncedAt} />
        )}
      </ScrollContent>
    </Screen>
  );
}
