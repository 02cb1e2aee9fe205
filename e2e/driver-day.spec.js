import sharp from 'sharp';
import { chooseAction, confirm } from './support/dispatch.js';
import {
  allSent,
  expectPicture,
  stopCard,
  stopToday,
  takePhoto,
  WITH_CAMERA,
  WORKING_DAY,
} from './support/driving.js';
import { expect, expectAccessible, reload, shoot, tap, test } from './support/fixtures.js';

test.use(WORKING_DAY);

test('a new driver joins by code, and the job that the owner assigns appears on their route', async ({
  openApp,
  server,
  hauler,
}) => {
  const job = await stopToday(hauler, 'accepted');
  const owner = await openApp(hauler.owner, 'drivers');
  const customer = await openApp(hauler.customer, `orders/${job.id}`);
  await owner.evaluate(() => void (navigator.share = async () => {}));
  await tap(owner, 'Add driver');
  await expect(owner.getByRole('heading', { name: 'Open invites' })).toBeVisible();
  const [{ code }] = (await hauler.owner.get('/invites')).items;

  const driver = await openApp(await server.signIn('sam@example.com', 'Sam Newhire'));
  await tap(driver, /^I'm a driver/);
  await driver.getByRole('textbox', { name: 'Invite code' }).fill(code);
  await tap(driver, 'Join');
  await expect(driver.getByText('No stops today')).toBeVisible();

  await owner.goto(`/app/jobs/${job.id}`);
  await tap(owner, 'Assign driver');
  await tap(owner, /^Sam Newhire/);
  await expect(stopCard(driver, job.address)).toContainText('Scheduled');
  await expect(stopCard(driver, job.address)).toContainText(job.instructions);
  await shoot(driver, 'next-stop');
  await expect(owner.getByTestId('job-state')).toContainText('Scheduled');

  await tap(driver, 'En route');
  await expect(customer.getByRole('heading', { name: 'Sam is on the way' })).toBeVisible();
});

test('4.5 tons on a 3 ton rental charges $75.00 plus tax, with a receipt', async ({ openApp, hauler }) => {
  const job = await stopToday(hauler, 'on_site', { pickupDate: hauler.day(0) });
  const owner = await openApp(hauler.owner, `jobs/${job.id}`);
  const customer = await openApp(hauler.customer, `orders/${job.id}`);
  const driver = await openApp(hauler.driver, '', WITH_CAMERA);

  await stopCard(driver, job.address).tap();
  await expect(driver.getByText('Gate code 4711').filter({ visible: true })).toBeVisible();
  await expectPicture(driver.getByRole('button', { name: /^View: Container/ }));
  await expectAccessible(driver);
  await shoot(driver, 'stop');
  await tap(driver, 'En route');
  await tap(driver, 'Picked up');
  await takePhoto(driver, 'Pickup photo');
  await driver.getByRole('textbox', { name: 'Weight' }).fill('9000');
  await tap(driver, 'Confirm pickup');
  await expect(driver.getByText(/Did you mean 9000 pounds/)).toBeVisible();
  await driver.getByRole('textbox', { name: 'Weight' }).fill('4.5');
  await takePhoto(driver, 'Weight ticket');
  await expectAccessible(driver);
  await shoot(driver, 'pickup');
  await tap(driver, 'Confirm pickup');

  await expect(driver.getByText("All of today's stops are done")).toBeVisible();
  await expect(owner.getByTestId('job-state')).toContainText('Completed');
  await expect(customer.getByRole('button', { name: /^Receipt.*\$81\.19/ })).toBeVisible();
  const { payments, invoices, events } = await reload(hauler, job);
  expect(payments.at(-1)).toMatchObject({ kind: 'extra', state: 'paid', amountCents: 8119 });
  expect(invoices.at(-1)).toMatchObject({ subtotalCents: 7500, taxCents: 619 });
  expect(events.filter(({ photoId }) => photoId).map(({ kind }) => kind)).toEqual([
    'on_site',
    'completed',
    'weighed',
  ]);
});

test('with the camera denied, the photo comes from the library, for the container really dropped', async ({
  openApp,
  hauler,
}) => {
  const job = await stopToday(hauler, 'en_route_drop');
  const codes = Array.from({ length: 14 }, (_, index) => `B-${index + 1}`);
  await hauler.owner.post('/containers', { sizeId: hauler.size.id, codes });
  const driver = await openApp(hauler.driver, '', { permissions: [] });
  await tap(driver, 'Delivered');
  await tap(driver, 'Confirm delivery');
  await expect(driver.getByText('Add a photo first.')).toBeVisible();
  await shoot(driver, 'deliver');

  await tap(driver, 'Take photo: Delivery photo');
  await expect(driver.getByText("The camera isn't available")).toBeVisible();
  await shoot(driver, 'denied');
  async function choose(buffer) {
    const [chooser] = await Promise.all([
      driver.waitForEvent('filechooser'),
      tap(driver, 'Choose from library'),
    ]);
    await chooser.setFiles({ name: 'proof.png', mimeType: 'image/png', buffer });
  }
  await choose(Buffer.from('not a picture'));
  await expect(driver.getByText(/couldn't be read as a photo/)).toBeVisible();
  await choose(
    await sharp({ create: { width: 3200, height: 2400, channels: 3, background: 'teal' } })
      .png()
      .toBuffer(),
  );
  await expect(driver.getByRole('button', { name: 'View: Delivery photo' })).toBeVisible();

  // A slip of the thumb doesn't cost the photo.
  await tap(driver, 'Close');
  await tap(driver, 'Keep editing');

  await tap(driver, 'Change the container');
  await driver.getByLabel('Find a container by its code').fill('b 14');
  await tap(driver, 'B-14', 'radio');
  await tap(driver, 'Confirm delivery');
  await expect.poll(() => reload(hauler, job)).toMatchObject({ status: 'on_site', containerCode: 'B-14' });

  const { photoUrl } = (await reload(hauler, job)).events.findLast(({ photoId }) => photoId);
  const photo = await driver.request.get(photoUrl, {
    headers: { authorization: `Bearer ${hauler.customer.token}` },
  });
  expect(await sharp(await photo.body()).metadata()).toMatchObject({ format: 'jpeg', width: 1600 });
});

test('a driver reports a fee with a photo, and then a problem', async ({ openApp, hauler }) => {
  await hauler.owner.post('/fee-types', { label: 'Wasted trip', cents: 7500 });
  const job = await stopToday(hauler, 'en_route_drop');
  const driver = await openApp(hauler.driver, `stops/${job.id}`, WITH_CAMERA);

  await tap(driver, 'Report a fee');
  await tap(driver, 'Wasted trip', 'radio');
  await expect(driver.getByText('$75')).toBeHidden();
  await takePhoto(driver, 'Photo');
  await tap(driver, 'Send for approval');
  await expect
    .poll(async () => (await reload(hauler, job)).fees)
    .toMatchObject([{ label: 'Wasted trip', state: 'reported', photoId: expect.any(String) }]);

  await tap(driver, 'Problem');
  await tap(driver, 'The spot is blocked', 'radio');
  await driver.getByRole('textbox', { name: 'Note for the office' }).fill('A van is in the drive');
  await shoot(driver, 'problem');
  // As when the keyboard opens.
  await driver.setViewportSize({ width: 390, height: 400 });
  await expect(driver.getByRole('textbox', { name: 'Note for the office' })).toBeInViewport({ ratio: 1 });
  await tap(driver, 'Tell the office');
  await expect(driver.getByRole('button', { name: 'En route' })).toBeVisible();
  await expect
    .poll(() => reload(hauler, job))
    .toMatchObject({
      status: 'scheduled',
      alerts: [{ kind: 'problem', note: 'A van is in the drive' }],
    });
});

test('a stop with a problem is marked, with or without a signal, and the route moves on', async ({
  openApp,
  hauler,
}) => {
  const blocked = await stopToday(hauler, 'scheduled');
  const next = await stopToday(hauler, 'scheduled');
  const driver = await openApp(hauler.driver);
  const card = driver.getByRole('button', { name: new RegExp(`#${blocked.number}`) });
  await card.tap();
  await tap(driver, 'Problem');
  await tap(driver, 'The spot is blocked', 'radio');
  await driver.context().setOffline(true);
  await tap(driver, 'Tell the office');
  await tap(driver, 'Back');
  await expect(card).toContainText('Reported: The spot is blocked');

  await driver.context().setOffline(false);
  await allSent(driver);
  await expect(card).toContainText('Reported: The spot is blocked');
  await shoot(driver, 'route-with-problem');
  await tap(driver, 'En route');
  await expect.poll(() => reload(hauler, next)).toMatchObject({ status: 'en_route_drop' });

  const [alert] = (await reload(hauler, blocked)).alerts;
  await hauler.owner.post(`/jobs/${blocked.id}/alerts/${alert.id}/resolve`);
  await expect(card).not.toContainText('Reported');
});

test("an owner who drives adds yesterday's weight in pounds", async ({ openApp, server, hauler }) => {
  const job = await stopToday(hauler, 'on_site');
  await hauler.owner.post(`/jobs/${job.id}/assign`, { driverId: hauler.owner.user.id });
  for (const status of ['en_route_pick', 'completed']) await hauler.move(hauler.owner, job, status);
  await server.advance({ days: 1 });

  const owner = await openApp(hauler.owner, 'route');
  await tap(owner, /^Add weight for C-/);
  await tap(owner, 'Pounds', 'radio');
  await owner.getByRole('textbox', { name: 'Weight' }).fill('5,200');
  await tap(owner, 'Save weight');
  await expect(owner.getByText('Loads to weigh')).toBeHidden();
  await allSent(owner);
  expect(await reload(hauler, job)).toMatchObject({ pounds: 5200 });
});

test('an overdue pickup that is not ready yet says so to the office and the driver', async ({
  openApp,
  server,
  hauler,
}) => {
  const job = await stopToday(hauler, 'on_site');
  await server.advance({ days: 12 });
  const owner = await openApp(hauler.owner, `jobs/${job.id}`);
  await chooseAction(owner, 'Request pickup');
  await expect(owner.getByText('late days may be billed until the day it is ready')).toBeVisible();
  await tap(owner, /^Tuesday, March 16/);
  await shoot(owner, 'pickup-overdue');
  await confirm(owner, /^Ready on/);

  const driver = await openApp(hauler.driver, 'route');
  await expect(stopCard(driver, job.address)).toContainText('Not ready until Tue, Mar 16');
  await shoot(driver, 'not-ready');
});
