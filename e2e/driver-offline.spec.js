import { HOUR_MS } from '#domain/dates.js';
import {
  allSent,
  deliver,
  expectPicture,
  setOffline,
  stopCard,
  stopToday,
  takePhoto,
  WITH_CAMERA,
  WORKING_DAY,
} from './support/driving.js';
import {
  expect,
  expectAccessible,
  readyForOffline,
  reload,
  shoot,
  signInByCode,
  tap,
  test,
} from './support/fixtures.js';

test.use(WORKING_DAY);

const countOf = (job, kind) => job.events.filter((event) => event.kind === kind).length;

/** The driver's route, opened with a signal that is then lost. */
async function openThenLoseSignal(openApp, hauler, job) {
  const page = await openApp(hauler.driver, '', { ...WITH_CAMERA, serviceWorkers: 'allow' });
  await expect(stopCard(page, job.address)).toBeVisible();
  await readyForOffline(page);
  await setOffline(page, true);
  return page;
}

test('a delivery made offline survives closing the app, and reaches everyone on reconnect', async ({
  openApp,
  hauler,
}) => {
  const job = await stopToday(hauler, 'scheduled');
  const owner = await openApp(hauler.owner, `jobs/${job.id}`);
  const customer = await openApp(hauler.customer, `orders/${job.id}`);
  const before = await openThenLoseSignal(openApp, hauler, job);
  await stopCard(before, job.address).tap();
  await deliver(before);
  await expect(before.getByText('2 changes waiting to send')).toBeVisible();

  const phone = before.context();
  await before.close();
  const driver = await phone.newPage();
  await driver.goto('/app/');
  await expect(driver.getByText('2 changes waiting to send')).toBeVisible();
  await shoot(driver, 'waiting');
  await tap(driver, /^Delivered C-.*Waiting to send/s);
  await expectPicture(driver.getByRole('button', { name: 'View: Delivery' }));
  await expect(owner.getByTestId('job-state')).toContainText('Scheduled');

  await setOffline(driver, false);
  await expect(owner.getByTestId('job-state')).toContainText('On site');
  await expectPicture(customer.getByRole('button', { name: /^View: / }).first());
  await tap(driver, 'Back');
  await allSent(driver);
  const delivered = await reload(hauler, job);
  expect([countOf(delivered, 'en_route_drop'), countOf(delivered, 'on_site')]).toEqual([1, 1]);
});

test('a delivery for a job cancelled meanwhile loses, but its photo reaches the office', async ({
  openApp,
  hauler,
}) => {
  const job = await stopToday(hauler, 'scheduled');
  const driver = await openThenLoseSignal(openApp, hauler, job);
  await deliver(driver);
  await hauler.move(hauler.owner, job, 'cancelled');

  await setOffline(driver, false);
  await expect(driver.getByText(/the job is cancelled\. The office has been alerted/)).toBeVisible();
  await expect(driver.getByText('No stops today')).toBeVisible();
  await expectAccessible(driver);
  await shoot(driver, 'conflict');
  const { status, alerts, events } = await reload(hauler, job);
  expect([status, alerts[0].kind]).toEqual(['cancelled', 'stranded']);
  expect(events.find(({ kind }) => kind === 'conflict').photoId).toBeTruthy();

  await tap(driver, 'Got it');
  await expect(driver.getByText(/The office has been alerted/)).toBeHidden();
});

test('removing a driver who is on the road warns both sides of a delivery that was never sent', async ({
  openApp,
  hauler,
}) => {
  const job = await stopToday(hauler, 'en_route_drop');
  const driver = await openThenLoseSignal(openApp, hauler, job);
  await tap(driver, 'Delivered');
  await takePhoto(driver, 'Delivery photo');
  await tap(driver, 'Confirm delivery');
  await expect(driver.getByText('1 change waiting to send')).toBeVisible();

  const owner = await openApp(hauler.owner, 'drivers');
  await tap(owner, /^Dana Driver/);
  await tap(owner, 'Remove from the team');
  await expect(owner.getByText("work done with no signal can't reach you")).toBeVisible();
  await shoot(owner, 'remove-on-road');
  await tap(owner, 'Remove');
  await tap(owner, 'Home', 'tab');
  await expect(owner.getByText('Stops to check')).toBeVisible();
  await shoot(owner, 'unconfirmed');

  await setOffline(driver, false);
  await expect(driver.getByText('Some of your work never reached their office')).toBeVisible();
  await shoot(driver, 'removed-unsent');
  await tap(driver, 'Settings');
  await expectPicture(driver.getByRole('button', { name: 'View: Delivery' }));
});

test('a swap is one stop, and its weight is billed to the old job', async ({ openApp, server, hauler }) => {
  const old = await stopToday(hauler, 'on_site', { pickupDate: hauler.day(1) });
  const booked = await hauler.customer.post(`/jobs/${old.id}/swap`, {
    date: hauler.day(1),
    pickupDate: hauler.day(6),
  });
  const swap = await hauler.takeTo(booked, 'scheduled');
  await server.advance({ days: 1 });

  const driver = await openThenLoseSignal(openApp, hauler, swap);
  await expect(driver.getByRole('heading', { name: '1 stop' })).toBeVisible();
  await tap(driver, 'En route');
  await tap(driver, 'Swapped');
  await takePhoto(driver, 'Delivery photo');
  await driver.getByRole('textbox', { name: 'Weight' }).fill('4.5');
  await tap(driver, 'Confirm swap');
  await expect(driver.getByText(`Picked up ${old.containerCode}`)).toBeVisible();
  await expect(driver.getByText("All of today's stops are done")).toBeVisible();

  await setOffline(driver, false);
  await allSent(driver);
  expect(await reload(hauler, old)).toMatchObject({ status: 'completed', tons: 4.5, finalCents: 47500 });
  expect(await reload(hauler, swap)).toMatchObject({ status: 'on_site', tons: null });
});

