import { randomUUID } from 'node:crypto';
import { dayIn } from '#domain/business-time.js';
import { BUSINESS_CODE_LENGTH } from '#domain/join-code.js';
import { addItem } from '../catalog/changes.js';
import { ZONES } from '../catalog/zones.js';
import { loadBusiness } from '../platform/business.js';
import { insertWithCode, joinLink } from './codes.js';
import { enterBusiness } from './enter.js';

export function businessView(app, business) {
  const { id, name, timezone, currency, taxRatePct, joinCode, phone, email, address, createdAt } = business;
  const derived = { link: joinLink(app, joinCode), today: dayIn(timezone, app.clock()) };
  return { id, name, timezone, currency, taxRatePct, joinCode, phone, email, address, ...derived, createdAt };
}

export function businessesOf({ db }, userId) {
  return db
    .selectFrom('memberships')
    .innerJoin('businesses', 'businesses.id', 'memberships.businessId')
    .selectAll('businesses')
    .select('role')
    .where('userId', '=', userId)
    .where('status', '=', 'active')
    .orderBy('memberships.createdAt')
    .orderBy('businesses.name')
    .execute();
}

export async function createBusiness(work, { zones, ...details }) {
  const { db, now: createdAt, actor } = work;
  const joinCode = { column: 'joinCode', length: BUSINESS_CODE_LENGTH };
  const { id } = await insertWithCode(db, 'businesses', joinCode, {
    id: randomUUID(),
    ...details,
    createdAt,
  });
  await db
    .insertInto('memberships')
    .values({ userId: actor.userId, businessId: id, role: 'owner', createdAt })
    .execute();
  const inside = await enterBusiness(work, id);
  for (const [index, zone] of zones.entries()) {
    await addItem(inside, ZONES, zone).catch((refusal) => {
      throw Object.assign(refusal, { field: `zones.${index}.${refusal.field}` });
    });
  }
  return inside.business;
}

/** Saves columns of the business, its rules included, and gives it as it now stands. */
export async function updateBusiness(work, columns) {
  if (Object.keys(columns).length === 0) return work.business;
  await work.db.updateTable('businesses').set(columns).where('id', '=', work.business.id).execute();
  work.emit({ type: 'catalog.updated' });
  return loadBusiness(work.db, work.business.id);
}
