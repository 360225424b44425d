import type { Adapters } from '../adapters';
import { pickChangedValues } from '../domain/changedValues';
import { computeClientTimeMs } from '../domain/clientTime';
import { formatFullName } from '../domain/names';
import type { Db, LocalDatabase } from './database';
import { findNewestPendingTime } from './outbox';
import { applyMutation, findRow } from './rows';
import { outbox } from './schema';
import { getSyncState } from './syncState';
import type { Person, RowMutation, SyncedRow, WritableTableName } from './tables';

/** What a repository needs in order to write. A `Workspace` is one. */
export interface WriteContext {
  memberId: string;
  database: LocalDatabase;
  adapters: Pick<Adapters, 'clock' | 'device'>;
}

/** The row was removed from this device, by a pull, while the member was working on it. */
export class MissingRowError extends Error {
  override name = 'MissingRowError';
}

/** Runs one user action: its rows and its outbox entries commit together or not at all. */
export function commitAction<Result>(
  context: WriteContext,
  operation: (action: Action) => Promise<Result>,
): Promise<Result> {
  return context.database.write(async db => {
    const clientTimeMs = computeClientTimeMs({
      ...(await getSyncState(db)),
      deviceTimeMs: context.adapters.clock.now().getTime(),
      newestPendingTime: await findNewestPendingTime(db),
    });
    return operation(new Action(db, context, new Date(clientTimeMs).toISOString()));
  });
}

export class Action {
  readonly id: string;
  readonly memberId: string;
  readonly generateId: () => string;

  /** @param time The time of the action, corrected for the device's clock offset. */
  constructor(
    readonly db: Db,
    context: WriteContext,
    readonly time: string,
  ) {
    this.memberId = context.memberId;
    this.generateId = context.adapters.device.generateId;
    this.id = this.generateId();
  }

  createRow<Name extends WritableTableName>(table: Name, row: SyncedRow<Name>): Promise<void> {
    return this.enqueueMutation({ table, op: 'create', fields: row }, row);
  }

  /** Writes the `values` that differ from the stored row, so that they alone can win a conflict. */
  async updateRow<Name extends WritableTableName>(
    table: Name,
    id: string,
    values: Partial<SyncedRow<Name>>,
  ): Promise<void> {
    const row = await this.getRow(table, id);
    const changedValues = pickChangedValues(row, values);
    if (Object.keys(changedValues).length === 0) return;
    const fields = { ...changedValues, id };
    await this.enqueueMutation({ table, op: 'update', fields }, { ...row, ...fields });
  }

  async deleteRow(table: 'people' | 'tasks', id: string): Promise<void> {
    const row = await findRow(this.db, table, id);
    if (row) await this.enqueueMutation({ table, op: 'delete', fields: { id } }, row);
  }

  async getRow<Name extends WritableTableName>(table: Name, id: string): Promise<SyncedRow<Name>> {
    const row = await findRow(this.db, table, id);
    if (!row) throw new MissingRowError(`${table} has no row ${id}`);
    return row;
  }

  private async enqueueMutation(mutation: RowMutation, row: DescribedRow): Promise<void> {
    await this.db.insert(outbox).values({
      ...mutation,
      ...(await describeRow(this.db, mutation.table, row)),
      id: this.generateId(),
      actionId: this.id,
      clientTime: this.time,
      status: 'pending',
    });
    await applyMutation(this.db, mutation);
  }
}

interface DescribedRow {
  id: string;
  personId?: string | null;
  name?: string;
  title?: string;
}

async function describeRow(db: Db, table: WritableTableName, row: DescribedRow) {
  if (table === 'people') return { personId: row.id, subject: formatFullName(row as Person) };
  const personId = row.personId ?? null;
  const person = personId === null ? null : await findRow(db, 'people', personId);
  return { personId, subject: person ? formatFullName(person) : (row.name ?? row.title ?? '') };
}
