import { Readable } from 'node:stream';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { stringify } from 'csv-stringify/sync';

const PAGE_ROWS = 250;
const FOR_EXCEL = { escape_formulas: true, record_delimiter: 'windows' };

/** Amounts stay numbers, so that a negative one isn't taken for a formula and quoted. */
export const dollars = (cents) => cents / 100;

async function* lines(scope, range, t, { columns, rowsAfter }) {
  // The byte order mark tells Excel that the file is UTF-8.
  yield stringify([Object.keys(columns).map((column) => t(`csv.${column}`))], { ...FOR_EXCEL, bom: true });
  const cells = Object.values(columns);
  for (let last; ;) {
    const rows = await rowsAfter(scope, range, last).limit(PAGE_ROWS).execute();
    if (rows.length === 0) return;
    yield stringify(
      rows.map((row) => cells.map((cell) => cell(row, t))),
      FOR_EXCEL,
    );
    last = rows.at(-1);
    await letOthersRun();
  }
}

/**
 * Streams a report a page at a time, no faster than it is read. A report has `columns`, each a function of
 * `(row, t)`, and `rowsAfter(scope, range, last)`, the ordered query for what follows the last row sent.
 */
export const csvStream = (...report) => Readable.from(lines(...report), { objectMode: false });
