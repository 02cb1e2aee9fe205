import { hash } from 'node:crypto';
import { Refusal } from '#domain/refusal.js';
import { precompile } from '../db/precompile.js';
import { transact } from './work.js';

const MAX_KEY_LENGTH = 200;

const ours = (query, slot) => query.where('userId', '=', slot('userId')).where('key', '=', slot('key'));

const claimKey = precompile((db, slot) =>
  db
    .insertInto('idempotency')
    .values({
      userId: slot('userId'),
      key: slot('key'),
      fingerprint: slot('fingerprint'),
      outcome: 'null',
      createdAt: slot('now'),
    })
    .onConflict((existing) => existing.doNothing())
    .returning('key'),
);
const selectSaved = precompile((db, slot) => ours(db.selectFrom('idempotency').selectAll(), slot));
const saveOutcome = precompile((db, slot) =>
  ours(db.updateTable('idempotency').set({ outcome: slot('outcome'), reply: slot('reply') }), slot),
);
const saveReply = precompile((db, slot) =>
  ours(db.updateTable('idempotency').set({ reply: slot('reply') }), slot).where('reply', 'is', null),
);

// A route that takes no body ignores whatever is sent as one.
const checkedBody = ({ routeOptions, body }) => routeOptions.schema?.body && body;

/**
 * A signed-in write that happens once for each Idempotency-Key. The key is saved in the transaction of
 * `change(work)`, so no crash can part the two. What `change` gives is the reply, unless there is a `finish`.
 * - `replyNow(work, outcome)` gives the reply within that transaction, or nothing if `finish` must make it.
 * - `finish(outcome, keep)` runs after commit, and must be safe to repeat. It gives the reply, which it first
 *   passes to `keep(db, reply)`; doing so in its own last transaction saves a commit.
 * - `fingerprint` says what makes two requests the same, for a body that must not be stored even as a hash.
 */
export async function writeOnce(
  request,
  change,
  { replyNow, finish, fingerprint: sameness = checkedBody(request) } = {},
) {
  const { server: app, actor } = request;
  const scope = { businessId: actor.businessId, actor };
  const key = request.headers['idempotency-key'];
  async function run(work) {
    const outcome = await change(work);
    return { outcome, reply: await replyNow?.(work, outcome) };
  }
  const conclude = ({ outcome, reply }, keep) => reply ?? (finish ? finish(outcome, keep) : outcome);

  if (!key) return conclude(await transact(app, scope, run), async () => {});
  if (key.length > MAX_KEY_LENGTH)
    throw new Refusal('key_too_long', { status: 400, params: { max: MAX_KEY_LENGTH } });

  const fingerprint = hash(
    'sha256',
    JSON.stringify([request.method, request.url, actor.businessId, sameness]),
  );
  const row = { userId: actor.userId, key };
  const done = await transact(app, scope, async (work) => {
    // Claiming the key first makes a twin request wait here, even one that locks no business.
    const [claimed] = await claimKey(work.db, { ...row, fingerprint, now: work.now });
    if (!claimed) {
      const [saved] = await selectSaved(work.db, row);
      if (saved.fingerprint !== fingerprint) throw new Refusal('key_reused');
      return { outcome: JSON.parse(saved.outcome), reply: JSON.parse(saved.reply) };
    }
    const { outcome, reply } = await run(work);
    const text = { outcome: JSON.stringify(outcome ?? {}), reply: reply ? JSON.stringify(reply) : null };
    await saveOutcome(work.db, { ...row, ...text });
    return { outcome: outcome ?? {}, reply };
  });
  return conclude(done, (db, reply) => saveReply(db, { ...row, reply: JSON.stringify(reply) }));
}
