import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { arrange, compassPoint, legsOf, routeMeters, stopsOn } from './route.js';
import { suggestOrder } from './suggest-order.js';

const SEEDED = { seed: 20270301, numRuns: 200 };
const degrees = (around) => fc.integer({ min: -300, max: 300 }).map((offset) => around + offset / 1000);
const anyStops = fc
  .array(fc.record({ lat: degrees(30), lng: degrees(-97) }), { maxLength: 25, size: 'max' })
  .map((places) => places.map((place, index) => ({ ...place, id: `job-${index}`, status: 'scheduled' })));
const idsOf = (stops) => stops.map(({ id }) => id);

test('a suggestion has the same stops, and is never longer', () => {
  fc.assert(
    fc.property(anyStops, (stops) => {
      const suggested = suggestOrder(stops);
      assert.deepEqual(idsOf(suggested).sort(), idsOf(stops).sort());
      assert.ok(suggested === stops || routeMeters(suggested) < routeMeters(stops));
    }),
    SEEDED,
  );
});

test('a suggestion starts with the stop that the driver is on the way to', () => {
  fc.assert(
    fc.property(anyStops, fc.nat(), (stops, pick) => {
      fc.pre(stops.length > 0);
      const underWay = Object.assign(stops[pick % stops.length], { status: 'en_route_drop' });
      const suggested = suggestOrder(stops);
      assert.ok(suggested === stops || suggested[0] === underWay);
    }),
    SEEDED,
  );
});

test('stops along one road are suggested from one end to the other', () => {
  const road = [0, 1, 2, 3, 4, 5, 6].map((id) => ({ id, lat: 30 + id / 50, lng: -97, status: 'scheduled' }));
  fc.assert(
    fc.property(fc.shuffledSubarray(road, { minLength: road.length }), (stops) => {
      assert.match(idsOf(suggestOrder(stops)).join(''), /^(0123456|6543210)$/);
    }),
    SEEDED,
  );
});

test('an order passes over stops that went, and puts new ones last', () => {
  const stops = ['a', 'b', 'c', 'd'].map((id) => ({ id }));
  assert.deepEqual(idsOf(arrange(stops, ['c', 'gone', 'a', 'c'])), ['c', 'a', 'b', 'd']);
});

test("today's stops take in the overdue ones and one that was set out for early", () => {
  const job = (number, status, nextStopDate, stopOrder = null) => ({
    id: number,
    number,
    status,
    nextStopDate,
    stopOrder,
  });
  const jobs = [
    job(1, 'scheduled', '2027-03-02'),
    job(2, 'on_site', '2027-03-01'),
    job(3, 'scheduled', '2027-03-02', 1),
    job(4, 'scheduled', '2027-03-03'),
    job(5, 'en_route_pick', '2027-03-03'),
    job(6, 'completed', null),
  ];
  assert.deepEqual(idsOf(stopsOn(jobs, '2027-03-02', '2027-03-02')), [3, 2, 1, 5]);
  assert.deepEqual(idsOf(stopsOn(jobs, '2027-03-03', '2027-03-02')), [4]);
});

test('a leg has its distance and heading', () => {
  const [leg] = legsOf([
    { id: 'a', lat: 31, lng: -97 },
    { id: 'b', lat: 30, lng: -97 },
  ]);
  assert.deepEqual(leg, { fromId: 'a', toId: 'b', meters: 111_195, heading: 180 });
  assert.deepEqual([0, 44, 180, 350].map(compassPoint), ['n', 'ne', 's', 'n']);
});
