import { BUSINESS_CODE_LENGTH } from '#domain/join-code.js';
import { Refusal } from '#domain/refusal.js';
import { MEMBERS } from '#domain/roles.js';
import { linkCustomerRecords, ownCustomerRecord } from '../customers/records.js';
import { attemptLimit } from '../platform/attempts.js';
import { enterBusiness } from './enter.js';
import { INVITE_DAYS } from './invites.js';
import { requireOrdersSettled } from './leave.js';

export const wrongJoinCodes = attemptLimit({ code: 'too_many_join_codes', max: 10, minutes: 15 });

const refusal = (code, status) => new Refusal(code, { status, field: 'code', params: { days: INVITE_DAYS } });

// MEMBERS runs from the highest role to the lowest.
const outranks = (role, other) => MEMBERS.indexOf(role) < MEMBERS.indexOf(other);

const openBusinessOf = (db, joinCode) =>
  db
    .selectFrom('businesses')
    .select(['id', 'name'])
    .where('joinCode', '=', joinCode)
    .where('closedAt', 'is', null)
    .executeTakeFirst();

/** Whose booking link this is, for someone who has yet to sign in. It says nothing of invites. */
export async function nameBehindCode({ db, clock }, joinCode, address) {
  await wrongJoinCodes.take(db, `address:${address}`, clock());
  const business = await openBusinessOf(db, joinCode);
  if (!business) throw refusal('join_code_unknown', 404);
  await wrongJoinCodes.giveBack(db, `address:${address}`);
  return { name: business.name };
}

/** What a code offers: `{businessId, role}`, and for an invite the rest of its row. */
async function offerOf({ db }, code) {
  if (code.length !== BUSINESS_CODE_LENGTH) {
    return db.selectFrom('invites').selectAll().where('code', '=', code).executeTakeFirst();
  }
  const business = await openBusinessOf(db, code);
  return business && { businessId: business.id, role: 'customer' };
}

export function findMembership({ db, business }, userId) {
  return db
    .selectFrom('memberships')
    .selectAll()
    .where('userId', '=', userId)
    .where('businessId', '=', business.id)
    .where('status', '=', 'active')
    .executeTakeFirst();
}

async function useUp(work, invite) {
  if (invite.usedAt) throw refusal('invite_used', 410);
  if (invite.expiresAt <= work.now) throw refusal('invite_expired', 410);
  await work.db.updateTable('invites').set({ usedAt: work.now }).where('code', '=', invite.code).execute();
}

async function admit(work, { role, code = null }) {
  const { userId } = work.actor;
  const standing = { role, status: 'active', inviteCode: code };
  await work.db
    .insertInto('memberships')
    .values({ userId, businessId: work.business.id, createdAt: work.now, ...standing })
    .onConflict((existing) => existing.columns(['userId', 'businessId']).doUpdateSet(standing))
    .execute();
  if (role !== 'customer') return work.emit({ type: 'driver.status', userId });
  await ownCustomerRecord(work, userId);
  await linkCustomerRecords(work, { userId });
}

/** Joins by a business or invite code. A code never lowers a role, and an invite that raises none stays unused. */
export async function join(outside, code) {
  const seen = await offerOf(outside, code);
  const work = seen && (await enterBusiness(outside, seen.businessId));
  // Read again under the business's lock, since someone else may have used it meanwhile.
  const offer = work && (await offerOf(work, code));
  if (!offer) throw refusal('join_code_unknown', 404);

  const current = await findMembership(work, work.actor.userId);
  if (current && !outranks(offer.role, current.role)) return { business: work.business, role: current.role };
  if (offer.code) await useUp(work, offer);
  // A driver can't see or pay for orders of their own.
  if (current && offer.role === 'driver') await requireOrdersSettled(work, 'drive');
  await admit(work, offer);
  return { business: work.business, role: offer.role };
}
