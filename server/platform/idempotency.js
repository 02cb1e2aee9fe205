import { hash } from 'node:crypto';
import { Refusal } from '#domain/refusal.js';
import { transact } from './work.js';

const MAX_KEY_LENGTH = 200;

// A route that takes no body ignores whatever is sent as one.
const checkedBody = ({ routeOptions, body }) => routeOptions.schema?.body && body;

/**
 * A signed-in write that happens once for each Idempotency-Key. The key is saved in the transaction of
 * `change(work)`, so no crash can part the two. What `change` gives is the reply, unless `finish` is given:
 * that runs after commit, turns it into the reply, and must be safe to repeat.
 * `fingerprint` says what makes two requests the same, for a body that must not be stored even as a hash.
 */
export async function writeOnce(
  request,
  change,
  { finish, fingerprint: sameness = checkedBody(request) } = {},
) {
  const { server: app, actor } = request;
  const scope = { businessId: actor.businessId, actor };
  const key = request.headers['idempotency-key'];
  if (!key) {
    const outcome = await transact(app, scope, change);
    return finish ? finish(outcome) : outcome;
  }
  if (key.length > MAX_KEY_LENGTH)
    throw new Refusal('key_too_long', { status: 400, params: { max: MAX_KEY_LENGTH } });

  const fingerprint = hash(
    'sha256',
    JSON.stringify([request.method, request.url, actor.businessId, sameness]),
  );
  const ours = (query) => query.where('userId', '=', actor.userId).where('key', '=', key);
  const saved = await transact(app, scope, async (work) => {
    // Claiming the key first makes a twin request wait here, even one that locks no business.
    const claimed = await work.db
      .insertInto('idempotency')
      .values({ userId: actor.userId, key, fingerprint, outcome: 'null', createdAt: work.now })
      .onConflict((existing) => existing.doNothing())
      .returning('key')
      .executeTakeFirst();
    if (!claimed) return ours(work.db.selectFrom('idempotency').selectAll()).executeTakeFirst();
    const outcome = JSON.stringify((await change(work)) ?? {});
    await ours(work.db.updateTable('idempotency').set({ outcome })).execute();
    return { fingerprint, outcome };
  });

  if (saved.fingerprint !== fingerprint) throw new Refusal('key_reused');
  if (saved.reply || !finish) return JSON.parse(saved.reply ?? saved.outcome);
  const reply = await finish(JSON.parse(saved.outcome));
  await ours(app.db.updateTable('idempotency').set({ reply: JSON.stringify(reply) }))
    .where('reply', 'is', null)
    .execute();
  return reply;
}
