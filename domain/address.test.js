import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addressKey, zipOf } from './address.js';

const EXAMPLES = {
  '12345 Main St, Austin TX 78701': '78701',
  '9 Oak Ave, Midland, TX 79703-2104': '79703',
  '9 Oak Ave, Midland, TX 797032104': '79703',
  '4 elm st boston ma 02125': '02125',
  '1 Main St, Austin TX 78701, USA': '78701',
  '1 Main St, Austin TX 78701 apt 10204': '78701',
  '1 Main St, Austin TX78701': '78701',
  '1 Main St, Austin TX-78701': '78701',
  '1 Main St\nAustin, TX ７８７０１': '78701',
  'The lot behind the church, 78701': '78701',
  '100 County Road 12345, Austin TX 78701': '78701',
  '1 Mill Road 78701': '78701',
  '1 Main St, Austin TX 78701, call 512-555-0100': '78701',
  '12345 Main St, Austin TX': null,
  '12345 5th St, Austin TX': null,
  'Acme Roofing, 12345 N Main St, Austin': null,
  '100 County Road 12345, Austin TX': null,
  'PO Box 12345': null,
  '1 Main St #10204': null,
  '4 elm st boston ma 2125': null,
  '1 Main St, Austin TX 787011': null,
};

for (const [address, zip] of Object.entries(EXAMPLES)) {
  test(`the ZIP of ${JSON.stringify(address)} is ${zip}`, () => assert.equal(zipOf(address), zip));
}

test('a house number is never taken for the ZIP', () => {
  const fiveDigits = fc.stringMatching(/^\d{5}$/);
  const street = fc.constantFrom('Main St', 'N Lamar', 'Calle Peña', '5th Ave', 'Highway 71', 'W. 38th');
  const property = fc.property(
    fiveDigits,
    street,
    fiveDigits,
    fc.constantFrom(' ', ', '),
    (house, name, zip, gap) => {
      assert.equal(zipOf(`${house} ${name}${gap}Austin${gap}TX`), null);
      assert.equal(zipOf(`${house} ${name}${gap}Austin${gap}TX${gap}${zip}`), zip);
    },
  );
  fc.assert(property, { seed: 1 });
});

test('spellings of one address share a key, and its neighbour has another', () => {
  const key = addressKey('9 North Oak Avenue, Midland, TX 79703-2104');
  assert.equal(addressKey(' 9 n. oak ave midland tx 79703'), key);
  assert.notEqual(addressKey('19 N Oak Ave, Midland, TX 79703'), key);
});
