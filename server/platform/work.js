import { randomUUID } from 'node:crypto';
import { dayIn } from '#domain/business-time.js';
import { loadBusiness } from './business.js';
import { deleteTask, saveTask } from './tasks.js';

async function openScope(app, db, { businessId, actor = null }, options) {
  const business = businessId ? await loadBusiness(db, businessId, options) : null;
  const now = app.clock();
  return {
    db,
    actor,
    business,
    now,
    today: business && dayIn(business.timezone, now),
    adapters: app.adapters,
  };
}

/** What a read needs: `{db, actor, business, now, today, adapters}`. */
export const readScope = (app, scope) => openScope(app, app.db, scope);

/**
 * Runs `change(work)` in one transaction. Writes to one business take turns, so what a change has read still
 * holds when it writes. `work` is a read scope that can also:
 * - `emit(event)`: tell every process, after commit
 * - `schedule(kind, payload, {dueAt, key})` and `unschedule(key)`: keep a task
 * Use only `work.db` inside, and never wait there for a payment provider or a mail server.
 */
export async function transact(app, scope, change) {
  const events = new Map();
  const result = await app.db.transaction().execute(async (db) => {
    const work = await openScope(app, db, scope, { lock: true });
    work.emit = (event) => events.set(JSON.stringify(event), { businessId: scope.businessId, ...event });
    work.schedule = (kind, payload, { dueAt = work.now, key = randomUUID() } = {}) =>
      saveTask(db, { key, kind, payload, dueAt });
    work.unschedule = (key) => deleteTask(db, { key });
    const outcome = await change(work);
    await app.bus.beforeCommit(db, [...events.values()]);
    return outcome;
  });
  app.bus.afterCommit([...events.values()]);
  return result;
}
