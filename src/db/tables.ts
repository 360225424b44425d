import * as syncedTables from './schema/synced';

export { syncedTables };

export type SyncedTableName = keyof typeof syncedTables;
export type WritableTableName = Exclude<SyncedTableName, 'churches' | 'members'>;

/** A row as it travels to and from the server. */
export type SyncedRow<Name extends SyncedTableName> = Omit<
  (typeof syncedTables)[Name]['$inferSelect'],
  'searchName'
>;

export type MutationFields = { id: string } & Record<string, unknown>;

export interface RowMutation {
  table: WritableTableName;
  op: 'create' | 'update' | 'delete';
  fields: MutationFields;
}

export const SYNCED_TABLE_NAMES = Object.keys(syncedTables) as SyncedTableName[];

export type Member = SyncedRow<'members'>;
export type Classification = SyncedRow<'categories'>;
export type Pipeline = SyncedRow<'pipelines'>;
export type Step = SyncedRow<'steps'>;
export type Person = SyncedRow<'people'>;
export type Enrollment = SyncedRow<'enrollments'>;
export type StepChange = SyncedRow<'stepChanges'>;
export type Interaction = SyncedRow<'interactions'>;
export type Note = SyncedRow<'notes'>;
export type VoiceNote = SyncedRow<'voiceNotes'>;
export type Task = SyncedRow<'tasks'>;
