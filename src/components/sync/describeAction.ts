import { t } from 'i18next';
import type { UnsentAction } from '../../db/queries/unsentActions';
import type { MutationFields, Note, RowMutation } from '../../db/tables';
import { formatDayAndTime } from '../../i18n/dates';
import { translateErrorCode } from '../../i18n/errors';
import type messages from '../../i18n/locales/en/sync.json';

type ChangeKind = keyof typeof messages.changes;

/** An unsent action in the member's words. */
export interface ActionDescription {
  subject: string;
  /** The kind of change, and when it was made. */
  summary: string;
  /** What the member typed, one item for each mutation that has text. */
  writtenTexts: string[];
}

const TEXT_FIELDS = [
  'phone',
  'email',
  'socialHandle',
  'pinnedNote',
  'name',
  'title',
  'text',
  'summary',
  'caption',
];

export function describeAction(
  { entries, personCount }: UnsentAction,
  today: string,
): ActionDescription {
  const [entry] = entries;
  const kind = t(`changes.${getChangeKind(entry)}`, { ns: 'sync' });
  const subject =
    personCount > 1
      ? t('subjectAndOthers', { ns: 'sync', subject: entry.subject, count: personCount - 1 })
      : entry.subject;
  return {
    subject,
    summary: `${kind} · ${formatDayAndTime(entry.clientTime, today)}`,
    writtenTexts: entries.map(({ fields }) => formatWrittenText(fields, subject)).filter(Boolean),
  };
}

export function describeRejection({ entries: [{ errorCode }] }: UnsentAction): string {
  return errorCode === 'no_membership'
    ? t('accessEnded', { ns: 'sync' })
    : translateErrorCode(errorCode ?? '');
}

function formatWrittenText(fields: MutationFields, subject: string): string {
  const pickTexts = (names: string[]) =>
    names.map(name => fields[name]).filter(value => typeof value === 'string');
  return [pickTexts(['firstName', 'lastName']).join(' '), ...pickTexts(TEXT_FIELDS)]
    .filter(text => text !== '' && text !== subject)
    .join('\n');
}

function getChangeKind({ table, op, fields }: RowMutation): ChangeKind {
  if (fields.retractedAt) return 'retracted';
  switch (table) {
    case 'people':
      if (op !== 'update') return op === 'create' ? 'personAdded' : 'personDeleted';
      if ('assigneeId' in fields) return 'personReassigned';
      if ('snoozedUntil' in fields) return 'personSnoozed';
      return 'photoKey' in fields ? 'photo' : 'personEdited';
    case 'tasks':
      if (op !== 'update') return op === 'create' ? 'taskAdded' : 'taskDeleted';
      return fields.done ? 'taskDone' : 'taskEdited';
    case 'enrollments':
      if (op === 'create') return 'enrolled';
      return 'stepId' in fields ? 'moved' : 'enrollmentEnded';
    case 'stepChanges':
      return 'moved';
    case 'notes':
      return op === 'create' ? (fields.kind as Note['kind']) : 'prayerUpdated';
    case 'interactions':
      return 'interaction';
    case 'voiceNotes':
      return 'voiceNote';
    default:
      return table;
  }
}
