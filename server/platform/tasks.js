import { instantAfter, MINUTE_MS } from '#domain/dates.js';
import { precompile } from '../db/precompile.js';

const POLL_MS = 1000;
const LEASE_MS = MINUTE_MS;
const BATCH = 20;
const retryDelayMs = (tries) => Math.min(2 ** tries * 1000, 30 * MINUTE_MS);

const upsertTask = precompile((db, slot) => {
  const task = { kind: slot('kind'), payload: slot('payload'), dueAt: slot('dueAt'), tries: 0 };
  return db
    .insertInto('tasks')
    .values({ key: slot('key'), ...task })
    .onConflict((existing) => existing.column('key').doUpdateSet(task));
});

/** Saves `{key, kind, payload, dueAt}`. A task with the same key is replaced. */
export const saveTask = (db, task) => upsertTask(db, { ...task, payload: JSON.stringify(task.payload) });

export const deleteTask = precompile((db, slot) => db.deleteFrom('tasks').where('key', '=', slot('key')));

/**
 * Timed and retried work. A handler that throws runs again later, and one that a crash cut short runs again
 * when its lease ends, so each must be safe to repeat.
 */
export function createTasks({ db, clock, log }) {
  const handlers = new Map();
  const running = new Set();
  let timer;

  async function run(task) {
    const lease = instantAfter(clock(), LEASE_MS);
    const whileDueAt = (query, dueAt) => query.where('key', '=', task.key).where('dueAt', '=', dueAt);
    const claim = db.updateTable('tasks').set({ dueAt: lease, tries: task.tries + 1 });
    if (!(await whileDueAt(claim, task.dueAt).executeTakeFirst()).numUpdatedRows) return;
    try {
      await handlers.get(task.kind)(JSON.parse(task.payload), { tries: task.tries });
      await whileDueAt(db.deleteFrom('tasks'), lease).execute();
    } catch (error) {
      log.warn(`Task ${task.kind} failed and will run again: ${error.message}`);
      const dueAt = instantAfter(clock(), retryDelayMs(task.tries));
      await whileDueAt(db.updateTable('tasks').set({ dueAt }), lease).execute();
    }
  }

  async function runDue() {
    for (;;) {
      const due = await db
        .selectFrom('tasks')
        .selectAll()
        .where('dueAt', '<=', clock())
        .orderBy('dueAt')
        .limit(BATCH)
        .execute();
      if (due.length === 0) return;
      await Promise.all(due.map(run));
    }
  }

  function poll() {
    const round = runDue()
      .catch((error) => log.warn(`Due tasks could not be read: ${error.message}`))
      .finally(() => running.delete(round));
    running.add(round);
  }

  return {
    define: (kind, handler) => handlers.set(kind, handler),
    runDue,
    start() {
      timer = setInterval(poll, POLL_MS);
      poll();
    },
    async stop() {
      clearInterval(timer);
      await Promise.all(running);
    },
  };
}
