import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import sharp from 'sharp';

const LARGE = { width: 390, height: 844 };
const SMALL = { width: 360, height: 640 };
const GAP = 16;
const SETTLE_MS = 350;

// The last one is how tests run, so it also puts the page back.
const LOOKS = [
  { size: SMALL, colorScheme: 'light', language: 'es-US' },
  { size: SMALL, colorScheme: 'dark', language: 'en-US' },
  { size: SMALL, colorScheme: 'light', language: 'en-US' },
  { size: LARGE, colorScheme: 'dark', language: 'en-US' },
  { size: LARGE, colorScheme: 'light', language: 'en-US' },
];

async function wear(page, { size, colorScheme, language }) {
  await page.setViewportSize(size);
  await page.emulateMedia({ colorScheme });
  await page.evaluate((wanted) => {
    if (navigator.languages[0] === wanted) return;
    Object.defineProperty(navigator, 'languages', { value: [wanted], configurable: true });
    // The app reads the phone's language whenever it comes to the front.
    document.dispatchEvent(new Event('visibilitychange'));
  }, language);
  await page.waitForTimeout(SETTLE_MS);
}

/** With SHOTS_DIR set, saves `<name>.png` there: the screen in both sizes and themes, and in Spanish. */
export async function shoot(page, name) {
  const dir = process.env.SHOTS_DIR;
  if (!dir) return;
  const shots = [];
  for (const look of LOOKS) {
    await wear(page, look);
    shots.unshift({ input: await page.screenshot(), width: look.size.width });
  }
  let width = GAP;
  const tiles = shots.map(({ input, width: own }) => {
    const left = width;
    width += own + GAP;
    return { input, left, top: GAP };
  });
  await mkdir(dir, { recursive: true });
  await sharp({ create: { width, height: LARGE.height + 2 * GAP, channels: 3, background: '#888' } })
    .composite(tiles)
    .toFile(path.join(dir, `${name}.png`));
}

/** Waits for what is drawn after a screen's or a sheet's frame: a background task runs only after React's own. */
export const fullyDrawn = (page) =>
  page.evaluate(() => scheduler.postTask(() => {}, { priority: 'background' }));

/** What axe finds serious or critical, by all its rules or only by these. */
export async function accessFaults(page, rules) {
  await fullyDrawn(page);
  // The app has no frames, so axe can skip the second page that it opens to join their results.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  // A sheet under another can't be reached, and react-native-web takes its role away.
  axe.exclude('[aria-modal]:not([role=dialog])');
  const { violations } = await (rules ? axe.withRules(rules) : axe).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}

export const expectAccessible = async (page) => expect(await accessFaults(page)).toEqual([]);

/** Runs in the page: targets too small for a thumb, and anything that sticks out at the side. */
export function layoutFaults() {
  const TARGET = 44;
  const TAPPABLE =
    'button, input, textarea, a[href], [role=radio], [role=checkbox], [role=switch], [role=tab]';
  const top = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
  const shown = (selector) =>
    [...top.querySelectorAll(selector)]
      .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
      .map((element) => ({
        name: element.ariaLabel ?? element.textContent,
        box: element.getBoundingClientRect(),
      }));
  return [
    ...shown(TAPPABLE)
      .filter(({ box }) => Math.round(Math.min(box.width, box.height)) < TARGET)
      .map(({ name, box }) => `${name} is ${box.width} by ${box.height}`),
    ...shown(`${TAPPABLE}, [dir=auto]`)
      .filter(({ box }) => box.left < -1 || box.right > innerWidth + 1)
      .map(({ name }) => `${name} is past the edge`),
  ];
}
