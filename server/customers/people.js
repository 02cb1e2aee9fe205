// A person is one record, or all the records that are linked to one account.
import { sql } from 'kysely';
import { sumOf } from '#domain/money.js';
import { notFound } from '#domain/refusal.js';
import { hasWords, planSearch } from '../search/terms.js';
import { findCustomer, recordsOf } from './records.js';

export const isEnteredByStaff = (record) => record.id !== record.userId;

// What staff entered leads, so that a person's id and name stay the same when they are linked or unlinked.
const leadingFirst = (one, other) =>
  isEnteredByStaff(other) - isEnteredByStaff(one) ||
  one.createdAt.localeCompare(other.createdAt) ||
  one.id.localeCompare(other.id);

/** For each of these records, all the records of its person, the leading one first. */
async function gather(scope, records) {
  const userIds = records.map(({ userId }) => userId).filter(Boolean);
  const linked = userIds.length > 0 ? await recordsOf(scope).where('userId', 'in', userIds).execute() : [];
  return records.map((record) =>
    record.userId ? linked.filter(({ userId }) => userId === record.userId).sort(leadingFirst) : [record],
  );
}

export async function recordsOfPerson(scope, id) {
  const record = await findCustomer(scope, id);
  if (!record) throw notFound();
  return (await gather(scope, [record]))[0];
}

const idsOf = (records) => records.map(({ id }) => id);

const jobsOf = ({ db, business }, records) =>
  db.selectFrom('jobs').where('businessId', '=', business.id).where('customerId', 'in', idsOf(records));

// Asked of the whole business, this reads the index of unsettled jobs rather than anybody's history.
const unsettledJobs = ({ db, business }) =>
  db
    .selectFrom('jobs')
    .select(['customerId', 'balanceCents'])
    .where('businessId', '=', business.id)
    .where(sql`"balanceCents" <> 0`)
    .execute();

function personView(records, unsettled) {
  const [{ id, name, userId }] = records;
  const known = (field) => records.find((record) => record[field])?.[field] ?? null;
  const ids = idsOf(records);
  const theirs = unsettled.filter(({ customerId }) => ids.includes(customerId));
  const total = (sign) =>
    Math.abs(
      sumOf(
        theirs.filter((job) => Math.sign(job.balanceCents) === sign),
        'balanceCents',
      ),
    );
  return {
    id,
    name,
    phone: known('phone'),
    email: known('email'),
    taxExempt: Boolean(known('taxExempt')),
    hasAccount: Boolean(userId),
    balanceCents: total(1),
    refundDueCents: total(-1),
  };
}

/** People in order of name. The cursor is the id of the last record shown. */
export async function listPeople(scope, { q, limit, cursor }) {
  const { db, business } = scope;
  const { narrow, hasRareWord } = await planSearch(db, 'customers', business.id, q);
  // Joining '' to the business keeps SQLite on the index of accounts, off the long one of names.
  const earlierMatchOfSamePerson = db
    .selectFrom('customers as twin')
    .select('twin.id')
    .where(sql`"twin"."businessId" || ''`, '=', business.id)
    .whereRef('twin.userId', '=', 'customers.userId')
    .where(sql`("twin"."searchText", "twin"."id") < ("customers"."searchText", "customers"."id")`)
    .where(hasWords('twin', q));
  const last = cursor && (await findCustomer(scope, cursor));
  if (cursor && !last) throw notFound();

  const found = await recordsOf(scope)
    .where(narrow)
    // The offset keeps PostgreSQL from turning this into a join that reads every customer.
    .where((row) => row.not(row.exists(earlierMatchOfSamePerson.limit(sql.lit(1)).offset(sql.lit(0)))))
    .$if(Boolean(last), (query) => query.where(sql`("searchText", "id") > (${last.searchText}, ${last.id})`))
    // The few matches of a rare word are sorted, rather than picked out of the index of all names.
    .orderBy(hasRareWord ? sql`"searchText" || ''` : 'searchText')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  const page = found.slice(0, limit);
  const unsettled = await unsettledJobs(scope);
  return {
    items: (await gather(scope, page)).map((records) => personView(records, unsettled)),
    nextCursor: found.length > limit ? page.at(-1).id : null,
  };
}

export async function describePerson(scope, id) {
  const records = await recordsOfPerson(scope, id);
  const [leading] = records;
  const { jobCount } = await jobsOf(scope, records)
    .select(sql`count(*)`.as('jobCount'))
    .executeTakeFirst();
  const account =
    leading.userId &&
    (await scope.db.selectFrom('users').select('name').where('id', '=', leading.userId).executeTakeFirst());
  return {
    ...personView(records, await unsettledJobs(scope)),
    jobCount,
    accountName: account?.name ?? null,
    linkBlocked: Boolean(leading.linkBlocked),
    links: records
      .filter((record) => record.userId && isEnteredByStaff(record))
      .map(({ id: recordId, name, phone, email }) => ({ id: recordId, name, phone, email })),
  };
}
