import { freeCounter } from '#domain/availability.js';
import { precompile } from '../db/precompile.js';
import { HOLDING } from '../jobs/queries.js';

const selectHolders = precompile((db, slot) =>
  db
    .selectFrom('jobs')
    .select(['id', 'number', 'customerName', 'sizeId', 'containerId', 'status', 'stranded'])
    .select(['dropDate', 'pickupDate', 'pickupRequestedDate', 'swapDate'])
    .where('businessId', '=', slot('businessId'))
    .where(HOLDING),
);

const selectInService = precompile((db, slot) =>
  db
    .selectFrom('containers')
    .select(['id', 'sizeId'])
    .where('businessId', '=', slot('businessId'))
    .where('manualState', 'is', null)
    .orderBy('code'),
);

/**
 * Everything that holds a container now. `jobs` are all of them, and `ofSize(sizeId, exceptJobId?)` gives
 * one size's `{containerIds, jobs, freeOn}`.
 */
export async function loadHolds({ db, business, today }) {
  const jobs = await selectHolders(db, { businessId: business.id });
  const containers = await selectInService(db, { businessId: business.id });
  return {
    jobs,
    ofSize(sizeId, exceptJobId) {
      const containerIds = containers.filter((one) => one.sizeId === sizeId).map(({ id }) => id);
      const holders = jobs.filter((job) => job.sizeId === sizeId && job.id !== exceptJobId);
      return { containerIds, jobs: holders, freeOn: freeCounter(containerIds.length, holders, today) };
    },
  };
}
