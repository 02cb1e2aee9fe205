import { expect, expectAccessible, shoot, signInByCode, tap, test } from './support/fixtures.js';

test('one tap shares an invite, and whoever opens it appears in the list', async ({
  openApp,
  server,
  hauler,
}) => {
  await hauler.owner.delete(`/drivers/${hauler.driver.user.id}`);
  const page = await openApp(hauler.owner, 'drivers');
  await expect(page.getByText('No drivers yet')).toBeVisible();
  await shoot(page, 'drivers-empty');
  await page.evaluate(() => {
    navigator.share = async ({ text }) => void (window.shared = text);
  });

  await tap(page, 'Add driver');
  await expect(page.getByRole('heading', { name: 'Open invites' })).toBeVisible();
  const [link] = /http\S+/.exec(await page.evaluate(() => window.shared));
  await signInByCode(await openApp(null, link), server, 'sam@example.com', 'Sam Newhire');

  await expect(page.getByRole('button', { name: /Sam Newhire/ })).toContainText('Idle');
  await expect(page.getByRole('heading', { name: 'Open invites' })).toBeHidden();
});

test("with no share sheet an admin's invite is copied, and it can be withdrawn", async ({
  openApp,
  hauler,
}) => {
  await hauler.join('driver', 'María de los Ángeles Fernández-Villanueva');
  const page = await openApp(hauler.owner, 'drivers', { permissions: ['clipboard-read', 'clipboard-write'] });
  await tap(page, 'Invite an admin');
  await expect(page.getByText('Copied.')).toBeVisible();
  const [{ code, link, role }] = (await hauler.owner.get('/invites')).items;
  expect(role).toBe('admin');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(link);
  await shoot(page, 'drivers');
  await expectAccessible(page);

  await tap(page, `Withdraw invite ${code}`);
  await expect(page.getByRole('heading', { name: 'Open invites' })).toBeHidden();
  expect((await hauler.owner.get('/invites')).items).toEqual([]);
});

test('a driver shows as en route by itself, and removal unassigns and locks them out', async ({
  openApp,
  hauler,
}) => {
  const job = await hauler.takeTo(await hauler.book(), 'scheduled');
  const page = await openApp(hauler.owner, 'drivers');
  const driversPhone = await openApp(hauler.driver, 'settings');
  const row = page.getByRole('button', { name: /Dana Driver/ });
  await expect(row).toContainText('Idle');
  await hauler.takeTo(job, 'en_route_drop');
  await expect(row).toContainText('En route');

  await row.tap();
  await shoot(page, 'crew-sheet');
  await tap(page, 'Remove from the team');
  await expect(page.getByText('their open job goes back to unassigned')).toBeVisible();
  await tap(page, 'Remove');

  await expect(page.getByText('No drivers yet')).toBeVisible();
  await expect(driversPhone.getByRole('heading', { name: 'Welcome, Dana' })).toBeVisible();
  await driversPhone.reload();
  await expect(driversPhone.getByText(`You no longer have access to ${hauler.business.name}`)).toBeVisible();
  await shoot(driversPhone, 'removed');
  expect(await hauler.owner.get(`/jobs/${job.id}`)).toMatchObject({ status: 'accepted', driverId: null });
});

test('a removed driver who lands in a business of their own is told why', async ({ openApp, hauler }) => {
  const { driver, owner, business } = hauler;
  const page = await openApp(driver);
  await expect(page.getByRole('button', { name: /^Notifications.*live/ })).toBeVisible();
  await driver.post('/businesses', { name: 'Dana Hauls', timezone: 'America/Chicago', taxRatePct: 0 });
  await owner.delete(`/drivers/${driver.user.id}`);

  await expect(page.getByText(`You no longer have access to ${business.name}`)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Dana Hauls' })).toBeVisible();
});
