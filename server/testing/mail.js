import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/**
 * A mail server on loopback. `env` points ours at it, and `received` holds what came, parsed.
 * While `refuseWith` is an SMTP code, it turns every recipient away with that.
 */
export async function startMailServer(context) {
  const mail = { received: [], refuseWith: null, refusals: 0 };
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo(_address, _session, done) {
      if (!mail.refuseWith) return done();
      mail.refusals += 1;
      return done(Object.assign(new Error('Not now'), { responseCode: mail.refuseWith }));
    },
    onData: (stream, _session, done) =>
      simpleParser(stream, { skipImageLinks: true }).then((parsed) => done(void mail.received.push(parsed)), done),
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  context.after(() => new Promise((closed) => server.close(closed)));
  mail.env = { SMTP_URL: `smtp://127.0.0.1:${server.server.address().port}`, MAIL_FROM: 'office@example.com' };
  return mail;
}
