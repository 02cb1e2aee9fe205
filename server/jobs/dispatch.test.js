import assert from 'node:assert/strict';
import { test } from 'node:test';
import { STATUSES } from '#domain/job-status.js';
import { openForBusiness } from '../testing/business-day.js';
import { uploadPhoto } from '../testing/hauler.js';

const DRIVING = [
  'scheduled>en_route_drop',
  'en_route_drop>on_site',
  'on_site>en_route_pick',
  'en_route_pick>completed',
];
const CANCELLING = ['requested>cancelled', 'accepted>cancelled', 'scheduled>cancelled'];
const MANAGING = ['requested>accepted', 'requested>declined', ...CANCELLING, ...DRIVING];
const ALLOWED = {
  owner: MANAGING,
  admin: MANAGING,
  driver: DRIVING,
  customer: CANCELLING,
  otherDriver: [],
  otherCustomer: [],
};

for (const [role, allowed] of Object.entries(ALLOWED)) {
  test(`every pair of status and move, as ${role}`, async (t) => {
    const hauler = await openForBusiness(t, { containers: 20 });
    const { owner, book, jobAt, move, reload } = hauler;
    const person =
      hauler[role] ?? (await hauler.join(role.replace('other', '').toLowerCase(), 'Someone Else'));
    const jobIn = async (status) =>
      ['declined', 'cancelled'].includes(status)
        ? move(owner, await book(), status, { reason: 'Test' })
        : jobAt(status);
    const made = [];
    for (const from of STATUSES) {
      let job = await jobIn(from);
      for (const to of STATUSES) {
        const photoId =
          to === 'on_site' && role !== 'customer' && role !== 'otherCustomer'
            ? await uploadPhoto(person)
            : undefined;
        const { status, body } = await person.send('POST', `/jobs/${job.id}/status`, {
          status: to,
          reason: 'Test',
          photoId,
        });
        assert.equal((await reload(job)).status, status === 200 ? to : from);
        if (status === 200) {
          made.push(`${from}>${to}`);
          job = await jobIn(from);
        } else {
          assert.ok(
            status < 500 && !body.message.startsWith('refusal.'),
            `${from}>${to}: ${status} ${body.message}`,
          );
        }
      }
    }
    assert.deepEqual(made.sort(), allowed.toSorted());
  });
}

test('delivery needs a photo, and the container really dropped takes over the reservation', async (t) => {
  const { driver, jobAt, move, refuse, reload, fleet } = await openForBusiness(t);
  const [job, other] = [await jobAt('en_route_drop'), await jobAt('en_route_drop')];
  assert.equal((await refuse(driver, job, 'status', { status: 'on_site' })).code, 'photo_needed');
  const containerId = fleet[1].id;
  const delivered = await move(driver, job, 'on_site', { photoId: await uploadPhoto(driver), containerId });
  assert.deepEqual([delivered.containerCode, (await reload(other)).containerCode], ['C-2', 'C-1']);
  const twice = await refuse(driver, other, 'status', {
    status: 'on_site',
    photoId: await uploadPhoto(driver),
    containerId,
  });
  assert.deepEqual([twice.code, twice.details.kept], ['container_elsewhere', true]);
});

test('a driver cannot leave early with a container that another job needs', async (t) => {
  const { driver, book, jobAt, refuse, day } = await openForBusiness(t, { containers: 1 });
  await book({ dropDate: day(1), pickupDate: day(2) });
  assert.equal(
    (await refuse(driver, await jobAt('scheduled'), 'status', { status: 'en_route_drop' })).code,
    'too_early',
  );
});

test('a problem alerts the admin, and steps an en-route job back', async (t) => {
  const { owner, driver, jobAt, act, reload } = await openForBusiness(t);
  for (const [from, back] of [
    ['en_route_drop', 'scheduled'],
    ['en_route_pick', 'on_site'],
  ]) {
    const job = await reload(
      await act(driver, await jobAt(from), 'problem', { reason: 'blocked', note: 'A car' }),
    );
    assert.deepEqual([job.status, job.alerts[0].reason, job.alerts[0].note], [back, 'blocked', 'A car']);
    assert.deepEqual((await act(owner, job, `alerts/${job.alerts[0].id}/resolve`)).alerts, []);
  }
});

test('a queued change counts at its own time, kept between the last move and now', async (t) => {
  const { server, owner, driver, jobAt, move, act, day } = await openForBusiness(t);
  const job = await jobAt('scheduled');
  await server.advance({ days: 5 });
  await act(owner, job, 'details', { instructions: 'Edited in the office' });
  const timeOf = async (status, fields) =>
    (await move(driver, job, status, fields)).events.find(({ kind }) => kind === status).at;
  assert.equal(await timeOf('en_route_drop', { at: '2020-01-01T00:00:00Z' }), job.createdAt);
  const photoId = await uploadPhoto(driver);
  assert.equal(
    await timeOf('on_site', { at: '2027-03-04T21:00:00-06:00', photoId }),
    '2027-03-05T03:00:00.000Z',
  );
  assert.equal(await timeOf('en_route_pick', { at: '2030-01-01T00:00:00Z' }), server.app.clock());
  assert.equal((await driver.get(`/jobs/${job.id}`)).deliveredDate, day(3));
});

