// Draws the app's icons and splash mark from mobile/styles. Run it after changing the logo or the colours.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { MOBILE } from './run.js';

// The app's files are ES modules in a package that Node reads as CommonJS.
const load = (file) =>
  import(`data:text/javascript,${encodeURIComponent(readFileSync(path.join(MOBILE, file)))}`);
const { LOGO } = await load('styles/logo.js');
const { colors, gradient } = (await load('styles/theme.js')).themes.light;

const mark = (share) => `
  <g transform="translate(50 49) scale(${share}) translate(-50 -50)" fill="${colors.onHeader}">
    <path d="${LOGO.container}"/>
    ${LOGO.wheels.map(({ cx, cy, r }) => `<circle cx="${cx}" cy="${cy}" r="${r}"/>`).join('')}
    <path d="${LOGO.pin}" fill="${colors.accent}" fill-rule="evenodd"/>
  </g>`;

const ground = (corner) => `
  <linearGradient id="ground" x2="1.3" y2="1.3">
    <stop stop-color="${gradient[0]}"/><stop offset="1" stop-color="${gradient[1]}"/></linearGradient>
  <rect width="100" height="100" rx="${corner}" fill="url(#ground)"/>`;

// Android and maskable web icons may be cropped to a circle, so their mark is smaller.
const ICONS = [
  ['assets/icon.png', 1024, ground(0) + mark(0.66)],
  ['assets/adaptive-icon.png', 1024, mark(0.46)],
  ['assets/splash.png', 512, mark(0.68)],
  ['public/icon-512.png', 512, ground(0) + mark(0.58)],
  ['public/icon-192.png', 192, ground(0) + mark(0.62)],
  ['public/favicon.png', 48, ground(22) + mark(0.8)],
];

for (const [file, size, shapes] of ICONS) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${shapes}</svg>`;
  await sharp(Buffer.from(svg)).png({ compressionLevel: 9 }).toFile(path.join(MOBILE, file));
}
