import {
  and,
  countDistinct,
  desc,
  eq,
  inArray,
  isNotNull,
  min,
  ne,
  not,
  notInArray,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import type { Db } from '../database';
import type { OutboxEntry } from '../outbox';
import { mediaFiles, outbox } from '../schema';
import { defineQuery, type PageParams } from './defineQuery';

export interface UnsentAction {
  id: string;
  status: OutboxEntry['status'];
  /** The rejected mutations of a rejected action, or the first mutation of a pending one. */
  entries: [OutboxEntry, ...OutboxEntry[]];
  personCount: number;
}

const isRejected = eq(outbox.status, 'rejected');
const hasRejection = sql<boolean>`max(${isRejected})`.mapWith(Boolean);

/** Excludes the mutations that `uploadsQuery` lists. */
function buildListedCondition(db: Db): SQL | undefined {
  const hasNoFile = (condition?: SQL) =>
    notInArray(
      outbox.actionId,
      db
        .select({ actionId: mediaFiles.actionId })
        .from(mediaFiles)
        .where(and(isNotNull(mediaFiles.actionId), condition)),
    );
  return or(
    and(not(isRejected), hasNoFile(ne(mediaFiles.uploadState, 'uploaded'))),
    and(isRejected, hasNoFile()),
  );
}

/** The rejected actions and then the pending ones, each newest first. */
export const unsentActionsQuery = defineQuery(
  'unsentActions',
  [outbox, mediaFiles],
  async (db, { limit, offset }: PageParams): Promise<UnsentAction[]> => {
    const actions = await db
      .select({
        id: outbox.actionId,
        hasRejection,
        firstSequence: min(outbox.sequence),
        personCount: countDistinct(outbox.personId),
      })
      .from(outbox)
      .where(buildListedCondition(db))
      .groupBy(outbox.actionId)
      .orderBy(desc(hasRejection), desc(min(outbox.sequence)))
      .limit(limit)
      .offset(offset);

    const rejectedIds = actions.filter(action => action.hasRejection).map(action => action.id);
    const pendingSequences = actions
      .filter(action => !action.hasRejection)
      .map(action => Number(action.firstSequence));
    const entries = await db
      .select()
      .from(outbox)
      .where(
        or(
          and(isRejected, inArray(outbox.actionId, rejectedIds)),
          inArray(outbox.sequence, pendingSequences),
        ),
      )
      .orderBy(outbox.sequence);

    return actions.map(action => ({
      id: action.id,
      status: action.hasRejection ? 'rejected' : 'pending',
      entries: entries.filter(entry => entry.actionId === action.id) as UnsentAction['entries'],
      personCount: action.personCount,
    }));
  },
);
