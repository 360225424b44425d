import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePrayerActions } from '../../../components/followUp/usePrayerActions';
import { VoiceNotePlayer } from '../../../components/media/VoiceNotePlayer';
import { Badge } from '../../../components/ui/Badge';
import { IconButton } from '../../../components/ui/IconButton';
import { CheckIcon, ProhibitIcon, TrashIcon } from '../../../components/ui/icons';
import { IconText } from '../../../components/ui/IconText';
import type { LabelledAction } from '../../../components/ui/option';
import { Text } from '../../../components/ui/Text';
import type { Note, VoiceNote } from '../../../db/tables';
import { useMembers } from '../../../hooks/useMembers';
import { useMembership } from '../../../hooks/useWorkspace';
import { ENTRY_ICONS } from '../entryIcons';
import { EntryFrame } from './EntryFrame';

export function NoteEntry({ note, onRetract }: { note: Note; onRetract: () => void }) {
  const { t } = useTranslation('prayers');
  const { markAnswered, reopenPrayer } = usePrayerActions();
  const isAnswered = note.prayerStatus === 'answered';
  const prayerAction = isAnswered
    ? { label: t('reopen'), onPress: () => reopenPrayer(note.id) }
    : { label: t('markAnswered'), onPress: () => markAnswered(note.id) };
  return (
    <RetractableFrame
      row={note}
      kind={note.kind}
      action={note.kind === 'prayer' && prayerAction}
      onRetract={onRetract}
    >
      <Text>{note.text}</Text>
      {isAnswered && <Badge tone="accent" icon={CheckIcon} label={t('answered')} />}
    </RetractableFrame>
  );
}

export function VoiceNoteEntry(props: { voiceNote: VoiceNote; onRetract: () => void }) {
  const { voiceNote, onRetract } = props;
  return (
    <RetractableFrame row={voiceNote} kind="voiceNote" onRetract={onRetract}>
      <VoiceNotePlayer voiceNote={voiceNote} />
      {Boolean(voiceNote.caption) && <Text>{voiceNote.caption}</Text>}
    </RetractableFrame>
  );
}

interface RetractableFrameProps {
  row: Note | VoiceNote;
  kind: Note['kind'] | 'voiceNote';
  action?: LabelledAction | false;
  onRetract: () => void;
  children: ReactNode;
}

/** Offers retraction to the author, leaders and staff. Afterwards it shows only who retracted. */
function RetractableFrame({ row, kind, action, onRetract, children }: RetractableFrameProps) {
  const { t } = useTranslation('person');
  const { memberId, isManager } = useMembership();
  const { getAuthorName } = useMembers();
  const frameProps = {
    icon: ENTRY_ICONS[kind],
    title: t(`kinds.${kind}`),
    authorId: row.byMemberId,
    time: row.createdAt,
  };

  if (row.retractedBy !== null) {
    const name = getAuthorName(row.retractedBy);
    return (
      <EntryFrame {...frameProps}>
        <IconText icon={ProhibitIcon} text={t('retract.done', { name })} />
      </EntryFrame>
    );
  }
  const canRetract = isManager || row.byMemberId === memberId;
  return (
    <EntryFrame
      {...frameProps}
      action={action}
      control={
        canRetract && (
          <IconButton
            icon={TrashIcon}
            tone="neutral"
            style={styles.retractButton}
            label={t('retract.action')}
            onPress={onRetract}
          />
        )
      }
    >
      {children}
    </EntryFrame>
  );
}

const styles = StyleSheet.create({ retractButton: { backgroundColor: 'transparent' } });
