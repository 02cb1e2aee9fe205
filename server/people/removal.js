import { conflict, notFound } from '#domain/refusal.js';
import { requireSayOver, withdrawInvitesOf } from '../businesses/invites.js';
import { findMembership } from '../businesses/join.js';
import { endMemberships } from '../businesses/leave.js';
import { unassignDriver } from '../jobs/assign.js';

/** Starts the days in which their phone may still hand in its proof (jobs/late-reports.js). */
async function noteStoppedDriving({ db, business, now }, { userId, role }) {
  const ours = (query) => query.where('businessId', '=', business.id);
  const driven = ours(db.selectFrom('jobs')).select('number').where('driverId', '=', userId).limit(1);
  const drove = role === 'driver' || (await driven.executeTakeFirst());
  await ours(db.updateTable('memberships'))
    .set({ stoppedDrivingAt: drove ? now : null })
    .where('userId', '=', userId)
    .execute();
}

/** Takes a driver or an admin out of the business, and their open jobs off them. */
export async function removeFromCrew(work, userId) {
  const member = await findMembership(work, userId);
  if (!member || member.role === 'customer') throw notFound();
  if (member.role === 'owner') throw conflict('owner_stays');
  requireSayOver(work, member.role);
  await endMemberships(work, userId);
  await noteStoppedDriving(work, member);
  await withdrawInvitesOf(work, userId);
  await unassignDriver(work, userId);
  return { ok: true };
}
