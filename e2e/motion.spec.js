import { sheetOf } from './support/dispatch.js';
import { expect, tap, test } from './support/fixtures.js';

for (const [reducedMotion, moves] of [
  ['no-preference', true],
  ['reduce', false],
]) {
  test(`a sheet ${moves ? 'rises' : 'is still'} when the motion setting is ${reducedMotion}`, async ({
    openApp,
    hauler,
  }) => {
    const page = await openApp(hauler.owner, 'jobs', { reducedMotion });
    await page.evaluate(() => {
      window.started = 0;
      document.addEventListener('animationstart', ({ target }) => {
        if (target.closest('[aria-modal]')) window.started += 1;
      });
    });
    await tap(page, 'Filters');
    await expect(sheetOf(page).getByRole('button', { name: 'Show jobs' })).toBeInViewport({ ratio: 1 });
    await expect.poll(() => page.evaluate(() => window.started > 0)).toBe(moves);
  });
}
