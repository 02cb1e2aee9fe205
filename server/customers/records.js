import { randomUUID } from 'node:crypto';
import { Refusal } from '#domain/refusal.js';
import { searchableText } from '#domain/text.js';
import { precompile } from '../db/precompile.js';
import { reindex } from '../search/terms.js';

export const recordsOf = ({ db, business }) =>
  db.selectFrom('customers').selectAll().where('businessId', '=', business.id);

const MAX_CONTACT_PHONES = 10;

const contactPhonesOf = ({ contactPhones }) => (contactPhones ? contactPhones.split(' ') : []);

export const customerSearchText = (record) =>
  searchableText(record.name, record.phone, record.email, ...contactPhonesOf(record));

/** Gives `(scope, value) => records`. */
function recordsBy(column) {
  const select = precompile((db, slot) =>
    recordsOf({ db, business: { id: slot('businessId') } }).where(column, '=', slot('value')),
  );
  return ({ db, business }, value) => select(db, { businessId: business.id, value });
}

const recordsWithId = recordsBy('id');
const recordsOfAccount = recordsBy('userId');

export const findCustomer = async (scope, id) => (await recordsWithId(scope, id))[0];

async function insertCustomer(work, { id, userId, name, phone, email }) {
  const person = { name, phone: phone ?? null, email: email ?? null };
  const record = await work.db
    .insertInto('customers')
    .values({
      businessId: work.business.id,
      id,
      userId,
      ...person,
      searchText: customerSearchText(person),
      createdAt: work.now,
    })
    .returningAll()
    .executeTakeFirst();
  await reindex(work.db, 'customers', record);
  return record;
}

/** Changes a record, and the words that find it. */
export async function editRecord({ db }, record, changes) {
  const columns = { ...changes, searchText: customerSearchText({ ...record, ...changes }) };
  await db
    .updateTable('customers')
    .set(columns)
    .where('businessId', '=', record.businessId)
    .where('id', '=', record.id)
    .execute();
  await reindex(db, 'customers', { ...record, ...columns }, record.searchText);
}

/** Lets staff find a customer by a phone given on a booking. It proves nothing, so it links no records. */
export async function noteContactPhone(work, record, phone) {
  const known = contactPhonesOf(record);
  if (phone === record.phone || known.includes(phone)) return;
  await editRecord(work, record, { contactPhones: [phone, ...known].slice(0, MAX_CONTACT_PHONES).join(' ') });
}

/** The record of someone who books for themselves. */
export async function ownCustomerRecord(work, userId) {
  const user = () => work.db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirst();
  return (await findCustomer(work, userId)) ?? insertCustomer(work, { ...(await user()), userId });
}

const membersSharing = ({ db, business }, contact) =>
  db
    .selectFrom('customers')
    .innerJoin('users', `users.${contact}`, `customers.${contact}`)
    .innerJoin('memberships', 'memberships.userId', 'users.id')
    .select(['customers.id', 'users.id as userId'])
    .where('customers.businessId', '=', business.id)
    .where('linkBlocked', '=', 0)
    .where('memberships.businessId', '=', business.id)
    .where('memberships.status', '=', 'active')
    .where('memberships.role', '=', 'customer');

/** Joins the records that staff entered to members who have verified the same phone or email. */
export async function linkCustomerRecords(work, { userId, customerId }) {
  // One contact at a time, so that each query uses that contact's index.
  for (const contact of ['phone', 'email']) {
    const matches = await membersSharing(work, contact)
      .where(userId ? 'users.id' : 'customers.id', '=', userId ?? customerId)
      .execute();
    for (const match of matches) {
      await work.db
        .updateTable('customers')
        .set({ userId: match.userId })
        .where('businessId', '=', work.business.id)
        .where('id', '=', match.id)
        .where('userId', 'is', null)
        .execute();
    }
  }
}

/** The record that staff mean by `{id}` or by a phone number, if there is one. */
export async function findNamedCustomer(scope, { id, phone }) {
  if (id) {
    const known = await findCustomer(scope, id);
    if (!known) throw new Refusal('not_found', { status: 404, field: 'customer' });
    return known;
  }
  // Someone's own record is never matched by a typed number, so that a mistyped one can be unlinked.
  const samePhone = await recordsOf(scope).where('phone', '=', phone).execute();
  return samePhone.find((record) => record.id !== record.userId);
}

/** The record for a phone booking: the one known, or a new one. */
export async function namedCustomerRecord(work, given) {
  const known = await findNamedCustomer(work, given);
  const record = known ?? (await insertCustomer(work, { ...given, id: randomUUID(), userId: null }));
  if (!known) await linkCustomerRecords(work, { customerId: record.id });
  if (given.taxExempt) await editRecord(work, record, { taxExempt: 1 });
  return findCustomer(work, record.id);
}

/** An exemption belongs to the person, whichever of their records it is on. */
export async function isTaxExempt(scope, customer) {
  if (!customer?.userId || customer.taxExempt) return Boolean(customer?.taxExempt);
  return (await recordsOfAccount(scope, customer.userId)).some(({ taxExempt }) => taxExempt);
}
