// A business with something of everything, and one sound request for each route. A route with none fails the tests.
import assert from 'node:assert/strict';
import { openForBusiness } from './business-day.js';
import { GOOD_CARD, SITE, TWENTY_YARD, uploadPhoto } from './hauler.js';

export const GATE_CODE = 'zebra-4711';
export const PRIVATE_STREET = 'Hidden Hollow';

export async function setScene(context, options) {
  const hauler = await openForBusiness(context, { containers: 6, ...options });
  const { owner, customer, driver, join, jobAt, act, reload } = hauler;
  const feeType = await owner.post('/fee-types', { label: 'Tire', cents: 2500 });
  const { cardToken } = await customer.post('/cards', GOOD_CARD);
  const site = { address: `7 ${PRIVATE_STREET}, Austin TX 78701`, instructions: GATE_CODE };
  const delivered = await jobAt('on_site', { ...site, card: null, cardToken });
  const photoId = await uploadPhoto(driver);
  await act(driver, delivered, 'fees', { feeTypeId: feeType.id, photoId });
  await act(driver, delivered, 'problem', { reason: 'blocked', note: GATE_CODE });
  const byPhone = { ...site, by: owner, card: null, customer: { id: customer.user.id } };
  const [unpaid, linked] = [await jobAt('accepted', byPhone), await jobAt('accepted', byPhone)];
  const { link } = await owner.post(`/jobs/${linked.id}/pay-link`);
  return {
    ...hauler,
    job: await reload(delivered),
    unpaid,
    photoId,
    feeType,
    cardToken,
    payToken: link.split('/').at(-1),
    invite: await owner.post('/invites', { role: 'driver' }),
    spareDriver: await join('driver', 'Spare Driver'),
  };
}

function paramsFor(url, { job, unpaid, size, wasteType, feeType, fleet, photoId, ...scene }) {
  const ids = {
    jobs: url.endsWith('pay-link') ? unpaid.id : job.id,
    sizes: size.id,
    'waste-types': wasteType.id,
    zones: job.zoneId,
    'fee-types': feeType.id,
    customers: job.customerId,
    documents: job.invoices[0].id,
    containers: fleet[5].id,
    photos: photoId,
  };
  return {
    id: ids[url.split('/')[1]],
    feeId: job.fees[0].id,
    paymentId: job.payments[0].id,
    alertId: job.alerts[0].id,
    token: scene.payToken,
    code: scene.invite.code,
    joinCode: scene.business.joinCode,
    userId: scene.spareDriver.user.id,
  };
}

