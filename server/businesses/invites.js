import { HOUR_MS, instantAfter } from '#domain/dates.js';
import { INVITE_CODE_LENGTH } from '#domain/join-code.js';
import { notFound, Refusal } from '#domain/refusal.js';
import { rolesManagedBy } from '#domain/roles.js';
import { insertWithCode, joinLink } from './codes.js';

export const INVITE_DAYS = 7;

export function inviteView(app, { code, role, createdAt, expiresAt }) {
  return { code, link: joinLink(app, code), role, createdAt, expiresAt };
}

export function requireSayOver({ actor }, role) {
  if (!rolesManagedBy(actor.role).includes(role)) throw new Refusal('owner_only', { status: 403 });
}

// An admin who could read an admin's invite could pass it on, so only the owner sees those.
const stillOpen = (query, { business, actor, now }) =>
  query
    .where('businessId', '=', business.id)
    .where('role', 'in', rolesManagedBy(actor.role))
    .where('usedAt', 'is', null)
    .where('expiresAt', '>', now);

export const openInvites = (scope) =>
  stillOpen(scope.db.selectFrom('invites'), scope).selectAll().orderBy('createdAt', 'desc').execute();

export function createInvite(work, role) {
  requireSayOver(work, role);
  const expiresAt = instantAfter(work.now, INVITE_DAYS * 24 * HOUR_MS);
  const invite = {
    businessId: work.business.id,
    role,
    createdBy: work.actor.userId,
    createdAt: work.now,
    expiresAt,
  };
  return insertWithCode(work.db, 'invites', { column: 'code', length: INVITE_CODE_LENGTH }, invite);
}

export async function withdrawInvite(work, code) {
  const withdrawal = stillOpen(work.db.deleteFrom('invites'), work).where('code', '=', code.toUpperCase());
  if (!(await withdrawal.executeTakeFirst()).numDeletedRows) throw notFound();
  return { ok: true };
}

/** An admin who is removed must not get back in with an invite that they made. */
export const withdrawInvitesOf = (work, userId) =>
  stillOpen(work.db.deleteFrom('invites'), work).where('createdBy', '=', userId).execute();
