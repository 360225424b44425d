import { getTableName, type Table } from 'drizzle-orm';
import type { Db } from '../database';

export interface LocalQuery<Params, Result> {
  /** Unique among queries; with the parameters it forms the cache key. */
  name: string;
  /** A write to any of these tables runs the query again. */
  tableNames: string[];
  run: (db: Db, params: Params) => Promise<Result>;
}

export interface PageParams {
  limit: number;
  offset: number;
}

/** Defines a read. `tables` must list every table that `run` reads. */
export function defineQuery<Result, Params = undefined>(
  name: string,
  tables: Table[],
  run: (db: Db, params: Params) => Promise<Result>,
): LocalQuery<Params, Result> {
  return { name, tableNames: tables.map(getTableName), run };
}
