import { expect, tap, test } from './support/fixtures.js';

test('a screen whose code did not arrive opens on another try', async ({ hauler, openApp }) => {
  const page = await openApp(hauler.owner, 'home');
  const code = /ShareCodeScreen/;
  await page.route(code, (request) => request.abort());
  await tap(page, 'Settings', 'tab');
  await tap(page, /^Business code/);
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();

  await page.unroute(code);
  await tap(page, 'Try again');
  await expect(page.getByRole('img', { name: 'QR code of your booking link' })).toBeVisible();
});
