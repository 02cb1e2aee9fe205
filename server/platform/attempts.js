import { sql } from 'kysely';
import { instantAfter, MINUTE_MS } from '#domain/dates.js';
import { Refusal } from '#domain/refusal.js';

/**
 * A limit that every server process shares: `max` attempts for each subject in `minutes`.
 * Past it, the refusal is `code`. A rolled-back transaction counts nothing, so count failures outside one.
 */
export function attemptLimit({ code, max, minutes }) {
  const keyOf = (subject) => `${code}:${subject}`;
  const refusal = () => new Refusal(code, { status: 429, params: { max, minutes } });

  async function count(db, subject, now) {
    const resetAt = instantAfter(now, minutes * MINUTE_MS);
    const lapsed = sql`attempts."resetAt" <= ${now}`;
    const row = await db
      .insertInto('attempts')
      .values({ key: keyOf(subject), count: 1, resetAt })
      .onConflict((existing) =>
        existing.column('key').doUpdateSet({
          count: sql`case when ${lapsed} then 1 else attempts.count + 1 end`,
          resetAt: sql`case when ${lapsed} then ${resetAt} else attempts."resetAt" end`,
        }),
      )
      .returning('count')
      .executeTakeFirst();
    return row.count;
  }

  return {
    count,
    /** Counts an attempt, and refuses it if it is one too many. */
    async take(db, subject, now) {
      if ((await count(db, subject, now)) > max) throw refusal();
    },
    /** Uncounts an attempt that turned out well. */
    async giveBack(db, subject) {
      await db
        .updateTable('attempts')
        .set({ count: sql`count - 1` })
        .where('key', '=', keyOf(subject))
        .execute();
    },
    forget: (db, subject) => db.deleteFrom('attempts').where('key', '=', keyOf(subject)).execute(),
    async refuseIfSpent(db, subject, now) {
      const row = await db
        .selectFrom('attempts')
        .selectAll()
        .where('key', '=', keyOf(subject))
        .executeTakeFirst();
      if (row && row.resetAt > now && row.count >= max) throw refusal();
    },
  };
}
