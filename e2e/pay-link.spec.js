import { distanceMeters } from '#domain/geo.js';
import { SITE } from '../server/testing/hauler.js';
import * as booking from './support/booking.js';
import { expect, expectAccessible, shoot, tap, test } from './support/fixtures.js';

const { DECLINED, goOn, heading, jobsOf, payWith } = booking;

async function linkToPhoneBooking({ owner, book, takeTo }, status) {
  const customer = { name: 'Pat Caller', phone: '512-555-0142' };
  const job = await takeTo(await book({ by: owner, card: null, customer, pinSource: 'zip_centre' }), status);
  return { job, ...(await owner.post(`/jobs/${job.id}/pay-link`, {})) };
}

test('a caller with no account places the pin and pays from the link', async ({ openApp, hauler }) => {
  const { link } = await linkToPhoneBooking(hauler, 'accepted');
  const page = await openApp(null, link);
  await expect(heading(page, 'Mark the spot')).toBeVisible();
  await booking.dragPinEast(page, 20);
  await shoot(page, 'link-pin');
  await goOn(page, 'Payment', 'Confirm spot');
  await shoot(page, 'link-pay');
  await expectAccessible(page);

  await payWith(page, DECLINED);
  await expect(page.getByRole('alert')).toContainText('That card was declined.');
  await payWith(page);
  await expect(page.getByText("You're all set")).toBeVisible();
  await shoot(page, 'link-done');

  const [job] = await jobsOf(hauler);
  expect(job).toMatchObject({ paymentState: 'paid', paidCents: 43300, pinSource: 'plain_map' });
  expect(Math.abs(distanceMeters(job, SITE) - 20)).toBeLessThan(2);
});

test('after delivery the link asks only for the balance, and a lost reply charges it once', async ({
  openApp,
  hauler,
}) => {
  const { job, link } = await linkToPhoneBooking(hauler, 'on_site');
  await hauler.owner.post(`/jobs/${job.id}/pay`, { method: 'cash', amountCents: 10000 });
  const page = await openApp(null, link);
  await page.route('**/pay', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await booking.typeCard(page);
  await tap(page, 'Pay $333.00');

  await expect(page.getByText("You're all set")).toBeVisible();
  await expect(page.getByText('Paid in full')).toBeVisible();
  expect(await jobsOf(hauler)).toMatchObject([{ paidCents: 43300, balanceCents: 0 }]);
});

test('whoever paid through the link finds the receipt there, with no name or card on it', async ({
  openApp,
  hauler,
}) => {
  const { link } = await linkToPhoneBooking(hauler, 'accepted');
  const page = await openApp(null, link);
  await goOn(page, 'Payment', 'Confirm spot');
  await payWith(page, DECLINED);
  await expect(page.getByRole('alert')).toContainText('That card was declined.');
  await payWith(page);
  await expect(page.getByText('Your receipt')).toBeVisible();

  await page.reload();
  await tap(page, /^Receipt R-1001-1/);
  await expect(page.getByText('Total paid')).toBeVisible();
  await expect(page.getByText(/Pat Caller|4242/)).toHaveCount(0);
  await shoot(page, 'link-receipt');
  await expectAccessible(page);
  await tap(page, 'Share PDF');
  await expect(page.locator('iframe')).toHaveAttribute('srcdoc', /R-1001-1[^]*\$433\.00/);
  await tap(page, 'Back');
  await expect(page.getByText("You're all set")).toBeVisible();
});

test('a pin that comes after the truck has set out is refused in words', async ({ openApp, hauler }) => {
  const { job, link } = await linkToPhoneBooking(hauler, 'scheduled');
  const page = await openApp(null, link);
  await tap(page, 'Move the pin 10 ft north');
  await hauler.takeTo(job, 'en_route_drop');
  await tap(page, 'Confirm spot');
  await expect(page.getByText("The pin can't be moved any more.")).toBeVisible();
  await shoot(page, 'link-pin-late');
  await goOn(page, 'Payment');
});

test('an expired link says what to do', async ({ openApp, hauler, server }) => {
  const { link } = await linkToPhoneBooking(hauler, 'accepted');
  await server.advance({ days: 8 });
  const page = await openApp(null, link);
  await expect(page.getByText('Ask your hauler for a new one.')).toBeVisible();
  await expect(page.getByText(SITE.address)).toHaveCount(0);
});
