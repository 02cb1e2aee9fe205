import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { i18n, strings } from '.';
import { laterStrings } from './later';

const APP = path.join(__dirname, '..');
const FOLDERS = ['components', 'hooks', 'navigation', 'screens', 'services', 'store', 'utils'];

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const english = new Map(flatten({ ...strings.en, ...laterStrings.en }));
const spanish = new Map(flatten({ ...strings.es, ...laterStrings.es }));
const withoutPlural = (key) => key.replace(/_(zero|one|many|other)$/, '');
const keysOf = (texts) => [...new Set([...texts.keys()].map(withoutPlural))].sort();
const blanksOf = (text) =>
  [...new Set([...text.matchAll(/{{\s*(\w+)/g)].map(([, name]) => name))]
    .filter((name) => name !== 'count')
    .sort();

test('English and Spanish have the same keys', () => {
  expect(keysOf(spanish)).toEqual(keysOf(english));
});

test('a translation fills the same blanks as its original', () => {
  const differing = [...english].filter(
    ([key, text]) => spanish.has(key) && String(blanksOf(text)) !== String(blanksOf(spanish.get(key))),
  );
  expect(differing).toEqual([]);
});

test.each([
  ['Made-Up Hauling Co.', 'Check back soon, or contact Made-Up Hauling Co.'],
  ['A.B. Hauling', 'Check back soon, or contact A.B. Hauling.'],
])('a sentence that ends on %s has one full stop', (business, sentence) => {
  expect(i18n.t('booking.size.noneHint', { business, lng: 'en' })).toBe(sentence);
});

test('every key that the code names exists', () => {
  const source = FOLDERS.flatMap((folder) =>
    readdirSync(path.join(APP, folder), { recursive: true })
      .filter((file) => /(?<!\.test)\.js$/.test(file))
      .map((file) => readFileSync(path.join(APP, folder, file), 'utf8')),
  ).join('\n');
  const keys = keysOf(english);
  const whole = [...source.matchAll(/\bt\(\s*'([\w.]+)'/g)].map(([, key]) => key);
  const starts = [...source.matchAll(/\bt\(\s*`([\w.]+)\$/g)].map(([, start]) => start);

  expect(whole.length).toBeGreaterThan(0);
  expect(whole.filter((key) => !keys.includes(key))).toEqual([]);
  expect(starts.filter((start) => !keys.some((key) => key.startsWith(start)))).toEqual([]);
});

test('the code that opens the app shows no string that is loaded later', () => {
  const later = new RegExp(`\\bt\\(\\s*['\`](${Object.keys(laterStrings.en).join('|')})\\.`);
  const opening = new Set([path.join(APP, 'App.js')]);
  for (const file of opening) {
    for (const [, name] of readFileSync(file, 'utf8').matchAll(/ from '(\.[^']*)'/g)) {
      const candidates = ['.js', '/index.js'].map((end) => path.resolve(path.dirname(file), name + end));
      candidates.filter(existsSync).forEach((found) => opening.add(found));
    }
  }

  expect(opening).toContain(path.join(APP, 'components/booking/Wizard.js'));
  expect([...opening].filter((file) => later.test(readFileSync(file, 'utf8')))).toEqual([]);
});
