import { test } from './support/demo.js';
import { expect } from './support/fixtures.js';
import { accessFaults } from './support/looks.js';
import { TOURS } from './support/tours.js';

const SMALL_PHONE = { viewport: { width: 360, height: 640 } };

/** Runs in the page: targets too small for a thumb, and anything that sticks out at the side. */
function layoutFaults() {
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

async function look(page, name) {
  const faults = [...(await page.evaluate(layoutFaults)), ...(await accessFaults(page))];
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.evaluate(() => new Promise((painted) => requestAnimationFrame(() => setTimeout(painted))));
  faults.push(...(await accessFaults(page, ['color-contrast'])).map((fault) => `dark ${fault}`));
  await page.emulateMedia({ colorScheme: 'light' });
  expect.soft(faults, name).toEqual([]);
}

for (const [name, tour] of Object.entries(TOURS)) {
  test(`the ${name} screens can be read and tapped on a small phone`, async ({ server, openApp }) => {
    test.slow();
    await tour({
      server,
      look,
      openApp: (person, path, options) => openApp(person, path, { ...options, ...SMALL_PHONE }),
    });
  });
}
