import { distanceMeters } from '#domain/geo.js';
import { METERS_PER_FOOT, offsetOf, scaleBarFor, slid, viewAround, zoomOf } from './projection';

const PLACES = [
  { lat: 30.27, lng: -97.74 },
  { lat: 61.22, lng: -149.9 },
  { lat: 21.3, lng: -157.86 },
];

test.each(PLACES)('a slide on the screen is the same distance on the ground at %j', (place) => {
  const moved = slid(place, { x: 36, y: -48 }, 0.5);
  expect(distanceMeters(place, moved)).toBeCloseTo(30, 1);
  expect(offsetOf(moved, { ...place, scale: 0.5 })).toEqual({
    x: expect.closeTo(36),
    y: expect.closeTo(-48),
  });
});

test('a view holds every stop', () => {
  const stops = [PLACES[0], { lat: 30.5, lng: -97.6 }, { lat: 30.1, lng: -98.2 }];
  const view = viewAround(stops, { width: 330, height: 170 });
  for (const { x, y } of stops.map((stop) => offsetOf(stop, view))) {
    expect(Math.abs(x)).toBeLessThan(150);
    expect(Math.abs(y)).toBeLessThan(70);
  }
});

test.each([0.1, 0.5, 7, 18, 400, 30_000])('the scale bar is true at %d m a point', (scale) => {
  const { unit, amount, length } = scaleBarFor(scale, 90);
  expect(length).toBeGreaterThan(35);
  expect(length).toBeLessThanOrEqual(90);
  expect(length * scale).toBeCloseTo(amount * (unit === 'miles' ? 5280 : 1) * METERS_PER_FOOT);
});

test("a scale matches Google's zoom level", () => {
  expect(zoomOf({ lat: 0, scale: 156_543 / 2 ** 18 })).toBeCloseTo(18, 1);
});
