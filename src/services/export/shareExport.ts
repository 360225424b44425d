import type { TextFile } from '../../adapters/sharing';
import { MissingRowError } from '../../db/action';
import type { Db } from '../../db/database';
import { readExportRows, readTimelineRows } from '../../db/queries/exportRows';
import { getSyncState, storedMembership } from '../../db/syncState';
import { formatLocalDate } from '../../domain/calendarDays';
import type { ServiceContext } from '../serviceContext';
import { buildExportedPeople, buildPeopleWithTimelines } from './exportedPeople';
import { formatPeopleCsv } from './peopleCsv';

export type ExportFormat = TextFile['format'];

/** A pull from the beginning has not ended, so any row can still be missing from this device. */
export class IncompleteDownloadError extends Error {
  override name = 'IncompleteDownloadError';
}

/** Opens the share sheet with every person on this device. Only the JSON has their timelines. */
export function shareChurchExport(context: ServiceContext, format: ExportFormat): Promise<void> {
  return shareExport(context, 'people', format, async db => {
    const rows = await readExportRows(db);
    if (format === 'csv') return formatPeopleCsv(buildExportedPeople(rows));
    const people = buildPeopleWithTimelines(rows, await readTimelineRows(db));
    return JSON.stringify({ ...(await readMetadata(context, db)), people });
  });
}

/** Opens the share sheet with everything held on one person, as JSON that is indented for them. */
export function sharePersonExport(context: ServiceContext, personId: string): Promise<void> {
  return shareExport(context, `person-${personId.slice(0, 8)}`, 'json', async db => {
    const rows = await readExportRows(db, personId);
    if (rows.people.length === 0) throw new MissingRowError(`people has no row ${personId}`);
    const people = buildPeopleWithTimelines(rows, await readTimelineRows(db, personId));
    return JSON.stringify({ ...(await readMetadata(context, db)), people }, null, 2);
  });
}

async function shareExport(
  { adapters, database }: ServiceContext,
  subject: string,
  format: ExportFormat,
  buildContent: (db: Db) => Promise<string>,
): Promise<void> {
  // One read, so that no pull commits between the check and the last table.
  const content = await database.read(async db => {
    if ((await getSyncState(db)).lastSyncedAt === null) {
      throw new IncompleteDownloadError('an export requires lastSyncedAt, received null');
    }
    return buildContent(db);
  });
  const fileName = `alongside-${subject}-${formatLocalDate(adapters.clock.now())}.${format}`;
  await adapters.sharing.shareTextFile({ fileName, format, content });
}

async function readMetadata({ adapters }: ServiceContext, db: Db) {
  return {
    church: (await storedMembership.get(db))?.churchName,
    exportedAt: adapters.clock.now().toISOString(),
    lastSyncedAt: (await getSyncState(db)).lastSyncedAt,
  };
}
