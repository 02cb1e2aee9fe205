import { transformSync } from '@babel/core';
import { parsePhoneNumberFromString } from 'libphonenumber-js/core';
import metadata from 'libphonenumber-js/metadata.min.json';
import examples from 'libphonenumber-js/examples.mobile.json';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { withoutFormats } from './phone-plans';
import unusedExports from './unused-exports';
import { checkImporter } from './unused-files';

const inLibrary = (file) => path.join(__dirname, '../node_modules', file);
const build = (code, filename = 'screen.js') =>
  transformSync(code, { filename, configFile: false, babelrc: false, plugins: [unusedExports] }).code;

test('the tests run on the libraries as a phone gets them', () => {
  const has = (library, names) =>
    names.filter((name) => jest.requireActual(`react-native-${library}`)[name] !== undefined);
  expect(has('reanimated', ['withTiming', 'withDecay', 'FadeIn'])).toEqual(['withTiming']);
  expect(has('gesture-handler', ['Gesture', 'Swipeable'])).toEqual(['Gesture']);
  expect(has('svg', ['Path', 'SvgXml'])).toEqual(['Path']);
});

test.each([
  ["import { withTiming, FadeIn } from 'react-native-reanimated';", 'FadeIn'],
  ["import { Swipeable as Row } from 'react-native-gesture-handler';", 'Swipeable'],
  ["export { AsYouType } from 'libphonenumber-js/min';", 'AsYouType'],
  ["import * as Motion from 'react-native-reanimated'; Motion.withRepeat();", 'withRepeat'],
  ["const { Swipeable } = require('react-native-gesture-handler');", 'Swipeable'],
])('the build stops at %s', (code, name) => {
  expect(() => build(code)).toThrow(`${name} is left out of`);
});

test('the build stops when a library takes a trimmed name from its own index', () => {
  const hook = inLibrary('react-native-reanimated/src/hook/useAnything.js');
  expect(() => build("import { withDecay } from '../animation';", hook)).toThrow('withDecay is left out');
  expect(build("import { withDecay } from '../animation/decay/rigidDecay';", hook)).toContain('withDecay');
});

test('the build stops when the app names a file that is bundled empty', () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'hauling-importer-'));
  const check = (code) => {
    writeFileSync(path.join(folder, 'screen.js'), code);
    checkImporter(inLibrary('react-native-svg/src/index.ts'), path.join(folder, 'screen.js'), 'ios');
  };
  expect(() => check("import { Path } from 'react-native-svg';")).not.toThrow();
  expect(() => check("import { SvgXml } from 'react-native-svg';")).toThrow('uses SvgXml');
  expect(() => check("import { FeBlend } from 'react-native-svg';")).toThrow('uses FeBlend');
  rmSync(folder, { recursive: true });
});

test("every country's numbers are read the same without the display formats", () => {
  const typed = Object.entries(examples).flatMap(([country, number]) =>
    [number, `0${number}`, `1${number}`, `${number}7`, number.slice(1)].flatMap((digits) => [
      `+${metadata.countries[country][0]} ${digits}`,
      digits,
    ]),
  );
  const readWith = (plans) =>
    typed.map((text) => {
      const phone = parsePhoneNumberFromString(text, 'US', plans);
      return phone?.isValid() && phone.number;
    });

  const read = readWith(metadata);
  expect(read.filter(Boolean).length).toBeGreaterThan(240);
  expect(readWith(withoutFormats(metadata))).toEqual(read);
});
