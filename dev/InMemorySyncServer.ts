import {
  SYNCED_TABLE_NAMES,
  type MutationFields,
  type SyncedRow,
  type SyncedTableName,
} from '../src/db/tables';
import type { ApiSchemas } from '../src/services/api/types';

interface StoredRow {
  table: string;
  fields: MutationFields;
  fieldTimes: Map<string, number>;
  rowVersion: number;
}

/**
 * A stand-in for the two sync endpoints. It implements the cursor, idempotency and
 * last-writer-wins, and neither scope nor validation.
 */
export class InMemorySyncServer {
  /** The largest number of rows in one pull. */
  pageSize = 5_000;
  private readonly rows = new Map<string, StoredRow>();
  private readonly appliedMutationIds = new Set<string>();
  private lastVersion = 0;

  /** Returns the response, or null if `request` is for another endpoint. */
  async handleRequest(request: Request): Promise<Response | null> {
    const { pathname, searchParams } = new URL(request.url);
    if (pathname === '/sync/pull')
      return Response.json(this.pullChanges(searchParams.get('since')));
    if (pathname !== '/sync/push') return null;
    const { mutations } = (await request.json()) as ApiSchemas['PushRequest'];
    return Response.json(this.pushMutations(mutations));
  }

  /** Writes rows, or some of their fields, as another device would. */
  writeRows<Name extends SyncedTableName>(
    table: Name,
    rows: (Partial<SyncedRow<Name>> & MutationFields)[],
  ): void {
    for (const row of rows) this.mergeFields(table, row, Date.now());
  }

  listRows<Name extends SyncedTableName>(table: Name): SyncedRow<Name>[] {
    return pickLiveRows([...this.rows.values()], table);
  }

  private pushMutations(mutations: ApiSchemas['Mutation'][]): ApiSchemas['PushResponse'] {
    for (const { id, table, op, fields, clientTime } of mutations) {
      if (this.appliedMutationIds.has(id)) continue;
      this.appliedMutationIds.add(id);
      const values = op === 'delete' ? { ...fields, deleted: true } : fields;
      this.mergeFields(
        table,
        values as MutationFields,
        Math.min(Date.parse(clientTime), Date.now()),
      );
    }
    return {
      results: mutations.map(({ id }) => ({ id, statusCode: 200 })),
      serverTime: new Date().toISOString(),
    };
  }

  private pullChanges(cursor: string | null) {
    const page = [...this.rows.values()]
      .filter(row => row.rowVersion > Number(cursor))
      .sort((left, right) => left.rowVersion - right.rowVersion)
      .slice(0, this.pageSize);
    const endVersion = page.at(-1)?.rowVersion ?? this.lastVersion;
    return {
      changes: Object.fromEntries(SYNCED_TABLE_NAMES.map(name => [name, pickLiveRows(page, name)])),
      removals: page
        .filter(row => row.fields.deleted)
        .map(row => ({ table: row.table, id: row.fields.id })),
      cursor: String(endVersion),
      hasMore: endVersion < this.lastVersion,
      resetRequired: false,
      progress: endVersion / this.lastVersion,
      serverTime: new Date().toISOString(),
    };
  }

  private mergeFields(table: string, fields: MutationFields, timeMs: number): void {
    const row: StoredRow = this.rows.get(fields.id) ?? {
      table,
      fields: { id: fields.id },
      fieldTimes: new Map(),
      rowVersion: 0,
    };
    for (const [name, value] of Object.entries(fields)) {
      if (timeMs < (row.fieldTimes.get(name) ?? 0)) continue;
      row.fields[name] = value;
      row.fieldTimes.set(name, timeMs);
    }
    this.lastVersion += 1;
    this.rows.set(fields.id, { ...row, rowVersion: this.lastVersion });
  }
}

function pickLiveRows<Name extends SyncedTableName>(
  rows: StoredRow[],
  table: Name,
): SyncedRow<Name>[] {
  return rows
    .filter(row => row.table === table && !row.fields.deleted)
    .map(row => row.fields as SyncedRow<Name>);
}
