import { expect, onMonday, tap } from './fixtures.js';

/** For `test.use`: a business whose clock stands in the morning, and that delivers on the day. */
export const WORKING_DAY = onMonday({ containers: 4, rules: { minLeadHours: 0 } });

export const WITH_CAMERA = { permissions: ['camera'] };

export const stopToday = async (hauler, status, fields) =>
  hauler.takeTo(await hauler.book({ dropDate: hauler.day(0), pickupDate: hauler.day(5), ...fields }), status);

export const stopCard = (page, address) => page.getByRole('button', { name: new RegExp(`^\\d.*${address}`) });

export const setOffline = (page, offline) => page.context().setOffline(offline);

export const allSent = (page) => expect(page.getByText(/All sent/)).toBeVisible();

export async function takePhoto(page, label, whileAiming) {
  await tap(page, `Take photo: ${label}`);
  await page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
  await whileAiming?.();
  await tap(page, 'Take the photo');
  await expect(page.getByRole('button', { name: `View: ${label}` })).toBeVisible();
}

export async function deliver(page) {
  await tap(page, 'En route');
  await tap(page, 'Delivered');
  await takePhoto(page, 'Delivery photo');
  await tap(page, 'Confirm delivery');
  await expect(page.getByRole('button', { name: 'Confirm delivery' })).toBeHidden();
}

/** Waits until the picture in a thumbnail has really been decoded. */
export const expectPicture = (thumbnail) =>
  expect
    .poll(() =>
      thumbnail
        .locator('img')
        .first()
        .evaluate((image) => image.naturalWidth),
    )
    .toBeGreaterThan(0);
