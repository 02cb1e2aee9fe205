import { allSent, setOffline, stopCard, stopToday, WORKING_DAY } from './support/driving.js';
import { expect, expectAccessible, readyForOffline, shoot, tap, test } from './support/fixtures.js';

test.use({ ...WORKING_DAY, haulerOptions: { ...WORKING_DAY.haulerOptions, containers: 6 } });

const SITES = [
  { address: '1 South St, Austin, TX 78701', lat: 30.22, lng: -97.75 },
  { address: '22400 North Mesquite Canyon Boulevard, Building C, Austin, TX 78701', lat: 30.34, lng: -97.72 },
  { address: '3 Middle St, Austin, TX 78701', lat: 30.28, lng: -97.74 },
];

async function threeStops(hauler) {
  const jobs = [];
  for (const site of SITES) jobs.push(await stopToday(hauler, 'scheduled', site));
  return jobs;
}

const expectSavedOrder = (hauler, jobs) =>
  expect
    .poll(async () => (await hauler.driver.get('/route')).items.map(({ number }) => number))
    .toEqual(jobs.map(({ number }) => number));

/** Drags `handle` by touch to the height `y`, and lets go once `arrived` has resolved. */
async function dragByTouch(page, handle, y, arrived) {
  await handle.hover();
  const from = await handle.boundingBox();
  const session = await page.context().newCDPSession(page);
  const touch = (type, at) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints: at ? [{ x: from.x + 10, y: at }] : [] });
  await touch('touchStart', from.y + 10);
  for (let step = 1; step <= 20; step += 1)
    await touch('touchMove', from.y + 10 + ((y - from.y) * step) / 20);
  await arrived();
  // A finger that lifts while moving flings, and Chrome spends the next tap on stopping that.
  await page.waitForTimeout(200);
  await touch('touchEnd');
}

const handleOf = (page, job) => page.getByTestId(`drag-${job.number}`);
const topOf = async (handle) => (await handle.boundingBox()).y;

test("staff drag a driver's stops into order, and the driver sees it", async ({ openApp, hauler }) => {
  const [south, north, middle] = await threeStops(hauler);
  const driver = await openApp(hauler.driver);
  await expect(driver.getByText(/^About [\d.]+ mi north$/)).toBeVisible();
  await expectAccessible(driver);
  await shoot(driver, 'route');

  const owner = await openApp(hauler.owner, `route?driverId=${hauler.driver.user.id}`);
  await expect(owner.getByRole('heading', { name: "Dana Driver's route" })).toBeVisible();
  await tap(owner, 'Reorder');
  await handleOf(owner, south).hover();
  const first = await topOf(handleOf(owner, south));
  await dragByTouch(owner, handleOf(owner, north), first, async () => {
    // The other stop makes room before the drop.
    await expect.poll(() => topOf(handleOf(owner, south))).toBeGreaterThan(first + 50);
  });
  await tap(owner, 'Save order');

  await expectSavedOrder(hauler, [north, south, middle]);
  await expect(stopCard(driver, north.address)).toHaveAccessibleName(/^1 /);
});

test('a stop held at the edge scrolls the list to its end', async ({ openApp, hauler }) => {
  const jobs = [...(await threeStops(hauler)), ...(await threeStops(hauler))];
  const driver = await openApp(hauler.driver, '', { viewport: { width: 360, height: 640 } });
  await tap(driver, 'Reorder');
  const [first, last] = [jobs[0], jobs.at(-1)].map((job) => handleOf(driver, job));
  await first.hover();
  await expect(last).not.toBeInViewport();

  await dragByTouch(driver, first, 560, () =>
    expect.poll(async () => (await topOf(first)) - (await topOf(last))).toBeGreaterThan(50),
  );
  await expect(first).toBeInViewport();
  await tap(driver, 'Save order');
  await expectSavedOrder(hauler, [...jobs.slice(1), jobs[0]]);
});

test('an order made with the buttons offline is sent later, around a stop that came meanwhile', async ({
  openApp,
  hauler,
}) => {
  const [south, north, middle] = await threeStops(hauler);
  const driver = await openApp(hauler.driver, '', { serviceWorkers: 'allow' });
  await expect(stopCard(driver, south.address)).toBeVisible();
  await readyForOffline(driver);
  await setOffline(driver, true);

  await tap(driver, 'Reorder');
  await tap(driver, `Move down: ${south.address}`);
  await tap(driver, 'Back');
  await tap(driver, 'Keep editing');
  await tap(driver, `Move down: ${south.address}`);
  await expectAccessible(driver);
  await tap(driver, 'Save order');
  await expect(stopCard(driver, south.address)).toHaveAccessibleName(/^3 /);

  const late = await stopToday(hauler, 'scheduled');
  await setOffline(driver, false);
  await allSent(driver);
  await expectSavedOrder(hauler, [north, middle, south, late]);
});

test('a suggested order is shorter, and is used only once accepted', async ({ openApp, hauler }) => {
  const [south, north, middle] = await threeStops(hauler);
  const driver = await openApp(hauler.driver);
  await tap(driver, 'Reorder');
  await tap(driver, 'Suggest order');
  await expect(driver.getByText(/This order is about 4\.\d mi shorter/)).toBeVisible();
  await shoot(driver, 'order');
  await tap(driver, 'Keep mine');
  await expect(driver.getByRole('button', { name: 'Save order' })).toBeDisabled();

  await tap(driver, 'Suggest order');
  await tap(driver, 'Use this order');
  await expectSavedOrder(hauler, [south, middle, north]);
});
