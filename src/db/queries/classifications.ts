import type { Db } from '../database';
import { categories, departments, homeGroups } from '../schema';
import { syncedTables, type Classification } from '../tables';
import { defineQuery } from './defineQuery';

export const CLASSIFICATION_TABLE_NAMES = ['categories', 'homeGroups', 'departments'] as const;

export type ClassificationTableName = (typeof CLASSIFICATION_TABLE_NAMES)[number];

export type ClassificationsByTable = Record<ClassificationTableName, Classification[]>;

/** Every category, home group and department, archived ones included, in alphabetical order. */
export const classificationsQuery = defineQuery(
  'classifications',
  [categories, homeGroups, departments],
  async (db): Promise<ClassificationsByTable> => ({
    categories: await listClassifications(db, 'categories'),
    homeGroups: await listClassifications(db, 'homeGroups'),
    departments: await listClassifications(db, 'departments'),
  }),
);

async function listClassifications(db: Db, tableName: ClassificationTableName) {
  const rows = await db.select().from(syncedTables[tableName]);
  return rows.sort((left, right) => left.name.localeCompare(right.name));
}
