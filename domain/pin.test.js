import assert from 'node:assert/strict';
import { test } from 'node:test';
import { distanceMeters, headingDegrees } from './geo.js';
import { isApproximate, isFarFrom, movePin } from './pin.js';

const HOUSE = { lat: 30.2747, lng: -97.7404 };
const north = (meters) => ({ ...HOUSE, lat: HOUSE.lat + meters / 111_195 });

test('distance and heading follow the globe', () => {
  assert.equal(Math.round(distanceMeters({ lat: 0, lng: 0 }, { lat: 90, lng: 0 }) / 1000), 10_008);
  assert.equal(Math.round(distanceMeters({ lat: 60, lng: 179.5 }, { lat: 60, lng: -179.5 }) / 100), 556);
  assert.equal(headingDegrees(HOUSE, north(30)), 0);
  assert.equal(Math.round(headingDegrees(HOUSE, { ...HOUSE, lng: -97.75 })), 270);
});

test('a moved pin is exact on imagery and approximate on the plain map', () => {
  const start = { ...HOUSE, pinSource: 'zip_centre' };
  assert.equal(isApproximate(start), true);
  assert.equal(isApproximate(movePin(start, north(30), { onImagery: true })), false);
  assert.equal(movePin(start, north(30), { onImagery: false }).pinSource, 'plain_map');
});

test('a device pin stays one within 100 m of its fix, however many nudges it takes', () => {
  let pin = { ...HOUSE, pinSource: 'device' };
  const sources = [60, 99, 120, 40].map((meters) => (pin = movePin(pin, north(meters), {})).pinSource);
  assert.deepEqual(sources, ['device', 'device', 'plain_map', 'device']);
});

test('a pin is far only past 40 km from a known centre', () => {
  assert.equal(isFarFrom(HOUSE, north(39_900)), false);
  assert.equal(isFarFrom(HOUSE, north(40_100)), true);
  assert.equal(isFarFrom(null, north(40_100)), false);
});
