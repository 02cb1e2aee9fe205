import { distanceMeters } from './geo.js';
import { isEnRoute } from './job-status.js';

const MAX_STARTS = 12;

// Less than this isn't worth changing a driver's plans for.
const WORTH_METERS = 100;

function nearestFirst(start, places, between) {
  const path = [start];
  const left = new Set(places.filter((place) => place !== start));
  while (left.size > 0) {
    const from = between[path[path.length - 1]];
    const nearest = [...left].reduce((best, place) => (from[place] < from[best] ? place : best));
    path.push(nearest);
    left.delete(nearest);
  }
  return path;
}

/** 2-opt: turns round any stretch that is shorter backwards, until none is. The first `fixed` places stay. */
function untangle(order, between, fixed) {
  const path = [...order];
  const leg = (from, to) => between[path[from]]?.[path[to]] ?? 0;
  for (let improved = true; improved;) {
    improved = false;
    for (let first = fixed; first < path.length; first += 1) {
      for (let last = first + 1; last < path.length; last += 1) {
        if (leg(first - 1, last) + leg(first, last + 1) >= leg(first - 1, first) + leg(last, last + 1))
          continue;
        path.splice(first, last - first + 1, ...path.slice(first, last + 1).reverse());
        improved = true;
      }
    }
  }
  return path;
}

/**
 * The same stops in a shorter order, or `stops` itself if none is found. The day may start at any stop,
 * unless the driver is already on the way to one.
 */
export function suggestOrder(stops) {
  const between = stops.map((from) => stops.map((to) => Math.round(distanceMeters(from, to))));
  const lengthOf = (path) =>
    path.slice(1).reduce((total, place, index) => total + between[path[index]][place], 0);
  const current = stops.map((_stop, place) => place);

  const underWay = stops.findIndex(isEnRoute);
  const starts = underWay < 0 ? current.slice(0, MAX_STARTS) : [underWay];
  const drafts = starts.map((start) => nearestFirst(start, current, between));
  if (underWay <= 0) drafts.push(current);

  const [best] = drafts
    .map((draft) => untangle(draft, between, underWay < 0 ? 0 : 1))
    .sort((one, other) => lengthOf(one) - lengthOf(other));
  return lengthOf(current) - lengthOf(best) < WORTH_METERS ? stops : best.map((place) => stops[place]);
}