test('a photo from a driver since taken off the job still reaches the timeline, once', async (t) => {
  const { owner, driver, join, jobAt, act, refuse, reload } = await openForBusiness(t);
  const job = await jobAt('en_route_drop');
  await act(owner, job, 'assign', { driverId: (await join('driver', 'Other Driver')).user.id });
  const report = {
    status: 'on_site',
    photoId: await uploadPhoto(driver),
    note: 'By the garage',
    at: job.updatedAt,
  };
  for (const phone of Array(2).fill(driver.with({ 'idempotency-key': 'queued' }))) {
    const { code, details } = await refuse(phone, job, 'status', report);
    assert.deepEqual([code, details], ['not_your_stop', { kept: true }]);
  }
  const { status, events, alerts } = await reload(job);
  assert.deepEqual([status, alerts.map(({ kind }) => kind)], ['scheduled', ['conflict']]);
  assert.deepEqual(
    events.filter(({ photoId }) => photoId).map(({ note }) => note),
    ['By the garage'],
  );
});

test('a container delivered for a cancelled job stays held until staff settle it', async (t) => {
  const { owner, customer, driver, jobAt, move, act, refuse, reload, bookingBody, containerStates } =
    await openForBusiness(t, { containers: 1 });
  const job = await move(customer, await jobAt('scheduled'), 'cancelled');
  const { details } = await refuse(driver, job, 'status', {
    status: 'on_site',
    photoId: await uploadPhoto(driver),
  });
  assert.deepEqual([details.job.status, await containerStates()], ['cancelled', ['on_site']]);
  assert.equal((await customer.refused('POST', '/quotes', bookingBody())).code, 'no_container');
  await act(owner, job, `alerts/${(await reload(job)).alerts[0].id}/resolve`);
  assert.deepEqual(await containerStates(), ['available']);
});

test('a container still out after its pickup date stays held through today', async (t) => {
  const { server, owner, size, jobAt, day } = await openForBusiness(t, { containers: 1 });
  await jobAt('on_site');
  await server.advance({ days: 12 });
  const { items } = await owner.get(`/availability?sizeId=${size.id}&from=${day(12)}&to=${day(13)}`);
  assert.deepEqual(
    items.map(({ free }) => free),
    [0, 1],
  );
});

test('drivers see no money, and customers see a first name only while en route', async (t) => {
  const { owner, customer, driver, jobAt, takeTo, act } = await openForBusiness(t);
  const job = await jobAt('scheduled');
  await act(owner, job, 'discount', { cents: 1234, reason: 'Friend' });
  await act(owner, job, 'fees', { label: 'Wasted trip', cents: 5678 });
  const asDriver = JSON.stringify([await driver.get(`/jobs/${job.id}`), await driver.get('/jobs')]);
  assert.doesNotMatch(asDriver, /cents|\$|payment|invoice/i);
  assert.doesNotMatch(
    JSON.stringify([await customer.get(`/jobs/${job.id}`), await customer.get('/jobs')]),
    /Dana|Olive/,
  );
  await takeTo(job, 'en_route_drop');
  assert.equal((await customer.get(`/jobs/${job.id}`)).driverName, 'Dana');
});

test('the list pages, filters, and searches as people type', async (t) => {
  const { owner, driver, book, jobAt, move, day } = await openForBusiness(t, { containers: 4 });
  const jose = await book({
    by: owner,
    customer: { name: 'José Peña', phone: '515.555.0142' },
    contactPhone: undefined,
  });
  const driven = await jobAt('scheduled', {
    address: "7 O'Neil St, Austin TX 78702",
    dropDate: day(20),
    pickupDate: day(22),
  });
  const cancelled = await move(owner, await book(), 'cancelled');
  const found = async (query) =>
    (await owner.get(`/jobs?${new URLSearchParams(query)}`)).items.map(({ id }) => id);
  for (const q of [
    'pena',
    'PEÑA, jose',
    '(515) 555-0142',
    '+1 515 555 0142',
    '555-0142',
    `#${jose.number}`,
  ]) {
    assert.deepEqual(await found({ q }), [jose.id], q);
  }
  for (const query of [
    { q: 'oneil' },
    { driverId: driver.user.id },
    { from: day(21), to: day(21) },
    { view: 'scheduled' },
  ]) {
    assert.deepEqual(await found(query), [driven.id]);
  }
  assert.deepEqual(await found({ state: 'cancelled', zoneId: jose.zoneId }), [cancelled.id]);
  const first = await owner.get('/jobs?limit=2');
  const rest = await owner.get(`/jobs?limit=2&cursor=${first.nextCursor}`);
  assert.deepEqual(
    [[...first.items, ...rest.items].map(({ id }) => id), rest.nextCursor],
    [[cancelled.id, driven.id, jose.id], null],
  );
});
