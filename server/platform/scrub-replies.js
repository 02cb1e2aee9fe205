// The replies that are kept for repeats (idempotency.js) quote whoever they were about.
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { sql } from 'kysely';

const TASK = 'replies.scrub';
const BATCH = 25;
const UUID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const PERSONAL_FIELD = /(name|phone|email)$|^(address|instructions|note)$/i;

const blankPersonal = (field, value) =>
  typeof value === 'string' && PERSONAL_FIELD.test(field) ? '' : value;

/** Schedules the scrubbing of each reply, from `since` until now, that holds the `email` or one of the `ids`. */
export const scrubRepliesLater = (work, traces) => work.schedule(TASK, { ...traces, until: work.now });

/** The key stays, so a repeat still changes nothing. With no stored reply, a repeat gets the job as it is now. */
function scrub(db, { userId, key, outcome }) {
  const blanked = JSON.stringify(JSON.parse(outcome, blankPersonal));
  const row = db.updateTable('idempotency').where('userId', '=', userId).where('key', '=', key);
  return row.set({ outcome: blanked, reply: null }).execute();
}

export function defineReplyScrubbing({ db, tasks }) {
  tasks.define(TASK, async ({ email, ids, since, until }) => {
    const wanted = new Set(ids);
    const namesThem = (text) =>
      (email && text.includes(JSON.stringify(email))) || text.match(UUID)?.some((id) => wanted.has(id));
    for (let last = { createdAt: since, userId: '', key: '' }; last; await letOthersRun()) {
      const rows = await db
        .selectFrom('idempotency')
        .selectAll()
        .where((row) => row.between('createdAt', last.createdAt, until))
        .where(sql`("createdAt", "userId", "key") > (${last.createdAt}, ${last.userId}, ${last.key})`)
        .orderBy('createdAt')
        .orderBy('userId')
        .orderBy('key')
        .limit(BATCH)
        .execute();
      for (const row of rows) if (namesThem(`${row.outcome}${row.reply}`)) await scrub(db, row);
      last = rows.at(-1);
    }
  });
}
