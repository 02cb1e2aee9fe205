import { randomInt } from 'node:crypto';
import { instantAfter, MINUTE_MS } from '#domain/dates.js';
import { Refusal } from '#domain/refusal.js';
import { hashToken } from '../platform/access.js';
import { attemptLimit } from '../platform/attempts.js';
import { deliverCode, methodOf, signInMethods } from './senders.js';

const CODE_MINUTES = 10;
const MAX_TRIES = 5;
const codesForContact = attemptLimit({ code: 'too_many_codes', max: 5, minutes: 15 });
const codesFromAddress = attemptLimit({ code: 'too_many_codes_here', max: 60, minutes: 15 });

const hashCode = (contact, code) => hashToken(`${contact} ${code}`);

/** Sends a new code, which replaces any earlier one for this contact. */
export async function sendCode(app, { contact, ip, t }) {
  const method = methodOf(contact);
  if (!signInMethods(app).includes(method)) throw new Refusal(`no_${method}_sign_in`, { field: 'contact' });
  const now = app.clock();
  await codesFromAddress.take(app.db, ip, now);
  await codesForContact.take(app.db, contact, now);

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const expiresAt = instantAfter(now, CODE_MINUTES * MINUTE_MS);
  const fresh = { codeHash: hashCode(contact, code), tries: 0, expiresAt };
  await app.db
    .insertInto('signInCodes')
    .values({ contact, ...fresh })
    .onConflict((existing) => existing.column('contact').doUpdateSet(fresh))
    .execute();
  await deliverCode(app, t, { contact, code, minutes: CODE_MINUTES });
}

/** Uses up a contact's code, or refuses. Call it outside a transaction, so that a wrong try stays counted. */
export async function redeemCode({ db, clock }, { contact, code }) {
  const refusal = (cause, status = 400) =>
    new Refusal(cause, { status, field: 'code', params: { max: MAX_TRIES, minutes: CODE_MINUTES } });

  // Counting before comparing keeps guesses made at the same moment within the limit.
  const sent = await db
    .updateTable('signInCodes')
    .set((row) => ({ tries: row('tries', '+', 1) }))
    .where('contact', '=', contact)
    .where('expiresAt', '>', clock())
    .returningAll()
    .executeTakeFirst();
  if (!sent) throw refusal('code_expired');
  if (sent.tries > MAX_TRIES) throw refusal('code_tries_spent', 429);
  if (sent.codeHash !== hashCode(contact, code)) throw refusal('code_wrong');

  const { numDeletedRows } = await db
    .deleteFrom('signInCodes')
    .where('contact', '=', contact)
    .where('codeHash', '=', sent.codeHash)
    .executeTakeFirst();
  if (!numDeletedRows) throw refusal('code_expired');
}

export async function forgetContact(db, contact) {
  await db.deleteFrom('signInCodes').where('contact', '=', contact).execute();
  await codesForContact.forget(db, contact);
}
