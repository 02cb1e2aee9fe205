import { addressKey } from '#domain/address.js';
import { isStaff } from '#domain/roles.js';
import { recordsOfPerson } from '../customers/people.js';
import { recordsOf } from '../customers/records.js';

const JOBS_RECALLED = 100;

function recordsToRecall(scope, customerId) {
  const { role, userId } = scope.actor;
  if (!isStaff(role)) return recordsOf(scope).where('userId', '=', userId).execute();
  return customerId ? recordsOfPerson(scope, customerId) : [];
}

/** Each address on a customer's latest jobs, newest first. Only staff can name a customer. */
export async function savedAddresses(scope, customerId) {
  const jobs = [];
  // One query a record, so that each reads just the end of its index.
  for (const { id } of await recordsToRecall(scope, customerId)) {
    const latest = scope.db
      .selectFrom('jobs')
      .select(['number', 'address', 'lat', 'lng', 'pinSource', 'instructions', 'contactPhone'])
      .where('businessId', '=', scope.business.id)
      .where('customerId', '=', id)
      .orderBy('number', 'desc')
      .limit(JOBS_RECALLED);
    jobs.push(...(await latest.execute()));
  }

  const places = new Map();
  for (const job of jobs.sort((one, other) => other.number - one.number)) {
    const { address, lat, lng, pinSource, instructions, contactPhone } = job;
    const key = addressKey(address);
    if (!places.has(key)) places.set(key, { address, lat, lng, pinSource, instructions, contactPhone });
  }
  return [...places.values()];
}
