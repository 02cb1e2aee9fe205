// FUZZ_RUNS and FUZZ_SEED choose a longer or another run.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { call, everyRoute, setScene } from '../testing/every-route.js';

const numRuns = Number(process.env.FUZZ_RUNS ?? 4000);
const seed = Number(process.env.FUZZ_SEED ?? 20270301);

const AWKWARD = [
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '💥',
    "'; drop table jobs; --",
    '%',
    '_',
    '\\',
    '{{x}}',
    '$t(status.on_site)',
  ],
  ...[
    '<script>',
    '=1+1',
    '__proto__',
    'constructor',
    'null',
    'NaN',
    '1e999',
    '-0',
    '0x10',
    'x'.repeat(3000),
    '9'.repeat(30),
  ],
  ...[
    '0000-01-01',
    '2000-01-01',
    '2199-12-31',
    '9999-12-31',
    '2027-02-30',
    '0000-01-01T00:00:00+23:59',
    '9999-12-31T23:59:59-23:59',
  ],
  ...[
    '24:00',
    'Mars/Olympus',
    0,
    -1,
    0.5,
    1e-9,
    2 ** 31,
    2 ** 53,
    1e308,
    10_000_000,
    true,
    null,
    undefined,
    [],
    [[]],
    [null],
    {},
  ],
];
const anyValue = fc.oneof(
  { arbitrary: fc.constantFrom(...AWKWARD), weight: 5 },
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 }),
);

function withOneChange(value, [choice, ...choices], replacement) {
  const keys = value && typeof value === 'object' ? Object.keys(value) : [];
  if (keys.length === 0 || choice === undefined) return replacement;
  const key = keys[choice % keys.length];
  const changed = withOneChange(value[key], choices, replacement);
  return Array.isArray(value) ? value.with(Number(key), changed) : { ...value, [key]: changed };
}

function assertAnswered({ status, body }, what) {
  assert.ok(status < 500, `${what} gave ${status}`);
  if (status < 400) return;
  assert.match(body.code, /^[a-z_]+$/, what);
  assert.doesNotMatch(body.message, /^refusal\.|^$|undefined|\{\{(?!x\}\})/, what);
}

test(`${numRuns} spoiled requests, over every route, each get an answer or a sentence`, async (t) => {
  const scene = await setScene(t);
  const routes = everyRoute(scene).filter(({ input, params }) => input || Object.keys(params).length > 0);
  const { owner, customer, driver, business } = scene;
  const people = fc.constantFrom(0, 0, 0, 1, 2).map((index) => [owner, customer, driver][index]);
  const choices = fc.array(fc.nat(1000), { minLength: 1, maxLength: 3 });
  const property = fc.asyncProperty(
    fc.nat(routes.length - 1),
    people,
    choices,
    anyValue,
    fc.nat(9),
    async (index, person, path, value, part) => {
      const route = routes[index];
      const spoils =
        !route.input || (part === 0 && Object.keys(route.params).length > 0) ? 'params' : 'input';
      const inAddress = route.method === 'GET' || spoils === 'params';
      const replacement = inAddress && typeof value !== 'string' ? JSON.stringify(value) : value;
      const spoiled = { ...route, [spoils]: withOneChange(route[spoils], path, replacement) };
      const headers = { 'x-business-id': business.id, 'accept-language': part % 2 ? 'es' : 'en' };
      assertAnswered(
        await call(person, spoiled, headers),
        `${route.name} ${JSON.stringify(spoiled[spoils])}`.slice(0, 600),
      );
    },
  );
  await fc.assert(property, { seed, numRuns, endOnFailure: true, unbiased: true });
  for (const route of everyRoute(scene).filter(({ method }) => method === 'GET')) {
    assertAnswered(await call(owner, route, { 'x-business-id': business.id }), `Afterwards, ${route.name}`);
  }
});

test('unreadable bodies, addresses and headers are refused with a sentence', async (t) => {
  const scene = await setScene(t);
  const { owner } = scene;
  const json = { 'content-type': 'application/json' };
  const bodies = [
    ...[
      '',
      '{',
      'null',
      '[]',
      '"text"',
      '{"__proto__":{"role":"owner"}}',
      '['.repeat(50_000) + ']'.repeat(50_000),
    ].map((body) => [body, json]),
    ['a=1', { 'content-type': 'application/x-www-form-urlencoded' }],
    ['--x', { 'content-type': 'multipart/form-data' }],
    ['text', { 'content-type': 'text/plain' }],
  ];
  for (const route of everyRoute(scene).filter(({ method, isParting }) => /^P/.test(method) && !isParting)) {
    for (const [input, headers] of bodies) {
      assertAnswered(
        await call(owner, { ...route, input }, { ...headers, 'idempotency-key': String(Math.random()) }),
        `${route.name} ${input.slice(0, 40)}`,
      );
    }
  }
  for (const url of [
    '/jobs/%',
    '/jobs/%00',
    `/jobs/${'x'.repeat(500)}`,
    '/jobs?q=a&q=b',
    '/jobs?q=%ff',
    '/app/%00.js',
    '/app/..%2fpackage.json',
  ]) {
    const reply = await owner.send('GET', url);
    assertAnswered(reply, url);
    assert.doesNotMatch(JSON.stringify(reply.body), /dependencies/);
  }
  for (const name of ['authorization', 'x-business-id', 'accept-language', 'idempotency-key']) {
    for (const value of ['', '*', '__proto__', 'é', 'x'.repeat(5000)]) {
      assertAnswered(
        await owner.send('PATCH', '/rules', { terms: 'Terms' }, { [name]: value }),
        `${name}: ${value.slice(0, 9)}`,
      );
    }
  }
});
