import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { SMTPServer } from 'smtp-server';
import { SetupError } from '../settings.js';
import { createStorage, signInWith, startServer } from '../testing/harness.js';

const PUBLIC_URL = 'https://book.example.com';

async function startMailServer(context) {
  const inbox = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) =>
      done(address.startsWith('nobody') ? new Error('No such box') : null),
    async onData(stream, { envelope }, done) {
      inbox.push({
        to: envelope.rcptTo.map(({ address }) => address),
        raw: (await stream.toArray()).join(''),
      });
      done();
    },
  });
  await new Promise((resolve) => smtp.listen(0, '127.0.0.1', resolve));
  context.after(() => new Promise((resolve) => smtp.close(resolve)));
  const env = { SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`, MAIL_FROM: 'office@example.com' };
  return { inbox, env };
}

test('a code goes out over SMTP, and is then not printed', async (context) => {
  const { inbox, env } = await startMailServer(context);
  const server = await startServer(context, { env });
  await signInWith(server.anonymous, () => /Subject: (\d{6})/.exec(inbox[0].raw)[1], 'Pat@Example.com');
  assert.deepEqual(inbox[0].to, ['pat@example.com']);
  assert.match(inbox[0].raw, /From: office@example.com/);
  assert.deepEqual(server.printed, []);
});

test('mail that is turned down is said to have failed', async (context) => {
  const { env } = await startMailServer(context);
  const server = await startServer(context, { env, logger: false });
  const { status, body } = await server.anonymous.send('POST', '/auth/code', {
    contact: 'nobody@example.com',
  });
  assert.deepEqual([status, body.code], [503, 'code_not_sent']);
});

test("SMS_MODULE is handed the text, in the reader's language", async (context) => {
  const folder = await createStorage();
  context.after(folder.remove);
  const SMS_MODULE = path.join(folder.env.DATA_DIR, 'sms.mjs');
  await writeFile(SMS_MODULE, 'export const sent = []; export const send = (sms) => sent.push(sms);');
  const { sent } = await import(pathToFileURL(SMS_MODULE));
  const server = await startServer(context, { env: { SMS_MODULE, PUBLIC_URL } });

  const inSpanish = server.anonymous.with({ 'accept-language': 'es-US' });
  const { user } = await signInWith(inSpanish, () => /\d{6}/.exec(sent[0].text)[0], '512 555 0100');
  assert.equal(sent[0].to, '+15125550100');
  assert.match(sent[0].text, /^Tu código/);
  assert.equal(user.language, 'es');
  const { signInMethods, printedMethods } = await server.anonymous.get('/config');
  assert.deepEqual([signInMethods, printedMethods], [['phone'], []]);
});

test('a public server offers only what it can send, and no test payments', async (context) => {
  const { env } = await startMailServer(context);
  const server = await startServer(context, { env: { ...env, PUBLIC_URL } });
  const { signInMethods, cards, testPayments, publicUrl, demo } = await server.anonymous.get('/config');
  assert.deepEqual(
    [signInMethods, cards, testPayments, publicUrl, demo],
    [['email'], false, false, PUBLIC_URL, null],
  );
  const refusal = await server.anonymous.refused('POST', '/auth/code', { contact: '512-555-0100' });
  assert.equal(refusal.code, 'no_phone_sign_in');
  assert.deepEqual(server.printed, []);
});

test('a public server with no sender does not start', async (context) => {
  const storage = await createStorage();
  context.after(storage.remove);
  await assert.rejects(
    startServer(null, { storage, env: { PUBLIC_URL } }),
    (error) => error instanceof SetupError && /SMTP_URL/.test(error.message),
  );
});
