// A view is `{lat, lng, scale}`: the point at the middle of the map, and the metres that one screen point covers.
// Over a hauler's territory the ground is flat enough to be drawn as a grid.
const METERS_PER_DEGREE = 111_195;
const FEET_PER_MILE = 5280;
const FRAME_MARGIN = 44;

export const METERS_PER_FOOT = 0.3048;
export const STREET_SCALE = 0.5;

export const clampScale = (scale) => Math.min(Math.max(scale, 0.1), 30_000);

const metersPerDegreeEast = ({ lat }) => METERS_PER_DEGREE * Math.cos((lat * Math.PI) / 180);

export const shifted = (point, { east = 0, north = 0 }) => ({
  lat: Math.min(Math.max(point.lat + north / METERS_PER_DEGREE, -85), 85),
  lng: ((point.lng + east / metersPerDegreeEast(point) + 540) % 360) - 180,
});

/** Where `point` comes to when it is slid across the screen. */
export const slid = (point, { x, y }, scale) => shifted(point, { east: x * scale, north: -y * scale });

/** How far `point` is drawn from the middle of the view. */
export const offsetOf = (point, view) => ({
  x: ((point.lng - view.lng) * metersPerDegreeEast(view)) / view.scale,
  y: ((view.lat - point.lat) * METERS_PER_DEGREE) / view.scale,
});

export function boundsOf(points) {
  const [lats, lngs] = [points.map(({ lat }) => lat), points.map(({ lng }) => lng)];
  return {
    south: Math.min(...lats),
    north: Math.max(...lats),
    west: Math.min(...lngs),
    east: Math.max(...lngs),
  };
}

/** The closest view, down to one street, that shows every point. */
export function viewAround(points, { width, height }) {
  const { south, north, west, east } = boundsOf(points);
  const middle = { lat: (south + north) / 2, lng: (west + east) / 2 };
  const corner = offsetOf({ lat: south, lng: east }, { ...middle, scale: 1 });
  const room = (length) => Math.max(length / 2 - FRAME_MARGIN, 1);
  return { ...middle, scale: Math.max(STREET_SCALE, corner.x / room(width), corner.y / room(height)) };
}

/** The zoom level of a web map at the same scale. */
export const zoomOf = (view) => Math.log2((metersPerDegreeEast(view) * 360) / 256 / view.scale);

/** A distance as it is said in the US: `{unit, amount}`. */
export function usDistance(meters) {
  const feet = meters / METERS_PER_FOOT;
  return feet < FEET_PER_MILE / 2
    ? { unit: 'feet', amount: Math.round(feet) }
    : { unit: 'miles', amount: Number((feet / FEET_PER_MILE).toFixed(1)) };
}

/** The longest round distance that fits in `maxLength` screen points, and its `length` there. */
export function scaleBarFor(scale, maxLength) {
  const feet = (maxLength * scale) / METERS_PER_FOOT;
  const [unit, feetEach] = feet < FEET_PER_MILE ? ['feet', 1] : ['miles', FEET_PER_MILE];
  const power = 10 ** Math.floor(Math.log10(feet / feetEach));
  const amount = [5, 2, 1].map((step) => step * power).find((round) => round * feetEach <= feet);
  return { unit, amount, length: (amount * feetEach * METERS_PER_FOOT) / scale };
}
