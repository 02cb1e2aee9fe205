import { DECLINED_CARD } from '../server/testing/hauler.js';
import {
  chooseAction,
  confirm,
  expectState,
  fill,
  phoneBooking,
  sheetOf,
  shown,
} from './support/dispatch.js';
import { expect, expectAccessible, onMonday, reload, shoot, tap, test } from './support/fixtures.js';

const zones = [
  { name: 'Central', zips: ['78701'], feeCents: 0 },
  { name: 'East', zips: ['78702'], feeCents: 2000 },
];
test.use(
  onMonday({ business: { zones }, rules: { terms: 'Level loads only.', bannedItems: 'Paint, tires' } }),
);

const menuOf = async (page) => {
  await tap(page, 'Actions');
  await sheetOf(page).getByRole('button', { name: 'Book again' }).waitFor();
  const labels = await sheetOf(page).getByRole('button').allInnerTexts();
  await confirm(page, 'Close');
  return labels.map((label) => label.replace(/[^ -~]/g, '').trim()).filter(Boolean);
};

test('accepting a request captures its payment, issues the invoice and reserves one container', async ({
  hauler,
  openApp,
}) => {
  await hauler.book();
  const page = await openApp(hauler.owner, 'jobs');
  await tap(page, /^#1001/);
  await expectState(page, /Requested.*Card on hold/);
  for (const text of [
    'Gate code 4711',
    '30.27470, -97.74040',
    'No container reserved',
    'Level loads only.',
    'Banned items: Paint, tires',
  ]) {
    await expect(shown(page, text)).toBeVisible();
  }
  await shoot(page, 'detail');
  await expectAccessible(page);

  await tap(page, 'Accept');
  await tap(page, 'Accept and charge $433.00');
  await expect(sheetOf(page)).toContainText('Assign driver');
  await confirm(page, 'Close');
  await expectState(page, /Accepted.*Paid/);
  await expect(shown(page, 'Container C-1')).toBeVisible();
  await expect(shown(page, 'Paid so far').locator('../..')).toContainText('$433.00');
  const invoice = page.getByRole('button', { name: /^Invoice/ });
  await expect(invoice).toContainText('$433.00');
  await invoice.scrollIntoViewIfNeeded();
  await shoot(page, 'detail-money');
  expect((await hauler.owner.get('/containers')).items.map(({ state }) => state)).toEqual([
    'reserved',
    'available',
  ]);
});

test('declining needs a reason, and releases the hold', async ({ hauler, openApp }) => {
  const job = await hauler.book();
  const page = await openApp(hauler.owner, `jobs/${job.id}`);
  await tap(page, 'Decline');
  await tap(page, 'Decline booking');
  await expect(sheetOf(page).getByRole('alert')).toContainText('This is required.');
  await tap(page, 'Too far away', 'checkbox');
  await expect(sheetOf(page)).toContainText('$433.00');
  await shoot(page, 'decline');
  await confirm(page, 'Decline booking');

  await expectState(page, 'Declined');
  expect(await hauler.customer.get(`/jobs/${job.id}`)).toMatchObject({
    declineReason: 'Too far away',
    invoices: [],
    payments: [{ state: 'refunded' }],
  });
});

test('a job whose card was declined can be accepted unpaid', async ({ hauler, openApp }) => {
  const job = await hauler.book({ card: DECLINED_CARD });
  const page = await openApp(hauler.owner, `jobs/${job.id}`);
  await expect(shown(page, /Unless it is paid or accepted by/)).toBeVisible();
  await tap(page, 'Accept');
  await tap(page, 'Accept unpaid');
  await confirm(page, /^Dana Driver/);
  expect(await reload(hauler, job)).toMatchObject({ status: 'scheduled', balanceCents: 43300 });
});

test('only what is allowed now is offered', async ({ hauler, openApp }) => {
  const job = await hauler.book();
  const page = await openApp(hauler.owner, `jobs/${job.id}`);
  expect(await menuOf(page)).toEqual([
    'Accept',
    'Reschedule',
    'Extend rental',
    'Edit address and pin',
    'Book again',
    'Share pay link',
    'Give a discount',
    'Decline',
    'Cancel job',
  ]);

  await hauler.takeTo(job, 'on_site');
  await expectState(page, 'On site');
  const onSite = await menuOf(page);
  expect(onSite).toEqual(
    expect.arrayContaining(['Swap for an empty one', 'Request pickup', 'Change driver', 'Record next step']),
  );
  for (const label of ['Accept', 'Cancel job', 'Assign container', 'Add weight'])
    expect(onSite).not.toContain(label);
  await tap(page, 'Actions');
  await shoot(page, 'menu');
  await confirm(page, 'Close');

  await hauler.takeTo(job, 'completed');
  await expectState(page, 'Completed');
  expect(await menuOf(page)).toEqual([
    'Book again',
    'Add weight',
    'Add a fee',
    'Give a discount',
    'Refund',
    'Resend invoice',
  ]);
});

test('the driver and the container can be changed, but not to one that is out', async ({
  hauler,
  openApp,
}) => {
  await hauler.owner.post('/containers', { sizeId: hauler.size.id, code: 'C-3' });
  await hauler.takeTo(await hauler.book(), 'on_site');
  const job = await hauler.takeTo(await hauler.book(), 'scheduled');
  const page = await openApp(hauler.owner, `jobs/${job.id}`);

  await tap(page, /Container C-2/);
  await tap(page, /^C-1/);
  await expect(sheetOf(page).getByRole('alert')).toContainText('C-1');
  await shoot(page, 'container');
  await confirm(page, /^C-3/);
  await expect(shown(page, 'Container C-3').first()).toBeVisible();

  await tap(page, /^Dana Driver/);
  await confirm(page, 'Unassign driver');
  await expectState(page, 'Accepted');
  await tap(page, 'Assign driver');
  await confirm(page, /^Me/);
  await tap(page, 'Record next step');
  await expect(page).toHaveURL(/stop/);
});

test('rescheduling shows the price of more days first, and a rule can be waived', async ({
  hauler,
  openApp,
}) => {
  await hauler.owner.patch('/rules', { minLeadHours: 48 });
  const job = await hauler.takeTo(await hauler.book(), 'accepted');
  const page = await openApp(hauler.owner, `jobs/${job.id}`);
  await chooseAction(page, 'Reschedule');
  await tap(page, /^Tuesday, March 2\b/);
  await expect(sheetOf(page)).toContainText("We need 48 hours' notice");
  await shoot(page, 'reschedule');
  await tap(page, 'Waive my rule for this job');
  await tap(page, /^Pickup:/, 'radio');
  await tap(page, /^Thursday, March 11/);
  await confirm(page, 'Save dates · $32.48');

  await expect(shown(page, 'Tue, Mar 2 – Thu, Mar 11').first()).toBeVisible();
  expect((await reload(hauler, job)).paidCents).toBe(43300 + 3248);
});

test('the address, pin and instructions can be corrected, and a new zone is priced first', async ({
  hauler,
  openApp,
}) => {
  const job = await hauler.takeTo(await hauler.book(), 'accepted');
  const page = await openApp(hauler.owner, `jobs/${job.id}`);
  await tap(page, 'Edit address and pin');
  await fill(page, 'Delivery instructions', 'Left of the garage');
  await tap(page, /north/i);
  await shoot(page, 'details');
  await confirm(page, 'Save');
  await expect(shown(page, 'Left of the garage')).toBeVisible();
  const nudged = await reload(hauler, job);
  expect([nudged.lat > job.lat, nudged.pinSource]).toEqual([true, 'device']);

  await tap(page, 'Edit address and pin');
  await fill(page, 'Address', '1 Main St, Dallas, TX 75201');
  await expect(sheetOf(page).getByRole('alert')).toContainText("We don't deliver to ZIP 75201.");
  await fill(page, 'Address', '900 Chicon St, Austin, TX 78702');
  await confirm(page, 'Save · $21.65');
  expect(await reload(hauler, job)).toMatchObject({
    zip: '78702',
    pinSource: 'zip_centre',
    paidCents: 45465,
  });
});

test('an admin extends, asks for pickup, then swaps and accepts at once, and the two jobs link to each other', async ({
  hauler,
  openApp,
}) => {
  const job = await hauler.takeTo(await hauler.book(), 'on_site');
  const page = await openApp(hauler.owner, `jobs/${job.id}`);
  await chooseAction(page, 'Extend rental');
  await confirm(page, /· \$16\.24$/);
  await expect(shown(page, '8 days').first()).toBeVisible();

  await chooseAction(page, 'Request pickup');
  await confirm(page, /^Ready on/);
  await expect(shown(page, /Pickup requested for/).first()).toBeVisible();

  await chooseAction(page, 'Swap for an empty one');
  await confirm(page, /· \$433\.00$/);
  await tap(page, 'Accept');
  await expect(sheetOf(page)).toContainText('#1002');
  await expect(sheetOf(page)).toContainText('takes away the full dumpster of job #1001');
  await shoot(page, 'accept-swap');
  await tap(page, 'Accept and charge $433.00');
  await expect(sheetOf(page).getByText(/^Swap \w+, /)).toBeVisible();
  await confirm(page, /^Me/);
  await page.goto(`/app/jobs/${job.id}`);
  await tap(page, /^Swapped by job #1002/);
  await tap(page, /^Replaces job #1001/);
  await expectState(page, 'On site');
});

test('one tap calls or texts the customer', async ({ hauler, openApp }) => {
  const job = await phoneBooking(hauler);
  for (const [button, link] of [
    ['Call José Peña', 'tel:+15125550142'],
    ['Text José Peña', 'sms:+15125550142'],
  ]) {
    const page = await openApp(hauler.owner, `jobs/${job.id}`);
    await page.evaluate(() =>
      navigation.addEventListener('navigate', (event) => {
        if (event.destination.url.startsWith('http')) return;
        window.opened = event.destination.url;
        event.preventDefault();
      }),
    );
    await tap(page, button);
    await expect.poll(() => page.evaluate(() => window.opened)).toBe(link);
  }
});

test('a pay link is made and copied, and opens that job with no sign-in', async ({ hauler, openApp }) => {
  const job = await hauler.takeTo(await phoneBooking(hauler), 'accepted');
  const page = await openApp(hauler.owner, `jobs/${job.id}`, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await chooseAction(page, 'Share pay link');
  await expect(sheetOf(page)).toContainText('Works until');
  await shoot(page, 'pay-link');
  await tap(page, 'Copy');
  await expect(page.getByTestId('toast').last()).toContainText(/copied/i);

  const caller = await openApp(null, await page.evaluate(() => navigator.clipboard.readText()));
  await tap(caller, 'Confirm spot');
  await expect(caller.getByRole('button', { name: 'Pay $433.00' })).toBeVisible();
});

test('a pay link that is out is ended only when staff ask for a new one', async ({ hauler, openApp }) => {
  const job = await hauler.takeTo(await phoneBooking(hauler), 'accepted');
  const { link } = await hauler.owner.post(`/jobs/${job.id}/pay-link`, {});
  const statusOfLink = async () =>
    (await hauler.owner.send('GET', `/pay-links/${link.split('/').at(-1)}`)).status;
  const page = await openApp(hauler.owner, `jobs/${job.id}`);
  await chooseAction(page, 'Share pay link');
  await expect(sheetOf(page)).toContainText('A new one ends it.');
  await shoot(page, 'pay-link-out');
  expect(await statusOfLink()).toBe(200);

  await tap(page, 'Make a new link');
  await expect(sheetOf(page)).toContainText('/app/pay/');
  expect(await statusOfLink()).toBe(404);
});

test('an admin records a step for a driver whose phone is dead', async ({ server, hauler, openApp }) => {
  const job = await hauler.takeTo(await hauler.book(), 'scheduled');
  await server.advance({ days: 3 });
  const page = await openApp(hauler.owner, `jobs/${job.id}`);
  await chooseAction(page, 'Record next step');
  await tap(page, 'En route');
  await tap(page, 'Back');
  await expectState(page, 'On the way');
  expect((await reload(hauler, job)).driverName).toBe('Dana Driver');
});
