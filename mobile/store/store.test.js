import { createServer } from 'node:http';
import { config } from '../config';
import { jobsApi, receiveJob } from './endpoints/jobs';
import { openStore } from '.';
import { sendRequest } from './request';
import { businessEntered, signedIn } from './slices/session';

const REFUND = { url: '/jobs/j1/refund', method: 'POST', body: { amountCents: 500 } };
const membership = (id) => ({ role: 'owner', business: { id } });

let server;
let opened;
let seen;
/** What the server does with each request in turn: a `[status, body]`, or "drop" to lose the reply. */
let script;

const dispatch = (action) => opened.store.dispatch(action);
const keys = () => seen.map((headers) => headers['idempotency-key']);
const cachedJob = () => jobsApi.endpoints.getJob.select('j1')(opened.store.getState()).data;

beforeEach(async () => {
  seen = [];
  server = createServer((request, response) => {
    if (request.url === '/health') return response.end();
    seen.push(request.headers);
    const step = script.shift() ?? [200, {}];
    if (step === 'drop') return request.socket.destroy();
    response.writeHead(step[0], { 'content-type': 'application/json' }).end(JSON.stringify(step[1]));
  });
  await new Promise((listening) => server.listen(0, '127.0.0.1', listening));
  config.serverUrl = `http://127.0.0.1:${server.address().port}`;
  opened = await openStore();
  dispatch(signedIn({ token: 'token', user: { id: 'u1' }, memberships: [membership('b1')] }));
});

afterEach(() => {
  opened.close();
  server.closeAllConnections();
  server.close();
});

test.each([['drop'], [[503, null]]])(
  'a write that got %j keeps its key until it is answered',
  async (failure) => {
    script = [failure];
    for (let attempt = 0; attempt < 3; attempt += 1) await dispatch(sendRequest(REFUND));

    const [lost, retried, deliberate] = keys();
    expect(retried).toBe(lost);
    expect(deliberate).not.toBe(lost);
  },
);

test('a double tap sends one key, and a changed request another', async () => {
  script = ['drop', 'drop'];
  await Promise.all([dispatch(sendRequest(REFUND)), dispatch(sendRequest(REFUND))]);
  await dispatch(sendRequest({ ...REFUND, body: { amountCents: 600 } }));

  expect(keys()[1]).toBe(keys()[0]);
  expect(keys()[2]).not.toBe(keys()[0]);
});

test('a lost reply reads as offline until a request gets through', async () => {
  script = ['drop'];
  const { error } = await dispatch(sendRequest('/me'));
  expect(error).toEqual({ status: 0, code: 'offline', message: "You're offline" });
  expect(opened.store.getState().connectivity.online).toBe(false);

  await dispatch(sendRequest('/me'));
  expect(opened.store.getState().connectivity.online).toBe(true);
  expect(seen[1]).toMatchObject({
    authorization: 'Bearer token',
    'x-business-id': 'b1',
    'accept-language': 'en',
  });
});

test('a 401 signs out only the token that it refused', async () => {
  script = [1, 2].map(() => [401, { code: 'signed_out', message: 'Sign in again.' }]);
  await dispatch(sendRequest({ url: '/me', token: 'an older token' }));
  expect(opened.store.getState().session.token).toBe('token');

  await dispatch(sendRequest('/me'));
  expect(opened.store.getState().session).toMatchObject({ token: null, user: null, expired: true });
});

test('an older version of a job never replaces a newer one', async () => {
  script = [[200, { id: 'j1', version: 4 }]];
  dispatch(receiveJob({ id: 'j1', version: 5 }));
  dispatch(receiveJob({ id: 'j1', version: 3 }));
  await dispatch(jobsApi.endpoints.getJob.initiate('j1', { forceRefetch: true }));

  expect(seen).toHaveLength(1);
  expect(cachedJob().version).toBe(5);
});

test('a refused move brings the job as it stands', async () => {
  const job = { id: 'j1', version: 7, status: 'cancelled' };
  script = [[409, { code: 'move_not_allowed', message: 'It was cancelled.', details: { job } }]];
  await dispatch(jobsApi.endpoints.jobAction.initiate({ id: 'j1', action: 'status', body: {} }));
  expect(cachedJob()).toEqual(job);
});

test('switching business forgets what was loaded', () => {
  dispatch(receiveJob({ id: 'j1', version: 1 }));
  dispatch(businessEntered(membership('b2')));
  expect(cachedJob()).toBeUndefined();
});
