import { HOUR_MS, instantAfter } from '#domain/dates.js';
import { idleSessionCutoff } from './access.js';
import { saveTask } from './tasks.js';

const KEEP_REPLIES_MS = 30 * 24 * HOUR_MS;

/** Clears what has lapsed, once an hour. */
export async function keepTidy({ db, clock, tasks }) {
  const runAgain = () =>
    saveTask(db, { key: 'tidy', kind: 'tidy', payload: {}, dueAt: instantAfter(clock(), HOUR_MS) });

  tasks.define('tidy', async () => {
    const now = clock();
    await db.deleteFrom('idempotency').where('createdAt', '<', instantAfter(now, -KEEP_REPLIES_MS)).execute();
    await db.deleteFrom('attempts').where('resetAt', '<', now).execute();
    await db.deleteFrom('signInCodes').where('expiresAt', '<', now).execute();
    await db.deleteFrom('sessions').where('lastUsedAt', '<', idleSessionCutoff(now)).execute();
    await runAgain();
  });
  await runAgain();
}