test('changes outlast a 401, and wait for the person who made them', async ({ openApp, server, hauler }) => {
  const job = await stopToday(hauler, 'scheduled');
  const other = await hauler.join('admin', 'Avery Admin');
  const phone = await openThenLoseSignal(openApp, hauler, job);
  await deliver(phone);
  await hauler.driver.post('/auth/sign-out');
  await setOffline(phone, false);

  await signInByCode(phone, server, other.user.email);
  await tap(phone, 'Settings', 'tab');
  await tap(phone, 'Sign out');
  expect(await reload(hauler, job)).toMatchObject({ status: 'scheduled' });

  await signInByCode(phone, server, hauler.driver.user.email);
  await expect.poll(() => reload(hauler, job)).toMatchObject({ status: 'on_site' });
});

test('lost replies, errors and a Wi-Fi sign-in page still give each change exactly once', async ({
  openApp,
  hauler,
}) => {
  const job = await stopToday(hauler, 'scheduled');
  const driver = await openApp(hauler.driver, '', WITH_CAMERA);
  const mishaps = [
    (route) => route.fulfill({ status: 429, json: { code: 'too_many_requests', message: 'Wait.' } }),
    (route) => route.fulfill({ contentType: 'text/html', body: '<p>Accept the terms</p>' }),
    (route) => route.fetch().then(() => route.abort()),
    (route) => route.continue(),
    (route) => route.fetch().then(() => route.abort()),
  ];
  await driver.route('**/jobs/*/status', (route) => (mishaps.shift() ?? (() => route.continue()))(route));
  await deliver(driver);

  await expect.poll(() => mishaps.length, { timeout: 60_000 }).toBe(0);
  await allSent(driver);
  const delivered = await reload(hauler, job);
  expect([countOf(delivered, 'en_route_drop'), countOf(delivered, 'on_site')]).toEqual([1, 1]);
  expect(delivered.alerts).toEqual([]);
});

test("two tabs don't erase each other's changes", async ({ openApp, hauler }) => {
  const jobs = [
    await stopToday(hauler, 'scheduled'),
    await stopToday(hauler, 'scheduled', { address: '9 Oak Ave, Austin, TX 78701' }),
  ];
  const first = await openThenLoseSignal(openApp, hauler, jobs[0]);
  const phone = first.context();
  const tabs = [first, await phone.newPage()];
  await tabs[1].goto(`/app/stops/${jobs[1].id}`);
  await expect(tabs[1].getByText('Gate code 4711').filter({ visible: true })).toBeVisible();
  for (const tab of tabs) {
    await tab.bringToFront();
    await tap(tab, 'En route');
    await expect(tab.getByText('Saved on this phone')).toBeVisible();
    await tab.close();
  }

  await phone.setOffline(false);
  await (await phone.newPage()).goto('/app/');
  for (const job of jobs)
    await expect.poll(() => reload(hauler, job)).toMatchObject({ status: 'en_route_drop' });
});

test("with no signal overnight, tomorrow's stops become today's", async ({ openApp, hauler }) => {
  const job = await stopToday(hauler, 'scheduled');
  await stopToday(hauler, 'scheduled', { dropDate: hauler.day(1), address: '9 Oak Ave, Austin, TX 78701' });
  const driver = await openThenLoseSignal(openApp, hauler, job);
  await tap(driver, 'Tomorrow (1)', 'radio');
  await expect(stopCard(driver, '9 Oak Ave')).toBeVisible();

  await driver.clock.setSystemTime(Date.now() + 20 * HOUR_MS);
  await driver.reload();
  await expect(driver.getByRole('radio', { name: 'Today (2)' })).toBeChecked();
  await expect(stopCard(driver, job.address)).toContainText('Overdue since Mon, Mar 1');
});

test('a delivery refused for its container is redone with the same photo', async ({ openApp, hauler }) => {
  const elsewhere = await stopToday(hauler, 'on_site', { address: '9 Oak Ave, Austin, TX 78701' });
  const job = await stopToday(hauler, 'en_route_drop');
  const driver = await openApp(hauler.driver, '', WITH_CAMERA);
  await tap(driver, 'Delivered');
  await takePhoto(driver, 'Delivery photo');
  await tap(driver, 'Change the container');
  await tap(driver, elsewhere.containerCode, 'radio');
  await expect(driver.getByText(/is recorded as still on a site/)).toBeVisible();
  await tap(driver, 'Confirm delivery');
  await expect(driver.getByText(/The office has been alerted/)).toBeVisible();

  await tap(driver, 'Delivered');
  await expect(driver.getByRole('button', { name: 'View: Delivery photo' })).toBeVisible();
  await tap(driver, 'Confirm delivery');
  await expect
    .poll(() => reload(hauler, job))
    .toMatchObject({ status: 'on_site', containerCode: job.containerCode });
});

test('setting out for a job that was cancelled meanwhile leaves nothing to send', async ({
  openApp,
  hauler,
}) => {
  const job = await stopToday(hauler, 'scheduled');
  const driver = await openApp(hauler.driver);
  await expect(driver.getByRole('button', { name: 'En route' })).toBeVisible();
  await driver.context().setOffline(true);
  await tap(driver, 'En route');
  await hauler.move(hauler.owner, job, 'cancelled');
  await driver.context().setOffline(false);

  await expect(driver.getByRole('button', { name: 'Got it' })).toBeVisible();
  await allSent(driver);
});
