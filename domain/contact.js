import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { Refusal } from './refusal.js';

/** A phone number as people type it, in E.164. Without a country code it is a US number. */
export function parsePhone(typed) {
  const phone = parsePhoneNumberFromString(typed.normalize('NFKC'), 'US');
  if (!phone?.isValid()) throw new Refusal('phone_invalid');
  return phone.number;
}

export function parseEmail(typed) {
  const email = typed.trim().toLowerCase();
  const wellFormed =
    email.length <= 254 && /^[\w.!#$%&'*+/=?^`{|}~-]+@([a-z\d-]+\.)+[a-z\d-]{2,}$/.test(email);
  if (!wellFormed) throw new Refusal('email_invalid');
  return email;
}

export function parseContact(typed) {
  if (typed.includes('@')) return { kind: 'email', value: parseEmail(typed) };
  if (!/\d{3}/.test(typed.normalize('NFKC'))) throw new Refusal('contact_invalid');
  return { kind: 'phone', value: parsePhone(typed) };
}

export const formatPhone = (phone) => phone.replace(/^\+1(\d{3})(\d{3})(\d{4})$/, '($1) $2-$3');
