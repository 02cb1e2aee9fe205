import { randomInt } from 'node:crypto';

// Codes are read out over the phone and off trucks, so 0, O, 1, I and L are left out.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

/** Inserts `row` with a random code of its own in `column`, and gives the row. */
export async function insertWithCode(db, table, { column, length }, row) {
  for (;;) {
    const code = Array.from({ length }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
    const inserted = await db
      .insertInto(table)
      .values({ ...row, [column]: code })
      .onConflict((existing) => existing.column(column).doNothing())
      .returningAll()
      .executeTakeFirst();
    if (inserted) return inserted;
  }
}

export const joinLink = (app, code) => `${app.publicUrl()}/app/join/${code}`;
