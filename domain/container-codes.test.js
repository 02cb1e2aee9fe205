import assert from 'node:assert/strict';
import { test } from 'node:test';
import { suggestCodes } from './container-codes.js';

const size = { id: 'twenty', label: '20 yd' };
const owned = (sizeId, ...codes) => codes.map((code) => ({ sizeId, code }));

test("suggested codes carry on from the size's own, and skip any that are taken", () => {
  assert.deepEqual(suggestCodes(size, [], 2), ['20-01', '20-02']);
  assert.deepEqual(suggestCodes({ id: 'mini', label: 'Mini' }, [], 1), ['C-01']);
  assert.deepEqual(suggestCodes(size, owned('twenty', 'Big Red'), 1), ['20-01']);
  assert.deepEqual(suggestCodes(size, owned('twenty', 'B099', 'B007'), 2), ['B100', 'B101']);
  assert.deepEqual(suggestCodes(size, [...owned('twenty', 'A 9'), ...owned('ten', 'a10')], 1), ['A 11']);
});
