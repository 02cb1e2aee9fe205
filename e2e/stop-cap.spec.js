import { dayButton, showDay, tapDays, toDates } from './support/booking.js';
import { chooseAction, confirm, sheetOf, shown } from './support/dispatch.js';
import { expect, shoot, tap, test } from './support/fixtures.js';

test.use({ haulerOptions: { containers: 4, rules: { maxStopsPerDay: 2 } } });

test("a drop-off that takes a day's last stop shows as chosen", async ({ hauler, openApp }) => {
  await hauler.book();
  const page = await openApp(hauler.customer, 'book');
  await toDates(page);
  await tapDays(page, hauler.day(3));
  await expect(dayButton(page, hauler.day(3))).toHaveAccessibleName(/\. Drop-off$/);
  await shoot(page, 'last-stop');

  await tapDays(page, hauler.day(3));
  await expect(page.getByRole('alert')).toContainText('The trucks are fully booked');
});

test("a job's own pickup is not held against its new dates or its swap", async ({ hauler, openApp }) => {
  const [moved, swapped] = [await hauler.book(), await hauler.book()];
  await hauler.takeTo(swapped, 'on_site');

  const office = await openApp(hauler.owner, `jobs/${moved.id}`);
  await chooseAction(office, 'Reschedule');
  await expect(await showDay(office, hauler.day(10))).toHaveAccessibleName(/\. Pickup$/);
  await expect(sheetOf(office).getByRole('alert')).toHaveCount(0);

  const page = await openApp(hauler.customer, `orders/${swapped.id}`);
  await tap(page, "It's full, bring another");
  await tapDays(page, hauler.day(10));
  await expect(sheetOf(page)).toContainText('Held on the card');
  await expect(sheetOf(page).getByRole('alert')).toHaveCount(0);
  await shoot(page, 'swap-on-own-day');
});

test('staff waive the cap to ask for a pickup on a full day', async ({ hauler, openApp }) => {
  const job = await hauler.takeTo(await hauler.book(), 'on_site');
  await hauler.book({ dropDate: hauler.day(5), pickupDate: hauler.day(5) });
  const page = await openApp(hauler.owner, `jobs/${job.id}`);
  await chooseAction(page, 'Request pickup');
  await expect(await showDay(page, hauler.day(5))).toContainText('Full');
  await tapDays(page, hauler.day(5));
  await expect(sheetOf(page).getByRole('alert')).toContainText('The trucks are fully booked');
  await shoot(page, 'pickup-on-full-day');

  await tap(page, /^Waive/);
  await confirm(page, /^Ready on/);
  await expect(shown(page, "Booked over the day's stop limit")).toBeVisible();
});
