import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseContact } from './contact.js';

test('one person is one contact, however it is typed', () => {
  for (const typed of [
    '(515) 555-0142',
    '515.555.0142',
    '+15155550142',
    '1 515 555 0142',
    '\u202a515‑555‑0142\u202c',
  ]) {
    assert.deepEqual(parseContact(typed), { kind: 'phone', value: '+15155550142' });
  }
  for (const typed of [' Pat@Example.com', 'pat@example.com\n']) {
    assert.deepEqual(parseContact(typed), { kind: 'email', value: 'pat@example.com' });
  }
});

test('a contact that cannot be reached is refused with what is wrong', () => {
  const reasons = {
    '555-0142': 'phone_invalid',
    'pat@example': 'email_invalid',
    'a@example.com,b@example.com': 'email_invalid',
    pat: 'contact_invalid',
  };
  for (const [typed, code] of Object.entries(reasons)) assert.throws(() => parseContact(typed), { code });
});
