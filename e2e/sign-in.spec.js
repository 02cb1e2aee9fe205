import { expect, expectAccessible, shoot, signInByCode, tap, test } from './support/fixtures.js';

const heading = (page, name) => page.getByRole('heading', { name });

test('someone new signs in by email, gives a name and sees the three choices', async ({
  openApp,
  server,
}) => {
  const page = await openApp(null);
  await expect(page.getByRole('radio', { name: 'Phone' })).toBeVisible();
  await shoot(page, 'sign-in');
  await expectAccessible(page);

  await signInByCode(page, server, ' Pat@Example.com', 'Pat Example');

  await expect(heading(page, 'Welcome, Pat')).toBeVisible();
  for (const choice of [/I run a hauling business/, /I'm a driver/, /I'm a customer/]) {
    await expect(page.getByRole('button', { name: choice })).toBeVisible();
  }
  await shoot(page, 'welcome');
  await expectAccessible(page);

  await page.reload();
  await tap(page, 'Sign out');
  await expect(heading(page, 'Sign in or sign up')).toBeVisible();
});

test('a bad number and a wrong code are explained beside their fields', async ({ openApp, server }) => {
  await server.signIn('+15125550142', 'Robin Known');
  const page = await openApp(null);
  await tap(page, 'Phone', 'radio');
  const number = page.getByRole('textbox', { name: 'Mobile number' });
  await number.fill('512 555');
  await tap(page, 'Send code');
  await expect(page.getByRole('alert')).toContainText('phone');
  await expect(number).toHaveValue('512 555');

  await number.fill('512.555.0142');
  await tap(page, 'Send code');
  await expect(page.getByText('(512) 555-0142')).toBeVisible();
  const code = page.getByRole('textbox', { name: '6-digit code' });
  await code.fill(server.lastCode() === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('code');
  await shoot(page, 'code');

  await code.fill(server.lastCode());
  await expect(heading(page, 'Welcome, Robin')).toBeVisible();
});

test('a new code can be asked for after a wait', async ({ openApp, server }) => {
  const page = await openApp(null);
  await page.clock.install();
  await page.getByRole('textbox', { name: 'Email address' }).fill('pat@example.com');
  await tap(page, 'Send code');
  await expect(page.getByRole('button', { name: /Send a new code in/ })).toBeDisabled();

  await page.clock.runFor(31_000);
  await tap(page, 'Send a new code');

  await expect(page.getByText('A new code is on its way.')).toBeVisible();
  expect(server.printed.filter((line) => line.includes('pat@example.com'))).toHaveLength(2);
});

test('offline, sign-in says so and keeps what was typed', async ({ openApp }) => {
  const page = await openApp(null);
  const email = page.getByRole('textbox', { name: 'Email address' });
  await email.fill('pat@example.com');
  await page.context().setOffline(true);
  await tap(page, 'Send code');
  await expect(page.getByRole('alert')).toContainText("You're offline");
  await expect(email).toHaveValue('pat@example.com');

  await page.context().setOffline(false);
  await tap(page, 'Send code');
  await expect(heading(page, 'Enter your code')).toBeVisible();
});

test('a token that the server has ended returns to sign-in', async ({ openApp, server }) => {
  const person = await server.signIn('pat@example.com', 'Pat Example');
  const page = await openApp(person);
  await expect(heading(page, 'Welcome, Pat')).toBeVisible();

  // Closed meanwhile, or a request still under way could meet the 401 first.
  await page.goto('about:blank');
  await person.post('/auth/sign-out');
  await page.goto('/app/');

  await expect(page.getByText('You were signed out.')).toBeVisible();
});

test('the sign-in screen switches to Spanish, and stays so', async ({ openApp }) => {
  const page = await openApp(null);
  await tap(page, 'Español');
  await expect(heading(page, 'Inicia sesión o regístrate')).toBeVisible();
  await page.reload();
  await expect(page.getByRole('button', { name: 'Enviar código' })).toBeVisible();
});

test('the code step says where the code went, and outlasts a reload', async ({ openApp, server }) => {
  const page = await openApp(null);
  await page.getByRole('textbox', { name: 'Email address' }).fill('pat@example.com');
  await tap(page, 'Send code');
  await expect(page.getByText('pat@example.com is printed in its terminal')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify({ ...localStorage })))
    .toContain('pat@example.com');

  await page.reload();
  await page.getByRole('textbox', { name: '6-digit code' }).fill(server.lastCode());

  await expect(heading(page, "What's your name?")).toBeVisible();
});
