import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Heading } from '../../components/layout/Heading';
import { ListContent } from '../../components/layout/ListContent';
import { TabScreen } from '../../components/layout/TabScreen';
import { PersonAvatar } from '../../components/people/PersonAvatar';
import { EmptyState } from '../../components/ui/EmptyState';
import { SunIcon } from '../../components/ui/icons';
import { Row } from '../../components/ui/Row';
import { needsActionQuery } from '../../db/queries/today';
import { countCalendarDays } from '../../domain/calendarDays';
import { formatFullName } from '../../domain/names';
import { useToday } from '../../hooks/useCurrentTime';
import { usePagedQuery } from '../../hooks/useLocalQuery';
import { formatLongDate } from '../../i18n/dates';
import { hrefs } from '../../navigation/hrefs';

export function TodayScreen() {
  const { t } = useTranslation(['today', 'common']);
  const today = useToday();
  const waiting = usePagedQuery(needsActionQuery, { today });
  return (
    <TabScreen>
      <ListContent
        result={waiting}
        header={<Heading title={t('common:navigation.today')} subtitle={formatLongDate(today)} />}
        emptyState={
          <EmptyState icon={SunIcon} title={t('emptyTitle')} message={t('emptyMessage')} />
        }
        renderItem={({ person, stepName, enteredStepAt }) => (
          <Row
            leading={<PersonAvatar person={person} />}
            title={formatFullName(person)}
            subtitle={t('common:daysInStep', {
              count: countCalendarDays(enteredStepAt, today),
              step: stepName,
            })}
            onPress={() => router.navigate(hrefs.person(person.id))}
          />
        )}
      />
    </TabScreen>
  );
}
