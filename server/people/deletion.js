import { conflict } from '#domain/refusal.js';
import { endSessions } from '../auth/sessions.js';
import { enterBusinessesOf } from '../businesses/enter.js';
import { endMemberships, requireOrdersSettled, requireSettled } from '../businesses/leave.js';
import { erasePerson } from './erasure.js';

async function leave(work, role) {
  const { business } = work;
  const { userId } = work.actor;
  if (role === 'owner') throw conflict('delete_owns_business', { params: { business: business.name } });
  await requireOrdersSettled(work, 'delete');
  await requireSettled(work, 'delete', (jobs) =>
    jobs.where('driverId', '=', userId).where('state', '=', 'open'),
  );
  await endMemberships(work, userId);
}

export async function deleteAccount(work) {
  const { userId } = work.actor;
  for (const { role, inside } of await enterBusinessesOf(work, userId)) await leave(inside, role);
  await erasePerson(work, userId);
  await endSessions(work, { userId });
  return { ok: true };
}
