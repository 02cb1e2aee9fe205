import { randomBytes, randomUUID } from 'node:crypto';
import { rename, userView } from '../people/profile.js';
import { hashToken } from '../platform/access.js';
import { methodOf } from './senders.js';

/** Starts a session and gives its token, of which only a hash is kept. */
export async function openSession({ db, now }, userId) {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), userId, lastUsedAt: now })
    .execute();
  return token;
}

/** Signs in whoever has just proved this contact, making their account the first time. */
export async function signIn(work, { contact, name, language }) {
  const column = methodOf(contact);
  await work.db
    .insertInto('users')
    .values({ id: randomUUID(), name: name ?? '', [column]: contact, language, createdAt: work.now })
    .onConflict((existing) => existing.column(column).doNothing())
    .execute();
  const found = await work.db.selectFrom('users').selectAll().where(column, '=', contact).executeTakeFirst();
  const user = name && !found.name ? await rename(work, found.id, name) : found;
  return { token: await openSession(work, user.id), user: userView(user) };
}

/** Ends one of a person's sessions, or with no `tokenHash` all of them. */
export async function endSessions(work, { userId, tokenHash }) {
  const ended = await work.db
    .deleteFrom('sessions')
    .where(tokenHash ? 'tokenHash' : 'userId', '=', tokenHash ?? userId)
    .returning('tokenHash')
    .execute();
  for (const session of ended) work.emit({ type: 'session.ended', ...session });
  // Whoever picks up this phone next must not get their notices.
  await work.db.updateTable('users').set({ pushToken: null }).where('id', '=', userId).execute();
}
