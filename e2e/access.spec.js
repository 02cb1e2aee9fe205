import { test } from './support/demo.js';
import { expect } from './support/fixtures.js';
import { accessFaults, layoutFaults } from './support/looks.js';
import { TOURS } from './support/tours.js';

const SMALL_PHONE = { viewport: { width: 360, height: 640 } };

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
