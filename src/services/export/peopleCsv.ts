import { BYTE_ORDER_MARK, unparse } from 'papaparse';
import type { ExportedPerson } from './exportedPeople';

/** The server's spreadsheet import reads these columns, this separator and the formula escape. */
const COLUMNS = [
  'id',
  'firstName',
  'lastName',
  'phone',
  'socialHandle',
  'assignee',
  'categories',
  'homeGroup',
  'department',
  'pipeline:step',
];
const LIST_SEPARATOR = '; ';
/** Papa Parse's own pattern does not match a cell that has a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

/** The byte order mark makes Excel read the file as UTF-8. */
export const CSV_HEADER = BYTE_ORDER_MARK + COLUMNS.join();

/** Returns a row for each of `people`, each after a line break, to append to `CSV_HEADER`. */
export function formatCsvRows(people: ExportedPerson[]): string {
  const rows = people.map(person => ({
    ...person,
    categories: person.categories.join(LIST_SEPARATOR),
    'pipeline:step': person.enrollments
      .filter(enrollment => enrollment.status === 'active')
      .map(({ pipeline, step }) => [pipeline, step].join(':'))
      .join(LIST_SEPARATOR),
  }));
  return `\r\n${unparse(rows, { columns: COLUMNS, header: false, escapeFormulae: FORMULA_PATTERN })}`;
}
