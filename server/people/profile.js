import { conflict } from '#domain/refusal.js';
import { methodOf } from '../auth/senders.js';
import { enterBusinessesOf } from '../businesses/enter.js';
import { editRecord, linkCustomerRecords } from '../customers/records.js';

const NOTIFY_COLUMNS = { jobs: 'notifyJobs', payments: 'notifyPayments', reminders: 'notifyReminders' };

export function userView(user) {
  const { id, name, phone, email, language, createdAt } = user;
  const notify = Object.entries(NOTIFY_COLUMNS).map(([topic, column]) => [topic, Boolean(user[column])]);
  return { id, name, phone, email, language, notify: Object.fromEntries(notify), createdAt };
}

export const loadUser = ({ db }, id) =>
  db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();

const updateUser = ({ db }, id, columns) =>
  db.updateTable('users').set(columns).where('id', '=', id).returningAll().executeTakeFirst();

/** Changes a name or contact, also on the records that a person has from booking for themselves. */
export async function changeIdentity(work, userId, columns) {
  const user = await updateUser(work, userId, columns);
  const { name, phone, email } = user;
  const ownRecords = work.db
    .selectFrom('customers')
    .selectAll()
    .where('userId', '=', userId)
    .where('id', '=', userId);
  for (const record of await ownRecords.execute()) await editRecord(work, record, { name, phone, email });
  return user;
}

export async function rename(work, userId, name) {
  for (const { role, inside } of await enterBusinessesOf(work, userId)) {
    if (role !== 'customer') inside.emit({ type: 'driver.status', userId });
  }
  return changeIdentity(work, userId, { name });
}

export async function changeProfile(work, { name, notify = {}, ...columns }) {
  const { userId } = work.actor;
  if (name) await rename(work, userId, name);
  if (columns.pushToken) {
    // A phone gets the notices of whoever signed in on it last.
    const others = work.db.updateTable('users').where('pushToken', '=', columns.pushToken);
    await others.where('id', '<>', userId).set({ pushToken: null }).execute();
  }
  const toggles = Object.entries(notify).map(([topic, on]) => [NOTIFY_COLUMNS[topic], Number(on)]);
  const changes = { ...columns, ...Object.fromEntries(toggles) };
  if (Object.keys(changes).length > 0) await updateUser(work, userId, changes);
  return userView(await loadUser(work, userId));
}

/** Gives the caller a phone or email that they have just proved, and the phone bookings made under it. */
export async function addContact(work, contact) {
  const { userId } = work.actor;
  const column = methodOf(contact);
  const businesses = await enterBusinessesOf(work, userId);
  const holder = await work.db
    .selectFrom('users')
    .select('id')
    .where(column, '=', contact)
    .executeTakeFirst();
  if (holder && holder.id !== userId) throw conflict('contact_taken', { field: 'contact' });
  const user = await changeIdentity(work, userId, { [column]: contact });
  for (const { inside } of businesses) await linkCustomerRecords(inside, { userId });
  return userView(user);
}
