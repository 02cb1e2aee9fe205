import { Refusal } from '#domain/refusal.js';
import { updateBusiness } from '../businesses/business.js';
import { rulesOf } from '../platform/business.js';

export async function changeRules(work, changes) {
  const { dayStart, dayEnd } = { ...work.business, ...changes };
  if (dayEnd <= dayStart) {
    throw new Refusal('day_ends_early', { field: changes.dayEnd ? 'dayEnd' : 'dayStart' });
  }
  const columns = Object.entries(changes).map(([rule, value]) => [
    rule,
    Array.isArray(value) ? JSON.stringify(value) : value,
  ]);
  return rulesOf(await updateBusiness(work, Object.fromEntries(columns)));
}
