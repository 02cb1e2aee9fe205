import { expect, readyForOffline, shoot, signInByCode, tap, test } from './support/fixtures.js';

const tab = (page, name) => page.getByRole('tab', { name });

test("a business's link keeps its code through sign-in and a reload, and opens booking", async ({
  openApp,
  server,
  hauler,
}) => {
  const page = await openApp(null, hauler.business.link);
  await expect(page.getByText('your link takes you straight in')).toBeVisible();
  await page.reload();
  await expect(page.getByRole('heading', { name: hauler.business.name })).toBeVisible();
  await shoot(page, 'sign-in-from-link');

  await signInByCode(page, server, 'new@example.com', 'Nico New');

  await expect(page).toHaveURL(/\/app\/book$/);
  await expect(page.getByText('20 yd').first()).toBeVisible();

  await tap(page, 'Continue');
  await expect(page.getByRole('heading', { name: "What's going in?" })).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'What size?' })).toBeVisible();
});

test("a hauler's long name leaves room to sign in above the keyboard", async ({ openApp, hauler }) => {
  const name = 'Contenedores y Acarreos Hermanos Fernández-Villanueva del Valle';
  await hauler.owner.patch('/business', { name });
  const page = await openApp(null, hauler.business.link, { viewport: { width: 360, height: 360 } });
  await expect(page.getByRole('heading', { name })).toBeVisible();

  const send = page.getByRole('button', { name: 'Send code' });
  await send.evaluate((button) => button.scrollIntoView({ block: 'end' }));
  await expect(send).toBeInViewport({ ratio: 0.9 });
  await expect(page.getByRole('textbox', { name: 'Email address' })).toBeInViewport({ ratio: 1 });
});

test('a customer joins by typing the business code carelessly', async ({ openApp, server, hauler }) => {
  const page = await openApp(await server.signIn('new@example.com', 'Nico New'));
  await tap(page, /I'm a customer/);
  const code = page.getByRole('textbox', { name: 'Business code' });
  await code.fill('NOSUCH');
  await tap(page, 'Join');
  await expect(page.getByRole('alert')).toContainText('code');
  await shoot(page, 'join');

  await code.fill(hauler.business.joinCode.toLowerCase().replace(/^.../, '$&-'));
  await tap(page, 'Join');

  await expect(page).toHaveURL(/\/app\/book$/);
});

test("an invite link opens the driver's route, and explains itself once used", async ({
  openApp,
  server,
  hauler,
}) => {
  const { link } = await hauler.owner.post('/invites', { role: 'driver' });
  const driver = await openApp(await server.signIn('first@example.com', 'Frankie First'), link);
  await expect(tab(driver, 'Route')).toHaveAttribute('aria-selected', 'true');

  const late = await openApp(await server.signIn('late@example.com', 'Lee Late'), link);
  await expect(late.getByText("This link didn't work")).toBeVisible();
  await tap(late, 'Continue');
  await expect(late.getByRole('heading', { name: 'Welcome, Lee' })).toBeVisible();
});

test("an owner who opens their own business's link stays its owner", async ({ openApp, hauler }) => {
  const page = await openApp(hauler.owner, hauler.business.link);
  await expect(tab(page, 'Home')).toHaveAttribute('aria-selected', 'true');
});

test("a reload keeps the screen, and the browser's back button goes back", async ({ openApp, hauler }) => {
  const page = await openApp(hauler.owner);
  await tab(page, 'Fleet').tap();
  await expect(page).toHaveURL(/\/app\/fleet/);
  await page.goBack();
  await expect(tab(page, 'Home')).toHaveAttribute('aria-selected', 'true');

  await tab(page, 'Settings').tap();
  await expect(page).toHaveURL(/\/app\/settings/);
  await page.reload();
  await expect(tab(page, 'Settings')).toHaveAttribute('aria-selected', 'true');
  await shoot(page, 'owner-tabs');
});

test('a link to a job keeps its address, and goes back to the tabs', async ({ openApp, server, hauler }) => {
  const job = await hauler.book();
  const page = await openApp(hauler.owner, `jobs/${job.id}`);
  await expect(page.getByText(job.instructions)).toBeVisible();
  await expect(page).toHaveURL(`${server.url}/app/jobs/${job.id}`);

  await tap(page, 'Back');
  await expect(tab(page, 'Home')).toHaveAttribute('aria-selected', 'true');
});

test("a link to another role's screen opens one's own first screen", async ({ openApp, hauler }) => {
  const page = await openApp(hauler.customer, 'fleet');
  await expect(tab(page, 'Orders')).toHaveAttribute('aria-selected', 'true');
  await shoot(page, 'customer-tabs');
});

test('a removed driver is led back to the three choices', async ({ openApp, hauler }) => {
  const page = await openApp(hauler.driver);
  await expect(tab(page, 'Route')).toBeVisible();
  await hauler.owner.delete(`/drivers/${hauler.driver.user.id}`);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Welcome, Dana' })).toBeVisible();
});

test('the web app reopens with no connection, screens never opened included', async ({ openApp, hauler }) => {
  const first = await openApp(hauler.driver, '', { serviceWorkers: 'allow' });
  await readyForOffline(first);
  const phone = first.context();
  await first.close();
  await phone.setOffline(true);

  const page = await phone.newPage();
  await page.goto('/app/settings');

  await expect(page.getByText('Dana Driver').first()).toBeVisible();
  await expect(page.getByRole('status').filter({ hasText: "You're offline" })).toBeVisible();
  await phone.setOffline(false);
  await expect(page.getByText("You're offline")).toHaveCount(0);
});

test("a link opens booking even when news of the membership beats the join's own reply", async ({
  openApp,
  server,
  hauler,
}) => {
  const page = await openApp(await server.signIn('new@example.com', 'Nico New'));
  let joined;
  const hasJoined = new Promise((resolve) => (joined = resolve));
  await page.route('**/me', (route) => hasJoined.then(() => route.continue()));
  await page.route('**/join', async (route) => {
    const response = await route.fetch();
    joined();
    await page.getByRole('tab', { name: 'Settings' }).waitFor();
    await route.fulfill({ response });
  });
  await page.goto(hauler.business.link);

  await expect(page).toHaveURL(/\/app\/book$/);
});

test("after a link or a reload, the browser's back button stays in the app", async ({ openApp, hauler }) => {
  const job = await hauler.book();
  const page = await openApp(hauler.owner, `jobs/${job.id}`);
  await tap(page, 'Actions');
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page).toHaveURL(new RegExp(job.id));

  await page.reload();
  await expect(page.getByText(job.instructions)).toBeVisible();
  await page.goBack();
  await expect(tab(page, 'Home')).toHaveAttribute('aria-selected', 'true');
});
