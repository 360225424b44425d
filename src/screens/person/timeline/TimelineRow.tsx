import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TaskRow } from '../../../components/tasks/TaskRow';
import { Text } from '../../../components/ui/Text';
import { pipelinesQuery } from '../../../db/queries/pipelines';
import type { TimelineEntry } from '../../../db/queries/timeline';
import type { Interaction, StepChange, Task } from '../../../db/tables';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import { useMembership } from '../../../hooks/useWorkspace';
import { spacing } from '../../../theme/tokens';
import { describeInteraction } from '../describeInteraction';
import { ENTRY_ICONS } from '../entryIcons';
import { EntryFrame } from './EntryFrame';
import { NoteEntry, VoiceNoteEntry } from './NoteEntries';
import type { RetractableEntry } from './RetractDialog';

interface TimelineRowProps {
  entry: TimelineEntry;
  onRetract: (entry: RetractableEntry) => void;
  onAddOutcome: (interaction: Interaction) => void;
}

export function TimelineRow({ entry, onRetract, onAddOutcome }: TimelineRowProps) {
  switch (entry.table) {
    case 'interactions':
      return (
        <InteractionEntry interaction={entry.row} onAddOutcome={() => onAddOutcome(entry.row)} />
      );
    case 'notes':
      return <NoteEntry note={entry.row} onRetract={() => onRetract(entry)} />;
    case 'voiceNotes':
      return <VoiceNoteEntry voiceNote={entry.row} onRetract={() => onRetract(entry)} />;
    case 'stepChanges':
      return <StepChangeEntry stepChange={entry.row} />;
    case 'tasks':
      return <TaskEntry task={entry.row} />;
  }
}

function InteractionEntry(props: { interaction: Interaction; onAddOutcome: () => void }) {
  const { t } = useTranslation('person');
  const { memberId } = useMembership();
  const { type, byMemberId, occurredAt, callOutcome, summary } = props.interaction;
  const hasSkippedOutcome = type === 'call' && !callOutcome && !summary;
  return (
    <EntryFrame
      icon={ENTRY_ICONS[type]}
      title={describeInteraction(props.interaction)}
      authorId={byMemberId}
      time={occurredAt}
      action={
        hasSkippedOutcome &&
        byMemberId === memberId && { label: t('add.outcome'), onPress: props.onAddOutcome }
      }
    >
      {Boolean(summary) && <Text>{summary}</Text>}
    </EntryFrame>
  );
}

function StepChangeEntry({ stepChange }: { stepChange: StepChange }) {
  const { t } = useTranslation('person');
  const { data: pipelines = [] } = useLocalQuery(pipelinesQuery);
  const step = pipelines.flatMap(({ steps }) => steps).find(({ id }) => id === stepChange.toStepId);
  const pipeline = pipelines.find(({ id }) => id === step?.pipelineId);
  return (
    <EntryFrame
      icon={ENTRY_ICONS.stepChange}
      title={t(stepChange.fromStepId ? 'moved' : 'started', { step: step?.name ?? '' })}
      authorId={stepChange.byMemberId}
      time={stepChange.at}
    >
      <Text color="textSecondary">{pipeline?.name}</Text>
    </EntryFrame>
  );
}

function TaskEntry({ task }: { task: Task }) {
  const { t } = useTranslation('person');
  return (
    <EntryFrame icon={ENTRY_ICONS.task} title={t('kinds.task')} time={task.createdAt}>
      <View style={styles.task}>
        <TaskRow task={task} />
      </View>
    </EntryFrame>
  );
}

const styles = StyleSheet.create({ task: { marginLeft: -spacing.md } });
