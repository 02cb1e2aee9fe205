import { conflict, notFound } from '#domain/refusal.js';
import { requireSayOver, withdrawInvitesOf } from '../businesses/invites.js';
import { findMembership } from '../businesses/join.js';
import { endMemberships } from '../businesses/leave.js';
import { unassignDriver } from '../jobs/assign.js';

/** Takes a driver or an admin out of the business, and their open jobs off them. */
export async function removeFromCrew(work, userId) {
  const member = await findMembership(work, userId);
  if (!member || member.role === 'customer') throw notFound();
  if (member.role === 'owner') throw conflict('owner_stays');
  requireSayOver(work, member.role);
  await endMemberships(work, userId);
  await withdrawInvitesOf(work, userId);
  await unassignDriver(work, userId);
  return { ok: true };
}
