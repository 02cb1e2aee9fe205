import { instantAt } from '#domain/business-time.js';
import { addDays } from '#domain/dates.js';
import { isStaff } from '#domain/roles.js';
import { arrange, dayOfStop, inStopOrder, isOverdue, legsOf, stopsOn } from '#domain/route.js';
import { FEE_TYPES } from '../catalog/kinds.js';
import { listItems } from '../catalog/queries.js';
import { openJob, saveJob } from '../jobs/store.js';
import { findDriver, loadContainerCodes, loadLoads, loadStops } from './queries.js';

/** What the forms of a stop offer. Only staff, whose fees are charged at once, get the prices. */
async function loadChoices(scope) {
  const feeTypes = await listItems(scope, FEE_TYPES);
  return {
    containers: await loadContainerCodes(scope),
    feeTypes: feeTypes
      .filter(({ active }) => active)
      .map(({ id, label, cents }) => ({ id, label, ...(isStaff(scope.actor.role) && { cents }) })),
  };
}

/** A day's stops, with all else that the phone needs to work on with no signal. */
export async function viewRoute(scope, { date = scope.today, driverId }) {
  const { business, today, now } = scope;
  const driver = await findDriver(scope, driverId);
  const stops = inStopOrder(await loadStops(scope, driver.id), today);
  const isOnDate = (job) =>
    job.nextStopDate === date || dayOfStop(job, today) === date || (date > today && isOverdue(job, today));
  const items = stops.filter(isOnDate);
  return {
    businessId: business.id,
    driver,
    date,
    today,
    todayEndsInMs: Date.parse(instantAt(business.timezone, addDays(today, 1), '00:00')) - Date.parse(now),
    items,
    nextCursor: null,
    legs: legsOf(items),
    otherStops: stops.filter((job) => !isOnDate(job)),
    loads: await loadLoads(scope, driver.id),
    ...(await loadChoices(scope)),
  };
}

export async function saveOrder(work, { date, jobIds, driverId }) {
  const driver = await findDriver(work, driverId);
  const stops = arrange(stopsOn(await loadStops(work, driver.id), date, work.today), jobIds);
  const items = [];
  for (const [index, stop] of stops.entries()) {
    const stopOrder = index + 1;
    const { version } =
      stop.stopOrder === stopOrder ? stop : await saveJob(work, await openJob(work, stop.id), { stopOrder });
    items.push({ id: stop.id, stopOrder, version });
  }
  return { items, nextCursor: null };
}
