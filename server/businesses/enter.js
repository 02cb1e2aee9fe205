import { dayIn } from '#domain/business-time.js';
import { loadBusiness } from '../platform/business.js';

/** For a write that began outside any business: the same `work`, now holding this business's turn. */
export async function enterBusiness(work, businessId) {
  const business = await loadBusiness(work.db, businessId, { lock: true });
  const emit = (event) => work.emit({ businessId, ...event });
  return { ...work, business, today: dayIn(business.timezone, work.now), emit };
}

/** Enters each of a person's businesses. Going in order of id keeps two such writes from deadlocking. */
export async function enterBusinessesOf(work, userId) {
  const memberships = await work.db
    .selectFrom('memberships')
    .select(['businessId', 'role'])
    .where('userId', '=', userId)
    .where('status', '=', 'active')
    .orderBy('businessId')
    .execute();
  const entered = [];
  for (const { businessId, role } of memberships) {
    entered.push({ role, inside: await enterBusiness(work, businessId) });
  }
  return entered;
}
