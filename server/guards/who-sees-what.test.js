import assert from 'node:assert/strict';
import { test } from 'node:test';
import { call, everyRoute, GATE_CODE, PRIVATE_STREET, setScene } from '../testing/every-route.js';
import { createHauler, GOOD_CARD } from '../testing/hauler.js';
import { openSocket, subscribedSocket } from '../testing/socket.js';
import { readAllTables } from '../testing/tables.js';

const OPEN_TO_ALL = [
  'GET /config',
  'GET /health',
  'GET /join/:joinCode',
  'GET /openapi.json',
  'GET /pay-links/:token',
  'POST /auth/code',
  'POST /auth/verify',
  'POST /pay-links/:token/cards',
  'POST /pay-links/:token/pay',
  'POST /pay-links/:token/pin',
];

const OUTSIDERS = {
  'someone signed out': async ({ server }) => server.anonymous,
  'a stranger': ({ server }) => server.signIn('stranger@example.com'),
  'another customer': ({ join }) => join('customer', 'Nosy Neighbor'),
  'an unassigned driver': ({ join }) => join('driver', 'Other Driver'),
  async 'a removed admin'({ owner, join }) {
    const admin = await join('admin', 'Former Admin');
    await owner.delete(`/drivers/${admin.user.id}`);
    return admin;
  },
  "another business's owner": async ({ server }) => (await createHauler(server)).owner,
};

const secretsOf = ({ job, unpaid, cardToken, photoId, invite }) => [
  ...[GATE_CODE, PRIVATE_STREET, 'Casey', '5550100', 'INV-0001'],
  ...[job.id, unpaid.id, cardToken, photoId, invite.code],
];

function assertTellsNothing(scene, said, what) {
  const text = JSON.stringify(said);
  for (const secret of secretsOf(scene)) assert.ok(!text.includes(secret), `${what} gave away ${secret}`);
}

async function ourRows({ server, business, customer }) {
  const { memberships, idempotency, customers, customerTerms, cards, ...tables } = await readAllTables(
    server.app.db,
  );
  const ours = Object.values(tables)
    .flat()
    .filter((row) => row.includes(business.id));
  const theirs = [memberships, idempotency, customers, customerTerms, cards].flat();
  return [...ours, ...theirs.filter((row) => row.includes(customer.user.id))];
}

for (const [who, arrive] of Object.entries(OUTSIDERS)) {
  test(`${who} learns nothing and changes nothing, by any route`, async (t) => {
    const scene = await setScene(t);
    const outsider = await arrive(scene);
    const before = await ourRows(scene);
    // Anyone with the business code may become a customer, and that outsider has a turn of their own.
    const routes = everyRoute(scene).filter(
      ({ access, name }) => access !== 'public' && name !== 'POST /join',
    );
    for (const route of routes) {
      for (const headers of route.isParting ? [{}] : [{}, { 'x-business-id': scene.business.id }]) {
        const { status, body } = await call(outsider, route, headers);
        assertTellsNothing(scene, body, route.name);
        assert.ok(status < 500, `${route.name} gave ${status}`);
        if (!outsider.token) assert.equal(status, 401, route.name);
        else if (Object.keys(route.params).length > 0) assert.equal(status, 404, route.name);
      }
    }
    assert.deepEqual(await ourRows(scene), before);
  });
}

test('those same requests do reach their routes for the owner, and only the listed routes are public', async (t) => {
  const scene = await setScene(t);
  const routes = everyRoute(scene);
  assert.deepEqual(
    routes
      .filter(({ access }) => access === 'public')
      .map(({ name }) => name)
      .sort(),
    OPEN_TO_ALL,
  );
  for (const route of routes) {
    const { status, body } = await call(scene.owner, route, { 'x-business-id': scene.business.id });
    const needsMore = /^code_|^photo_/.test(body?.code);
    assert.ok(
      needsMore || ![400, 401, 403, 404, 500].includes(status),
      `${route.name}: ${JSON.stringify(body)}`,
    );
  }
});

test("no outsider's socket hears of a job, whatever is done to it", async (t) => {
  const scene = await setScene(t);
  const { server, business, owner, job, takeTo } = scene;
  const sockets = [];
  for (const [who, arrive] of Object.entries(OUTSIDERS)) {
    const client = await openSocket(server, (await arrive(scene)).token);
    client.send({ type: 'subscribe', businessId: business.id });
    await client.next('subscribed').catch(() => client.closed);
    sockets.push([who, client]);
  }
  const ours = await subscribedSocket(server, owner, business.id);
  for (const route of everyRoute(scene).filter(({ url }) => url.startsWith('/jobs/')))
    await call(owner, route);
  await takeTo(job, 'completed');
  await ours.next('job.updated', ({ status }) => status === 'completed');

  // Messages keep their order, so whatever was sent has arrived by the time a socket has closed.
  for (const [who, client] of sockets) {
    client.socket.close();
    await client.closed;
    assertTellsNothing(scene, client.heard, `The socket of ${who}`);
  }
});

test('the log holds no token, card or gate code, and the database no token or card', async (t) => {
  const lines = [];
  const logger = { level: 'trace', stream: { write: (line) => lines.push(line) } };
  const scene = await setScene(t, { server: { logger } });
  const { server, owner, customer, business, payToken } = scene;
  await subscribedSocket(server, customer, business.id);
  const routes = everyRoute(scene).filter(({ isParting }) => !isParting);
  for (const route of routes) await call(owner, route, { 'idempotency-key': route.name });
  await server.anonymous.send('GET', `/app/pay/${payToken}`);
  const stored = JSON.stringify(await readAllTables(server.app.db));

  // With a table gone, every route that reads a job fails, and logs why.
  await server.app.db.schema.alterTable('jobEvents').renameTo('lost').execute();
  for (const route of routes) await call(owner, route);
  const log = [...lines, ...server.printed.filter((line) => !line.startsWith('Sign-in code'))].join('');
  assert.match(log, /jobEvents/);
  const digits = GOOD_CARD.number.replaceAll(' ', '');
  for (const secret of [owner.token, customer.token, payToken, digits, GOOD_CARD.number, 'cvc']) {
    assert.ok(!log.includes(secret) && !stored.includes(secret), `${secret} was kept`);
  }
  assert.ok(!log.includes(GATE_CODE));
});
