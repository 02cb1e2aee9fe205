// What owners, drivers, customers, the card processor and the clock might do next.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { dayIn } from '#domain/business-time.js';
import { addDays } from '#domain/dates.js';
import { shortfalls } from './audit.js';
import { openForBusiness } from './business-day.js';
import { DECLINED_CARD, GOOD_CARD, TWENTY_YARD, uploadPhoto } from './hauler.js';

const isOpen = (job) => job.state === 'open';
const isOnSite = (job) => job.status === 'on_site';
const NEXT = {
  requested: 'accepted',
  scheduled: 'en_route_drop',
  en_route_drop: 'on_site',
  on_site: 'en_route_pick',
  en_route_pick: 'completed',
};

async function nextStep(world, job, { a, b, flip }) {
  if (job.status === 'accepted') return [world.owner, 'assign', { driverId: world.driver.user.id }];
  const status = NEXT[job.status];
  if (status === 'accepted') return [world.owner, 'status', { status, unpaid: flip }];
  const person = job.driverId === world.driver.user.id ? world.driver : world.owner;
  const photoId = status === 'on_site' ? await uploadPhoto(person) : undefined;
  const containerId = b % 5 === 0 ? world.fleet[a % world.fleet.length].id : undefined;
  return [person, 'status', { status, photoId, containerId, pounds: flip ? 4000 + (a % 9000) : undefined }];
}

/** Each kind: how often, which jobs it suits, and the `[person, action, body]` to send. */
const JOB_STEPS = {
  advance: [40, isOpen, nextStep],
  cancel: [
    3,
    isOpen,
    (world, job, { flip }) => [flip ? world.customer : world.owner, 'status', { status: 'cancelled' }],
  ],
  decline: [1, isOpen, (world) => [world.owner, 'status', { status: 'declined', reason: 'No' }]],
  reschedule: [
    4,
    isOpen,
    (world, job, { a, b, flip }) => {
      const dropDate = flip ? job.dropDate : world.inDays(a % 6);
      return [
        world.owner,
        'reschedule',
        { dropDate, pickupDate: addDays(dropDate, b % 12), waiveRules: true },
      ];
    },
  ],
  extend: [
    3,
    isOpen,
    (world, job, { a }) => [world.customer, 'extend', { pickupDate: addDays(job.pickupDate, 1 + (a % 5)) }],
  ],
  swap: [
    5,
    isOnSite,
    (world, job, { a, b, flip }) => {
      const dates = { date: world.inDays(a % 4), pickupDate: world.inDays((a % 4) + (b % 9)) };
      return [flip ? world.customer : world.owner, 'swap', { ...dates, sizeId: world.sizeIds[b % 2] }];
    },
  ],
  ask: [
    1,
    isOnSite,
    (world, job, { a }) => [world.customer, 'pickup-request', { date: world.inDays(a % 3) }],
  ],
  weigh: [
    5,
    (job) => job.status === 'completed',
    (world, job, { a, flip }) => [world.owner, 'weight', { pounds: a % 28_000, confirmed: flip }],
  ],
  waive: [1, (job) => job.deliveredDate, (world) => [world.owner, 'waive-late-days', {}]],
  refund: [
    4,
    (job) => job.paidCents > 0,
    (world, job, { a, b }) => {
      const amountCents = [job.paidCents, job.paidCents + 1][b % 8] ?? 1 + (a % job.paidCents);
      return [world.owner, 'refund', { amountCents, reason: 'Goodwill' }];
    },
  ],
  discount: [
    2,
    (job) => isOpen(job) || job.balanceCents > 0,
    (world, job, { a }) => [world.owner, 'discount', { cents: 1 + (a % 30_000), reason: 'Friend' }],
  ],
  fee: [
    3,
    (job) => job.containerId,
    (world, job, { a }) => [world.owner, 'fees', { label: 'Tire', cents: 1 + (a % 9000) }],
  ],
  pay: [
    5,
    (job) => job.balanceCents > 0 || job.payBy,
    (world, job, { a, b, flip }) => {
      const cash = { method: 'cash', amountCents: b % 2 ? job.balanceCents || 1 : 1 + (a % 20_000) };
      return flip ? [world.customer, 'pay', { cardToken: world.cardFor(b) }] : [world.owner, 'pay', cash];
    },
  ],
  mistake: [
    4,
    (job, { payments }) => payments.some((one) => one.jobId === job.id && one.method === 'cash'),
    async (world, job, { a, b }) => {
      const { payments } = await world.reload(job);
      const choices = b % 5 ? payments.filter(({ method }) => method === 'cash') : payments;
      return [world.owner, `payments/${choices[a % choices.length].id}/void`, {}];
    },
  ],
  problem: [
    1,
    (job) => isOpen(job) && job.driverId,
    (world) => [world.driver, 'problem', { reason: 'blocked' }],
  ],
  unassign: [1, isOpen, (world) => [world.owner, 'assign', { driverId: null }]],
  name: [
    2,
    isOpen,
    (world, job, { a }) => [world.owner, 'assign', { containerId: world.fleet[a % world.fleet.length].id }],
  ],
  strand: [
    1,
    (job) => job.state === 'cancelled' && job.driverId,
    async (world) => [
      world.driver,
      'status',
      { status: 'on_site', photoId: await uploadPhoto(world.driver) },
    ],
  ],
  recover: [
    2,
    (job) => job.stranded,
    async (world, job) => {
      const { id } = (await world.reload(job)).alerts.find(({ kind }) => kind === 'stranded');
      return [world.owner, `alerts/${id}/resolve`, {}];
    },
  ],
};

