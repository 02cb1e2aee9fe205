import { compassPoint, stopKind } from '#domain/route.js';

const METERS_PER_MILE = 1609.344;

export const STOP_ICONS = { drop: 'arrow-down', pick: 'arrow-up', swap: 'repeat' };

export const miles = (meters) => (meters / METERS_PER_MILE).toFixed(1);

/** "Drop off 20 yd", or the job's number once it has no stop left. */
export function stopTitle(t, job) {
  const kind = stopKind(job);
  return kind
    ? t(`driver.kind.${kind}`, { size: job.sizeLabel })
    : t('driver.stop.job', { number: job.number });
}

export const legText = (t, { meters, heading }) =>
  Number(miles(meters)) === 0
    ? t('driver.route.nearby')
    : t('driver.route.leg', { miles: miles(meters), heading: t(`driver.compass.${compassPoint(heading)}`) });

/** What the map draws of stops in order. */
export const mapStops = (stops) =>
  stops.map(({ id, lat, lng }, index) => ({ id, lat, lng, label: String(index + 1) }));