function inputsFor({ job, day, bookingBody, cardToken, photoId, feeType, driver, size, business, fleet }) {
  const range = { from: day(-5), to: day(20) };
  const { customerId } = job;
  const zone = { name: 'East', zips: ['78721'], feeCents: 0, taxRatePct: 6.25 };
  const contact = { phone: '512-555-0123', email: 'made-up@example.com' };
  const details = {
    name: 'Made-up Two',
    timezone: 'America/Chicago',
    taxRatePct: 8,
    address: '1 Yard Rd',
    ...contact,
  };
  const booking = bookingBody({ cardToken, customer: { id: customerId }, waiveRules: false });
  const fromTheRoad = { at: job.updatedAt, note: 'A note', photoId };
  const catalog = {
    sizes: { ...TWENTY_YARD, label: '40 yd' },
    'waste-types': { name: 'Roofing', surchargeCents: 100, allowedSizeIds: [size.id] },
    zones: zone,
    'fee-types': { label: 'Sofa', cents: 100, active: true },
  };
  const actions = {
    status: { status: 'en_route_pick', reason: 'Why', containerId: fleet[0].id, tons: 2, ...fromTheRoad },
    problem: { reason: 'other', ...fromTheRoad },
    assign: { driverId: driver.user.id, containerId: job.containerId },
    details: { ...SITE, instructions: 'Side gate', contactPhone: contact.phone },
    reschedule: { dropDate: job.dropDate, pickupDate: day(11), waiveRules: true },
    extend: { pickupDate: day(12) },
    swap: { date: day(4), pickupDate: day(9), sizeId: size.id, cardToken },
    'pickup-request': { date: day(5) },
    pay: { method: 'cash', amountCents: 100 },
    refund: { amountCents: 100, reason: 'Sorry' },
    discount: { cents: 100, reason: 'Friend' },
    weight: { pounds: 7000, confirmed: true, ...fromTheRoad },
    fees: { feeTypeId: feeType.id, label: 'Tire', cents: 100, ...fromTheRoad },
    'fees/:feeId': { approve: true },
    'payments/:paymentId/void': { note: 'Wrong job' },
  };
  return {
    ...Object.fromEntries(
      Object.entries(actions).map(([action, body]) => [`POST /jobs/:id/${action}`, body]),
    ),
    ...Object.fromEntries(
      Object.entries(catalog).flatMap(([path, body]) => [
        [`POST /${path}`, body],
        [`PATCH /${path}/:id`, body],
      ]),
    ),
    'POST /auth/code': { contact: contact.email },
    'POST /auth/verify': { contact: contact.email, code: '000000', name: 'Nobody' },
    'POST /me/contacts': { contact: contact.phone, code: '000000' },
    'PATCH /me': { name: 'New Name', language: 'en', pushToken: 'abc', notify: { jobs: true } },
    'POST /businesses': { ...details, zones: [zone] },
    'PATCH /business': details,
    'POST /join': { code: business.joinCode },
    'POST /invites': { role: 'driver' },
    'PATCH /rules': {
      minLeadHours: 1,
      maxRentalDays: 40,
      bookingWindowDays: 60,
      cancelFreeHours: 2,
      lateCancelFeeCents: 1,
      dayStart: '06:00',
      dayEnd: '18:00',
      closedWeekdays: [0],
      holidays: [day(30)],
      maxStopsPerDay: 50,
      terms: 'Terms',
      bannedItems: 'Paint',
    },
    'POST /containers': { sizeId: size.id, codes: ['N-1'] },
    'PATCH /containers/:id': { code: 'N-2', sizeId: size.id, state: 'available' },
    'PATCH /customers/:id': { name: 'Casey Renamed', taxExempt: false, ...contact },
    'POST /cards': GOOD_CARD,
    'POST /quotes': booking,
    'POST /jobs': booking,
    'POST /geocode': { address: SITE.address, customerId },
    'POST /notifications/read': { upTo: job.id },
    'POST /pay-links/:token/pin': SITE,
    'POST /pay-links/:token/cards': GOOD_CARD,
    'POST /pay-links/:token/pay': { cardToken, expectedDueCents: 43300 },
    'POST /route/order': { date: day(10), jobIds: [job.id], driverId: driver.user.id },
    'GET /cards': { customerId },
    'GET /addresses': { customerId },
    'GET /availability': { sizeId: size.id, jobId: job.id, ...range },
    'GET /customers': { q: 'casey', limit: 10, cursor: customerId },
    'GET /jobs': {
      state: 'open',
      view: 'on_site',
      driverId: driver.user.id,
      zoneId: job.zoneId,
      customerId,
      q: 'casey',
      limit: 10,
      cursor: 9999,
      ...range,
    },
    'GET /notifications': { limit: 10, cursor: 9999 },
    'GET /drivers': { date: day(3) },
    'GET /route': { date: day(10), driverId: driver.user.id },
    'GET /analytics': range,
    'GET /reports/jobs.csv': range,
    'GET /reports/payments.csv': range,
  };
}

// These end the caller's session or membership, so they come last.
const PARTING = ['POST /businesses', 'DELETE /business', 'DELETE /me', 'POST /auth/sign-out'];

/** Each route as `{name, method, url, access, params, input}`. The input is a GET's query, or else the body. */
export function everyRoute(scene) {
  const inputs = inputsFor(scene);
  const { paths } = scene.server.app.swagger();
  const routes = scene.server.app.routeTable.filter(({ method, url }) => method !== 'HEAD' && url !== '/ws');
  return routes
    .map((route) => {
      const name = `${route.method} ${route.url}`;
      const described = paths[route.url.replace(/:(\w+)/g, '{$1}')][route.method.toLowerCase()];
      const fields = Object.keys(described.requestBody?.content['application/json'].schema.properties ?? {});
      const takesQuery = route.method === 'GET' && described.parameters?.some((one) => one.in === 'query');
      assert.ok(inputs[name] || !(fields.length > 0 || takesQuery), `${name} needs a sample input`);
      const known = paramsFor(route.url, scene);
      const params = Object.fromEntries(
        [...route.url.matchAll(/:(\w+)/g)].map(([, key]) => [key, known[key]]),
      );
      assert.ok(Object.values(params).every(Boolean), `${name} needs sample ids`);
      return { ...route, name, params, input: inputs[name], isParting: PARTING.includes(name) };
    })
    .sort((one, other) => PARTING.indexOf(one.name) - PARTING.indexOf(other.name));
}

export function call(person, { method, url, params, input }, headers) {
  const path = url.replace(/:(\w+)/g, (_, key) =>
    new URLSearchParams({ '': params[key] }).toString().slice(1),
  );
  if (method !== 'GET') return person.send(method, path, input, headers);
  return person.send(method, input ? `${path}?${new URLSearchParams(input)}` : path, undefined, headers);
}
