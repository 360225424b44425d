import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Heading } from '../../components/layout/Heading';
import { ListContent } from '../../components/layout/ListContent';
import { LoadingScreen } from '../../components/layout/LoadingScreen';
import { MissingScreen } from '../../components/layout/MissingScreen';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { MoveSheet } from '../../components/pipelines/MoveSheet';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { NotePencilIcon } from '../../components/ui/icons';
import { Row } from '../../components/ui/Row';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { TextButton } from '../../components/ui/TextButton';
import { personEnrollmentsQuery } from '../../db/queries/enrollments';
import { personQuery } from '../../db/queries/people';
import { timelineQuery } from '../../db/queries/timeline';
import type { Enrollment } from '../../db/tables';
import { countCalendarDays } from '../../domain/calendarDays';
import { formatFullName } from '../../domain/names';
import { formatPhoneNumber } from '../../domain/phoneNumbers';
import { useToday } from '../../hooks/useCurrentTime';
import { useLocalQuery, usePagedQuery } from '../../hooks/useLocalQuery';
import { useRouteParameter } from '../../navigation/useRouteParameter';
import { NoteSheet } from './NoteSheet';
import { TimelineRow } from './TimelineRow';

export function PersonScreen() {
  const { t } = useTranslation(['person', 'common']);
  const personId = useRouteParameter('personId');
  const today = useToday();
  const person = useLocalQuery(personQuery, personId);
  const enrollments = useLocalQuery(personEnrollmentsQuery, personId);
  const timeline = usePagedQuery(timelineQuery, { personId });
  const [isWritingNote, setIsWritingNote] = useState(false);
  const [movingEnrollment, setMovingEnrollment] = useState<Enrollment | null>(null);

  if (person.data === undefined || !enrollments.data)
    return <LoadingScreen queries={[person, enrollments]} />;
  if (person.data === null) return <MissingScreen title={t('missingTitle')} />;
  const { phone } = person.data;
  return (
    <Screen header={<StackHeader />}>
      <ListContent
        result={timeline}
        renderItem={entry => <TimelineRow entry={entry} />}
        emptyState={
          <EmptyState icon={NotePencilIcon} title={t('emptyTitle')} message={t('emptyMessage')} />
        }
        header={
          <>
            <Heading
              title={formatFullName(person.data)}
              subtitle={phone ? formatPhoneNumber(phone) : undefined}
            />
            <Button
              label={t('addNote')}
              icon={NotePencilIcon}
              onPress={() => setIsWritingNote(true)}
            />
            {enrollments.data.map(({ enrollment, pipeline, step }) => (
              <Row
                key={enrollment.id}
                title={pipeline.name}
                subtitle={t('common:daysInStep', {
                  count: countCalendarDays(enrollment.enteredStepAt, today),
                  step: step.name,
                })}
                trailingControl={
                  <TextButton
                    label={t('common:actions.moveTo')}
                    onPress={() => setMovingEnrollment(enrollment)}
                  />
                }
              />
            ))}
            <SectionHeader title={t('timeline')} />
          </>
        }
      />
      {isWritingNote && <NoteSheet personId={personId} onClose={() => setIsWritingNote(false)} />}
      {movingEnrollment && (
        <MoveSheet enrollment={movingEnrollment} onClose={() => setMovingEnrollment(null)} />
      )}
    </Screen>
  );
}
