import { Refusal } from '#domain/refusal.js';
import { SetupError } from '../settings.js';

export const methodOf = (contact) => (contact.includes('@') ? 'email' : 'phone');

/** A public server never prints a code in place of sending it, unless SMS_MODULE says `local` outright. */
export function signInMethods({ settings, adapters }) {
  const offered = {
    email: adapters.mailer || !settings.isPublic,
    phone: adapters.sms || !settings.isPublic || settings.smsModule === 'local',
  };
  return Object.keys(offered).filter((method) => offered[method]);
}

/** The methods whose codes are printed by the server, since nothing can send them. */
export const printedMethods = (app) =>
  signInMethods(app).filter((method) => !app.adapters[method === 'email' ? 'mailer' : 'sms']);

export function requireSignInMethod(app) {
  if (signInMethods(app).length > 0) return;
  throw new SetupError(
    'PUBLIC_URL names a public host, but nothing can send sign-in codes. Set SMTP_URL and MAIL_FROM, or SMS_MODULE.',
  );
}

export async function deliverCode({ adapters, log }, t, { contact, code, minutes }) {
  const { mailer, sms, print } = adapters;
  const method = methodOf(contact);
  const text = t('signIn.text', { code, minutes });
  try {
    if (method === 'email' && mailer) {
      await mailer.sendMail({ to: { address: contact }, subject: t('signIn.subject', { code }), text });
    } else if (method === 'phone' && sms) await sms.send({ to: contact, text });
    else print(`Sign-in code for ${contact}: ${code}`);
  } catch (error) {
    log.error(
      `A sign-in code could not be sent by ${method}: ${String(error.message).replaceAll(code, '…')}`,
    );
    throw new Refusal('code_not_sent', { status: 503 });
  }
}
