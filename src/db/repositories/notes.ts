import { commitAction, type WriteContext } from '../action';
import type { Note } from '../tables';

export function addNote(
  context: WriteContext,
  values: Pick<Note, 'personId' | 'kind' | 'text'>,
): Promise<string> {
  return commitAction(context, async action => {
    const id = action.generateId();
    await action.createRow('notes', {
      ...values,
      id,
      prayerStatus: values.kind === 'prayer' ? 'open' : null,
      byMemberId: action.memberId,
      createdAt: action.time,
      retractedAt: null,
      retractedBy: null,
    });
    return id;
  });
}

export function setPrayerStatus(
  context: WriteContext,
  noteId: string,
  prayerStatus: 'open' | 'answered',
): Promise<void> {
  return commitAction(context, action => action.updateRow('notes', noteId, { prayerStatus }));
}

export function retractNote(context: WriteContext, noteId: string): Promise<void> {
  return commitAction(context, action =>
    action.updateRow('notes', noteId, {
      retractedAt: action.time,
      retractedBy: action.memberId,
      text: '',
      prayerStatus: null,
    }),
  );
}
