// Generates the iOS and Android projects in a scratch copy of the app, and checks what they ask of a phone.
import assert from 'node:assert/strict';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { EXPO_CLI, EXPO_SETTINGS, MOBILE, run } from './run.js';

const copy = mkdtempSync(path.join(tmpdir(), 'hauling-prebuild-'));
process.on('exit', () => rmSync(copy, { recursive: true, force: true }));

for (const name of ['app.config.js', 'package.json', 'assets', 'localization/permissions']) {
  cpSync(path.join(MOBILE, name), path.join(copy, name), { recursive: true });
}
symlinkSync(path.join(MOBILE, 'node_modules'), path.join(copy, 'node_modules'));
run(process.execPath, [EXPO_CLI, 'prebuild', '--no-install'], {
  cwd: copy,
  env: {
    ...EXPO_SETTINGS,
    CI: '1',
    SERVER_URL: 'https://book.example.com',
    GOOGLE_MAPS_API_KEY: 'made-up-key',
  },
});

const read = (file) => readFileSync(path.join(copy, file), 'utf8');
const matches = (text, pattern) => [...text.matchAll(pattern)].map(([, found]) => found).sort();

const manifest = read('android/app/src/main/AndroidManifest.xml');
assert.deepEqual(matches(manifest, /<uses-permission android:name="[\w.]+\.(\w+)"(?![^>]*"remove")/g), [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'CAMERA',
  'INTERNET',
  'VIBRATE',
]);
assert.match(manifest, /RECORD_AUDIO"[^>]*"remove"/);
assert.match(manifest, /android:scheme="dumpsterhauling"/);
assert.match(manifest, /android:host="book\.example\.com" android:pathPrefix="\/app\/"/);
assert.match(manifest, /geo\.API_KEY" android:value="made-up-key"/);
assert.ok(existsSync(path.join(copy, 'android/app/src/main/res/mipmap-xxxhdpi/ic_launcher_foreground.webp')));

const info = read('ios/DumpsterHauling/Info.plist');
assert.deepEqual(matches(info, /<key>NS(\w+)UsageDescription</g), [
  'Camera',
  'LocationWhenInUse',
  'PhotoLibrary',
  'PhotoLibraryAdd',
]);
assert.doesNotMatch(info, /Allow \$\(PRODUCT_NAME\)/);
assert.match(info, /<string>dumpsterhauling<\/string>/);
assert.match(info, /GMSApiKey<\/key>\s*<string>made-up-key/);
assert.match(read('ios/DumpsterHauling/DumpsterHauling.entitlements'), /applinks:book\.example\.com/);
assert.match(read('ios/DumpsterHauling/Supporting/es.lproj/InfoPlist.strings'), /La cámara/);

console.log(
  'Both projects have their icons, links and Maps key, and ask only for the camera, photos and location.',
);
