// Points are `{lat, lng}` in degrees.
const EARTH_RADIUS_METERS = 6_371_009;

/** A pin further than this from its ZIP centre is questioned. */
export const FAR_PIN_METERS = 40_000;

const radians = (degrees) => (degrees * Math.PI) / 180;

export function distanceMeters(from, to) {
  const haversine =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** The compass bearing on setting out, from 0 (north) up to 360. */
export function headingDegrees(from, to) {
  const [fromLat, toLat, across] = [from.lat, to.lat, to.lng - from.lng].map(radians);
  const east = Math.sin(across) * Math.cos(toLat);
  const north = Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(across);
  return ((Math.atan2(east, north) * 180) / Math.PI + 360) % 360;
}
