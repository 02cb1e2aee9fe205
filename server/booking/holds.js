import { freeCounter, isClearOf } from '#domain/availability.js';
import { precompile } from '../db/precompile.js';
import { HOLDING } from '../jobs/queries.js';

/** A query of one business, as a function that may narrow it to some sizes. */
function bySize(build) {
  const ofBusiness = (db, slot) => build(db).where('businessId', '=', slot('businessId'));
  const selectAll = precompile(ofBusiness);
  const selectSize = precompile((db, slot) => ofBusiness(db, slot).where('sizeId', '=', slot('sizeId')));
  return async (db, businessId, sizeIds) => {
    if (sizeIds.length === 0) return selectAll(db, { businessId });
    const lists = [];
    for (const sizeId of new Set(sizeIds)) lists.push(await selectSize(db, { businessId, sizeId }));
    return lists.flat();
  };
}

const holders = (db) =>
  db
    .selectFrom('jobs')
    .select(['id', 'number', 'customerName', 'sizeId', 'containerId', 'status', 'stranded'])
    .select(['dropDate', 'pickupDate', 'pickupRequestedDate', 'deliveredDate', 'swapDate'])
    .where(HOLDING);

const selectHolders = bySize(holders);

const inService = (db) =>
  db.selectFrom('containers').select(['id', 'sizeId']).where('manualState', 'is', null);

const selectInService = bySize((db) => inService(db).orderBy('code'));

const ofJobsSize = (query, slot) =>
  query.where('businessId', '=', slot('businessId')).where('sizeId', '=', slot('sizeId'));
const selectOwnContainer = precompile((db, slot) =>
  ofJobsSize(inService(db), slot).where('id', '=', slot('containerId')),
);
const selectSharers = precompile((db, slot) =>
  ofJobsSize(holders(db), slot).where('containerId', '=', slot('containerId')).where('id', '<>', slot('id')),
);

/** Whether the container that a job names is in service and free for all its days. Reads no other container's jobs. */
export async function canKeepContainer({ db, today }, job) {
  if (!job.containerId || (await selectOwnContainer(db, job)).length === 0) return false;
  return isClearOf(job, await selectSharers(db, job), today);
}

/**
 * What holds a container now, of every size unless some are named. `jobs` are all of them, and
 * `ofSize(sizeId, exceptJobId?)` gives one size's `{containerIds, jobs, freeOn}`.
 */
export async function loadHolds({ db, business, today }, ...sizeIds) {
  // The cap on stops counts the jobs of every size.
  const jobs = await selectHolders(db, business.id, business.maxStopsPerDay ? [] : sizeIds);
  const containers = await selectInService(db, business.id, sizeIds);
  return {
    jobs,
    ofSize(sizeId, exceptJobId) {
      const containerIds = containers.filter((one) => one.sizeId === sizeId).map(({ id }) => id);
      const others = jobs.filter((job) => job.sizeId === sizeId && job.id !== exceptJobId);
      return { containerIds, jobs: others, freeOn: freeCounter(containerIds.length, others, today) };
    },
  };
}
