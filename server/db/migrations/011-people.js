import { sql } from 'kysely';
import { createIndex } from '../columns.js';

const MAX_CONTACT_PHONES = 10;

/** Makes each customer findable by the phones on the bookings that they already have. */
async function indexContactPhones(db) {
  const given = await db
    .selectFrom('jobs')
    .innerJoin('customers', (join) =>
      join.onRef('customers.businessId', '=', 'jobs.businessId').onRef('customers.id', '=', 'customerId'),
    )
    .select(['jobs.businessId', 'customerId', 'contactPhone'])
    .where('contactPhone', 'like', '+%')
    .where(sql`coalesce("phone", '')`, '<>', sql.ref('contactPhone'))
    .groupBy(['jobs.businessId', 'customerId', 'contactPhone'])
    .orderBy(sql`max("number")`, 'desc')
    .execute();

  const counts = new Map();
  for (const { businessId, customerId: id, contactPhone } of given) {
    const count = (counts.get(businessId + id) ?? 0) + 1;
    counts.set(businessId + id, count);
    if (count > MAX_CONTACT_PHONES) continue;
    const words = /^\+1(\d{3}(\d{3}(\d{4})))$/.exec(contactPhone)?.slice(1) ?? [contactPhone.slice(1)];
    await db
      .updateTable('customers')
      .set({
        contactPhones: sql`trim("contactPhones" || ${` ${contactPhone}`})`,
        searchText: sql`"searchText" || ${` ${words.join(' ')}`}`,
      })
      .where('businessId', '=', businessId)
      .where('id', '=', id)
      .execute();
    await db
      .insertInto('customerTerms')
      .values(words.map((term) => ({ businessId, term, id })))
      .onConflict((existing) => existing.doNothing())
      .execute();
  }
}

export async function up(db) {
  // The other phones that a customer has given on bookings, newest first, with spaces between.
  await db.schema
    .alterTable('customers')
    .addColumn('contactPhones', 'text', (column) => column.notNull().defaultTo(''))
    .execute();
  await indexContactPhones(db);

  await createIndex(db, 'jobs', 'card', ['cardId'], { where: sql`"cardId" is not null` });
  await createIndex(db, 'payments', 'unfinished', ['cardId'], { where: sql`"step" is not null` });
}
