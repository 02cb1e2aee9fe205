import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hashToken } from '../platform/access.js';
import { startServer } from '../testing/harness.js';

const contact = 'pat@example.com';

async function askForCode(context) {
  const server = await startServer(context);
  const reply = await server.anonymous.post('/auth/code', { contact });
  const code = server.lastCode();
  const verify = (typed) => server.anonymous.send('POST', '/auth/verify', { contact, code: typed });
  return { server, reply, code, wrong: code === '000000' ? '000001' : '000000', verify };
}

const atOnce = (count, call) => Promise.all(Array.from({ length: count }, (_each, index) => call(index)));
const withStatus = (replies, wanted) => replies.filter(({ status }) => status === wanted);

test('a printed code signs in, and neither it nor the token is replied early or stored', async (context) => {
  const { server, reply, code, verify } = await askForCode(context);
  assert.deepEqual(server.printed, [`Sign-in code for ${contact}: ${code}`]);
  assert.deepEqual(reply, { ok: true });
  const stored = (table) => server.app.db.selectFrom(table).selectAll().execute();
  assert.ok(!JSON.stringify(await stored('signInCodes')).includes(code));

  const { token, user } = (await verify(`${code.slice(0, 3)} ${code.slice(3)}`)).body;
  assert.deepEqual([user.email, user.phone, user.name], [contact, null, '']);
  assert.ok(!JSON.stringify(await stored('sessions')).includes(token));
  const me = await server.anonymous.with({ authorization: `Bearer ${token}` }).get('/me');
  assert.deepEqual(me, { user, memberships: [] });
});

test('every way of typing a contact is one person, who keeps their name', async (context) => {
  const server = await startServer(context);
  for (const spellings of [
    ['(515) 555-0142', '515.555.0142', '+15155550142'],
    [' Pat@Example.com', 'pat@example.com'],
  ]) {
    const first = await server.signIn(spellings[0], 'Pat First');
    for (const typed of spellings) assert.deepEqual((await server.signIn(typed, 'Other')).user, first.user);
  }
  const refusal = await server.anonymous.refused('POST', '/auth/code', { contact: '555-0142' });
  assert.deepEqual([refusal.code, refusal.field], ['phone_invalid', 'contact']);
});

test('a code works once, also when sent twice at the same moment', async (context) => {
  const { code, verify } = await askForCode(context);
  assert.equal(withStatus(await atOnce(4, () => verify(code)), 200).length, 1);
  assert.equal((await verify(code)).body.code, 'code_expired');
});

test('a code lasts ten minutes, and only for its own contact', async (context) => {
  const { server, code, wrong, verify } = await askForCode(context);
  await server.anonymous.refused('POST', '/auth/verify', { contact: 'sam@example.com', code });
  await server.advance({ minutes: 9 });
  assert.equal((await verify(wrong)).body.code, 'code_wrong');
  await server.advance({ minutes: 1 });
  assert.equal((await verify(code)).body.code, 'code_expired');
});

test('the fifth try can be right', async (context) => {
  const { code, wrong, verify } = await askForCode(context);
  await atOnce(4, () => verify(wrong));
  assert.equal((await verify(code)).status, 200);
});

test('only five of many tries at once are compared, and then a new code is needed', async (context) => {
  const { server, code, wrong, verify } = await askForCode(context);
  const replies = await atOnce(12, () => verify(wrong));
  assert.equal(replies.filter(({ body }) => body.code === 'code_wrong').length, 5);
  assert.match((await verify(code)).body.message, /limit of 5 tries/);
  await server.signIn(contact);
});

test('a contact gets five codes in 15 minutes', async (context) => {
  const server = await startServer(context);
  const replies = await atOnce(8, () => server.anonymous.send('POST', '/auth/code', { contact }));
  assert.equal(server.printed.length, 5);
  assert.match(withStatus(replies, 429)[0].body.message, /5 codes in 15 minutes/);
  await server.advance({ minutes: 15 });
  await server.signIn(contact);
});

test('a network address gets sixty codes in 15 minutes, counted behind a proxy', async (context) => {
  const server = await startServer(context, { env: { TRUST_PROXY: 'loopback' } });
  const ask = (address, index) =>
    server.anonymous.send(
      'POST',
      '/auth/code',
      { contact: `p${index}@example.com` },
      { 'x-forwarded-for': address },
    );
  assert.equal(withStatus(await atOnce(63, (index) => ask('192.0.2.1', index)), 200).length, 60);
  assert.equal((await ask('192.0.2.1', 99)).body.code, 'too_many_codes_here');
  assert.equal((await ask('192.0.2.2', 99)).status, 200);
});

test('signing out ends that token alone, tells the sockets and stops pushes', async (context) => {
  const server = await startServer(context);
  const [phone, tablet] = [await server.signIn(contact), await server.signIn(contact)];
  await phone.patch('/me', { pushToken: 'made-up' });
  const told = new Promise((resolve) => server.app.bus.once('session.ended', resolve));
  await phone.post('/auth/sign-out');
  assert.equal((await told).tokenHash, hashToken(phone.token));
  assert.equal((await phone.refused('GET', '/me')).status, 401);
  await tablet.get('/me');
  assert.deepEqual(await server.app.db.selectFrom('users').select('pushToken').execute(), [
    { pushToken: null },
  ]);
});

test('a token ends after 90 days unused', async (context) => {
  const server = await startServer(context);
  const person = await server.signIn(contact);
  for (const days of [89, 89]) {
    await server.advance({ days });
    await person.get('/me');
  }
  await server.advance({ days: 91 });
  assert.equal((await person.refused('GET', '/me')).status, 401);
});