const WEIGHTS = {
  book: 14,
  wait: 6,
  fault: 6,
  ...Object.fromEntries(Object.entries(JOB_STEPS).map(([kind, [weight]]) => [kind, weight])),
};

export const stepArbitrary = fc.record({
  kind: fc.oneof(
    ...Object.entries(WEIGHTS).map(([kind, weight]) => ({ arbitrary: fc.constant(kind), weight })),
  ),
  pick: fc.nat(),
  a: fc.nat(),
  b: fc.nat(),
  flip: fc.boolean(),
  sending: fc.constantFrom('once', 'once', 'once', 'once', 'retried', 'twice at once'),
});

function bookingRequest(world, { a, b, pick, flip }) {
  const dates = {
    dropDate: world.inDays(a % 5),
    pickupDate: world.inDays((a % 5) + (b % 11)),
    sizeId: world.sizeIds[pick % 2],
  };
  const byPhone = flip && a % 2 === 0;
  const payer = byPhone ? { customer: { id: world.customer.user.id } } : { cardToken: world.cardFor(pick) };
  return [byPhone ? world.owner : world.customer, '/jobs', world.bookingBody({ ...dates, ...payer })];
}

async function jobRequest(world, step, books) {
  const [, suits, requestFor] = JOB_STEPS[step.kind];
  const suited = books.jobs
    .filter((job) => suits(job, books))
    .sort((one, other) => one.number - other.number);
  const job = suited[step.pick % suited.length];
  if (!job) return null;
  const [person, action, body] = await requestFor(world, job, step);
  return [person, `/jobs/${job.id}/${action}`, body];
}

async function send([person, url, body], sending) {
  const post = (key) => person.send('POST', url, body, { 'idempotency-key': key });
  const key = randomUUID();
  const replies = await Promise.all(
    sending === 'twice at once' ? [post(key), post(randomUUID())] : [post(key)],
  );
  for (const reply of replies) assert.ok(reply.status < 500, `${url} gave ${reply.status}`);
  if (sending === 'retried' && replies[0].status === 200)
    assert.deepEqual((await post(key)).body, replies[0].body);
  if (replies.some((reply) => reply.body.details?.kept)) return 'kept';
  return replies.some(({ status }) => status === 200) ? 'done' : 'refused';
}

export async function openWorld() {
  const hauler = await openForBusiness(null, {
    containers: 4,
    rules: { minLeadHours: 0 },
    size: { includedDays: 3, extraDayCents: 1333 },
  });
  const { server, owner, customer, provider, business, size, fleet } = hauler;
  const small = await owner.post('/sizes', { ...TWENTY_YARD, label: '10 yd', basePriceCents: 29_995 });
  for (const code of ['S-1', 'S-2']) fleet.push(await owner.post('/containers', { sizeId: small.id, code }));
  const [good, declined] = [
    await customer.post('/cards', GOOD_CARD),
    await customer.post('/cards', DECLINED_CARD),
  ];
  const today = () => dayIn(business.timezone, server.app.clock());

  const world = {
    ...hauler,
    today,
    sizeIds: [size.id, small.id],
    inDays: (count) => addDays(today(), count),
    cardFor: (number) => (number % 7 === 0 ? declined : good).cardToken,
    async play(step, books) {
      const { kind, a, b, flip, sending } = step;
      if (kind === 'wait') return server.advance(flip ? { hours: a % 90 } : { minutes: a % 45 });
      if (kind === 'fault') {
        return void provider.faults[['authorize', 'capture', 'refund'][a % 3]].push(
          ['decline', 'error', 'lose_reply'][b % 3],
        );
      }
      const request = kind === 'book' ? bookingRequest(world, step) : await jobRequest(world, step, books);
      return request && send(request, sending);
    },
    async expectAlertIfShort(books) {
      const isWaiting = (job) => ['requested', 'accepted', 'scheduled'].includes(job.status);
      const short = shortfalls(books, today());
      const threatened = books.jobs.some(
        (job) => isWaiting(job) && job.dropDate <= today() && short.has(`${job.sizeId} ${today()}`),
      );
      if (threatened) assert.match(JSON.stringify((await owner.get('/home')).alerts), /at_risk/);
    },
    async letProviderRecover() {
      for (const queue of Object.values(provider.faults)) queue.length = 0;
      await server.advance({ minutes: 31 });
    },
  };
  return world;
}
