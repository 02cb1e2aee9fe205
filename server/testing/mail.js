import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { loadAdapters } from '../platform/adapters.js';

/**
 * Starts a mail server on loopback and points a running server at it. `received` holds what came, parsed.
 * Sign people in first, since their codes would go there too.
 * While `refuseWith` is an SMTP code, it turns every recipient away with that.
 */
export async function connectMail(context, { app }) {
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
      simpleParser(stream, { skipImageLinks: true }).then(
        (parsed) => done(void mail.received.push(parsed)),
        done,
      ),
  });
  // A sender that is killed resets its connection.
  server.on('error', () => {});
  await once(server.listen(0, '127.0.0.1'), 'listening');
  context.after(() => new Promise((closed) => server.close(closed)));
  const smtpUrl = `smtp://127.0.0.1:${server.server.address().port}`;
  mail.url = smtpUrl;
  app.adapters.mailer = (await loadAdapters({ smtpUrl, mailFrom: 'office@example.com' })).mailer;
  return mail;
}
