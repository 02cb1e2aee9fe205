// Jobs and customers are searched by the starts of the words in their searchText. Each word is also a row in
// an index table, so that a rare word is found without reading through history.
import { searchWords } from '#domain/text.js';

// A word with more than `common` matches fills a page sooner from the list's own order.
const INDEXES = {
  jobs: { terms: 'jobTerms', key: 'number', common: 2000 },
  customers: { terms: 'customerTerms', key: 'id', common: 200 },
};

// Words that are each common, like a first name and a surname, can still be rare together.
const SEVERAL_WORDS_FACTOR = 4;

const MAX_WORDS = 8;
const AFTER_EVERY_LETTER = '\u{10ffff}';

const termsOf = (searchText = '') => [...new Set(searchText.split(' ').filter(Boolean))];

/** The index rows of a job or customer, as `[table, rows]`. */
export function termRows(table, row) {
  const { terms, key } = INDEXES[table];
  const { businessId, searchText } = row;
  return [terms, termsOf(searchText).map((term) => ({ businessId, term, [key]: row[key] }))];
}

/** Call this whenever a row's searchText is written. `before` is the text that it had, if any. */
export async function reindex(db, table, row, before) {
  if (row.searchText === before) return;
  const { key } = INDEXES[table];
  const [terms, rows] = termRows(table, row);
  if (termsOf(before).length > 0) {
    await db
      .deleteFrom(terms)
      .where('businessId', '=', row.businessId)
      .where('term', 'in', termsOf(before))
      .where(key, '=', row[key])
      .execute();
  }
  if (rows.length > 0) await db.insertInto(terms).values(rows).execute();
}

const wordsOf = (query) => searchWords(query).slice(0, MAX_WORDS);

/** The condition for rows with every word of a query. */
export const hasWords = (table, query) => (row) =>
  row.and(wordsOf(query).map((word) => row(`${table}.searchText`, 'like', `% ${word}%`)));

/** Gives `narrow`, the same condition by way of the index. */
export async function planSearch(db, table, businessId, query) {
  const { terms, key, common } = INDEXES[table];
  const words = wordsOf(query);
  const most = words.length > 1 ? common * SEVERAL_WORDS_FACTOR : common;
  const rare = [];
  for (const word of words) {
    const keys = db
      .selectFrom(terms)
      .select(`${terms}.${key}`)
      .where(`${terms}.businessId`, '=', businessId)
      .where('term', '>=', word)
      .where('term', '<', word + AFTER_EVERY_LETTER);
    if (!(await keys.limit(1).offset(most).executeTakeFirst())) rare.push(keys);
  }
  const narrow = (row) =>
    row.and([...rare.map((keys) => row(`${table}.${key}`, 'in', keys)), hasWords(table, query)(row)]);
  return { narrow, hasRareWord: rare.length > 0 };
}
