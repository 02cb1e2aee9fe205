import { allSent, setOffline, stopCard, stopToday, WORKING_DAY } from './support/driving.js';
import { expect, expectAccessible, readyForOffline, shoot, tap, test } from './support/fixtures.js';

test.use(WORKING_DAY);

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

async function dragByTouch(page, handle, target) {
  const [from, to] = [await handle.boundingBox(), await target.boundingBox()];
  const session = await page.context().newCDPSession(page);
  const touch = (type, y) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints: y ? [{ x: from.x + 10, y }] : [] });
  await touch('touchStart', from.y + 10);
  await page.waitForTimeout(400);
  for (let step = 1; step <= 20; step += 1) {
    await touch('touchMove', from.y + 10 + ((to.y - from.y) * step) / 20);
    await page.waitForTimeout(30);
  }
  await page.waitForTimeout(400);
  await touch('touchEnd');
}

test("staff drag a driver's stops into order, and the driver sees it", async ({ openApp, hauler }) => {
  const [south, north, middle] = await threeStops(hauler);
  const driver = await openApp(hauler.driver);
  await expect(driver.getByText(/^About [\d.]+ mi north$/)).toBeVisible();
  await expectAccessible(driver);
  await shoot(driver, 'route');

  const owner = await openApp(hauler.owner, `route?driverId=${hauler.driver.user.id}`);
  await expect(owner.getByRole('heading', { name: "Dana Driver's route" })).toBeVisible();
  await tap(owner, 'Reorder');
  const handleOf = (job) => owner.getByTestId(`drag-${job.number}`);
  await handleOf(south).hover();
  await dragByTouch(owner, handleOf(north), handleOf(south));
  await tap(owner, 'Save order');

  await expectSavedOrder(hauler, [north, south, middle]);
  await expect(stopCard(driver, north.address)).toHaveAccessibleName(/^1 /);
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
