// Jobs and customers are searched by the starts of the words in their searchText. Each word is also a row in
// an index table, so that a rare word is found without reading through history.
import { sql } from 'kysely';
import { searchWords } from '#domain/text.js';
import { isAmong } from '../db/dialect.js';

// A word with more than `common` matches fills a page sooner from the list's own order.
const INDEXES = {
  jobs: { terms: 'jobTerms', key: 'number', common: 2000 },
  customers: { terms: 'customerTerms', key: 'id', common: 200 },
};

const FAIRLY_COMMON_FACTOR = 5;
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
export const hasWords = (table, query) => (row) => {
  const hasAll = row.and(wordsOf(query).map((word) => row(`${table}.searchText`, 'like', `% ${word}%`)));
  // Without the `case`, PostgreSQL takes a word that its statistics missed for a rare one, and reads every row.
  return sql`case when ${hasAll} then true else false end`;
};

/** For each word that narrows the search enough to be worth it, the select of its keys in the index. */
async function keysOfRareWords(db, table, businessId, words) {
  const { terms, key, common } = INDEXES[table];
  const keysOf = (word) =>
    db
      .selectFrom(terms)
      .select(`${terms}.${key}`)
      .where(`${terms}.businessId`, '=', businessId)
      .where('term', '>=', word)
      .where('term', '<', word + AFTER_EVERY_LETTER);
  async function withAtMost(count) {
    const few = [];
    for (const keys of words.map(keysOf))
      if (!(await keys.limit(1).offset(count).executeTakeFirst())) few.push(keys);
    return few;
  }

  const rare = await withAtMost(common);
  if (rare.length > 0 || words.length < 2) return rare;
  // Words that are each fairly common, like a first name and a surname, can still be rare together.
  const together = await withAtMost(common * FAIRLY_COMMON_FACTOR);
  return together.length > 1 ? together : [];
}

/** Gives `narrow`, the condition of `hasWords` by way of the index. */
export async function planSearch(db, table, businessId, query) {
  const matches = hasWords(table, query);
  const rare = await keysOfRareWords(db, table, businessId, wordsOf(query));
  if (rare.length === 0) return { narrow: matches, hasRareWord: false };
  const inEach = rare.reduce((all, keys) => all.intersect(keys));
  const isIndexed = isAmong(db, `${table}.${INDEXES[table].key}`, inEach);
  return { narrow: (row) => row.and([isIndexed, matches(row)]), hasRareWord: true };
}
