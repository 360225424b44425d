import type { AppendText, TextFile } from '../../adapters/sharing';
import { MissingRowError } from '../../db/action';
import type { Db } from '../../db/database';
import { listPersonIds, readExportRows, readTimelineRows } from '../../db/queries/exportRows';
import { getSyncState, storedMembership } from '../../db/syncState';
import { formatLocalDate } from '../../domain/calendarDays';
import type { ServiceContext } from '../serviceContext';
import { buildExportedPeople, buildPeopleWithTimelines } from './exportedPeople';
import { CSV_HEADER, formatCsvRows } from './peopleCsv';

export type ExportFormat = TextFile['format'];

/** People are read and written this many at a time: a large church's JSON has about 100 MB. */
export const PEOPLE_PER_BATCH = 500;

/** A pull from the beginning has not ended, so any row can still be missing from this device. */
export class IncompleteDownloadError extends Error {
  override name = 'IncompleteDownloadError';
}

/** Opens the share sheet with every person on this device. Only the JSON has their timelines. */
export function shareChurchExport(context: ServiceContext, format: ExportFormat): Promise<void> {
  return shareExport(context, 'people', format, (db, appendText) =>
    format === 'csv' ? writeChurchCsv(db, appendText) : writeChurchJson(context, db, appendText),
  );
}

/** Opens the share sheet with everything held on one person, as JSON that is indented to be read. */
export function sharePersonExport(context: ServiceContext, personId: string): Promise<void> {
  return shareExport(context, `person-${personId.slice(0, 8)}`, 'json', async (db, appendText) => {
    const people = await readPeopleWithTimelines(db, [personId]);
    if (people.length === 0) throw new MissingRowError(`people has no row ${personId}`);
    const metadata = await readMetadata(context, db);
    await appendText(JSON.stringify({ metadata, people }, null, 2));
  });
}

function shareExport(
  { adapters, database }: ServiceContext,
  subject: string,
  format: ExportFormat,
  writeExport: (db: Db, appendText: AppendText) => Promise<void>,
): Promise<void> {
  return adapters.sharing.shareTextFile({
    fileName: `alongside-${subject}-${formatLocalDate(adapters.clock.now())}.${format}`,
    format,
    // One read, so that no pull commits between the check and the last batch.
    writeContent: appendText =>
      database.read(async db => {
        if ((await getSyncState(db)).lastSyncedAt === null) {
          throw new IncompleteDownloadError('an export requires lastSyncedAt, received null');
        }
        await writeExport(db, appendText);
      }),
  });
}

async function writeChurchCsv(db: Db, appendText: AppendText): Promise<void> {
  await appendText(CSV_HEADER);
  for (const personIds of await listPersonIdBatches(db)) {
    await appendText(formatCsvRows(buildExportedPeople(await readExportRows(db, personIds))));
  }
}

async function writeChurchJson(
  context: ServiceContext,
  db: Db,
  appendText: AppendText,
): Promise<void> {
  await appendText(`{"metadata":${JSON.stringify(await readMetadata(context, db))},"people":[`);
  for (const [index, personIds] of (await listPersonIdBatches(db)).entries()) {
    const people = await readPeopleWithTimelines(db, personIds);
    const separator = index === 0 ? '' : ',';
    await appendText(separator + people.map(person => JSON.stringify(person)).join());
  }
  await appendText(']}');
}

async function listPersonIdBatches(db: Db): Promise<string[][]> {
  const personIds = await listPersonIds(db);
  const batches = [];
  for (let offset = 0; offset < personIds.length; offset += PEOPLE_PER_BATCH) {
    batches.push(personIds.slice(offset, offset + PEOPLE_PER_BATCH));
  }
  return batches;
}

async function readPeopleWithTimelines(db: Db, personIds: string[]) {
  const rows = await readExportRows(db, personIds);
  return buildPeopleWithTimelines(rows, await readTimelineRows(db, personIds));
}

async function readMetadata({ adapters }: ServiceContext, db: Db) {
  return {
    church: (await storedMembership.get(db))?.churchName,
    exportedAt: adapters.clock.now().toISOString(),
    lastSyncedAt: (await getSyncState(db)).lastSyncedAt,
  };
}
