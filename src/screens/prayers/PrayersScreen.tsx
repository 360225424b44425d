import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Heading } from '../../components/layout/Heading';
import { ListContent } from '../../components/layout/ListContent';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { SyncedEmptyState } from '../../components/sync/SyncedEmptyState';
import { Button } from '../../components/ui/Button';
import { HandsPrayingIcon } from '../../components/ui/icons';
import { openPrayersQuery } from '../../db/queries/prayers';
import { usePagedQuery } from '../../hooks/useLocalQuery';
import { hrefs } from '../../navigation/hrefs';
import { PrayerCard } from './PrayerCard';

export function PrayersScreen() {
  const { t } = useTranslation('prayers');
  const prayers = usePagedQuery(openPrayersQuery, {});
  return (
    <Screen header={<StackHeader />}>
      <ListContent
        result={prayers}
        header={<Heading title={t('title')} subtitle={t('subtitle')} />}
        renderItem={prayer => <PrayerCard prayer={prayer} />}
        emptyState={
          <SyncedEmptyState
            icon={HandsPrayingIcon}
            title={t('emptyTitle')}
            message={t('emptyMessage')}
          >
            <Button
              label={t('openPeople')}
              variant="secondary"
              onPress={() => router.dismissTo(hrefs.people)}
            />
          </SyncedEmptyState>
        }
      />
    </Screen>
  );
}
