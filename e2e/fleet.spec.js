import { expect, expectAccessible, shoot, tap, test } from './support/fixtures.js';

const container = (page, code) => page.getByRole('button', { name: new RegExp(`^${code},`) });
const codeField = (page, number) => page.getByRole('textbox', { name: `Container ${number} code` });

test.describe('with no containers', () => {
  test.use({ haulerOptions: { containers: 0 } });

  test('the owner adds several at once, and a repeated code is refused beside its field', async ({
    hauler,
    openApp,
  }) => {
    const page = await openApp(hauler.owner, 'fleet');
    await expect(page.getByText('No containers yet')).toBeVisible();
    await shoot(page, 'fleet-empty');
    await tap(page, 'Add containers');
    await tap(page, 'One more');
    await tap(page, 'One more');
    await expect(codeField(page, 3)).toHaveValue('20-03');

    await codeField(page, 1).fill('Big Red');
    await codeField(page, 3).fill(' bigred');
    await tap(page, 'Add 3 containers');
    await expect(page.getByText('The code bigred is already in use')).toBeVisible();
    await expect(codeField(page, 3)).toHaveAttribute('aria-invalid', 'true');
    await expect(codeField(page, 1)).toHaveValue('Big Red');
    await expectAccessible(page);
    await shoot(page, 'fleet-add');

    await codeField(page, 3).fill('Big Blue');
    await tap(page, 'Add 3 containers');
    for (const code of ['Big Red', '20-02', 'Big Blue'])
      await expect(container(page, code)).toContainText('Available');
  });
});

test('a container on site shows where it is, and its job blocks retiring it', async ({ hauler, openApp }) => {
  const job = await hauler.takeTo(await hauler.book(), 'on_site');
  const page = await openApp(hauler.owner, 'fleet');
  await expect(container(page, job.containerCode)).toContainText('On site');
  await expect(container(page, job.containerCode)).toContainText('1100 Congress Ave');
  await expectAccessible(page);
  await shoot(page, 'fleet');

  await container(page, job.containerCode).tap();
  await tap(page, 'Retired', 'radio');
  await tap(page, 'Save');
  await expect(page.getByText(`${job.containerCode} is needed for job #${job.number}`)).toBeVisible();
  await expectAccessible(page);
  await shoot(page, 'fleet-blocked');
});

test('before maintenance the owner sees which bookings it leaves short', async ({ hauler, openApp }) => {
  const jobs = [await hauler.book(), await hauler.book()];
  const page = await openApp(hauler.owner, 'fleet');
  await container(page, 'C-2').tap();
  await tap(page, 'Maintenance', 'radio');
  await tap(page, 'Save');
  for (const job of jobs)
    await expect(page.getByRole('alert')).toContainText(`#${job.number} · Casey Customer`);
  await shoot(page, 'fleet-short');

  await tap(page, 'Save anyway');
  await expect(container(page, 'C-2')).toContainText('Maintenance');
  await tap(page, 'Availability', 'radio');
  await expect(page.getByLabel(/1 free/).first()).toBeVisible();
  await expectAccessible(page);
  await shoot(page, 'fleet-calendar');
});

test('the owner renames and retires a free container', async ({ hauler, openApp }) => {
  const page = await openApp(hauler.owner, 'fleet');
  await container(page, 'C-1').tap();
  await page.getByRole('textbox', { name: 'Code' }).fill('Old Rusty');
  await tap(page, 'Retired', 'radio');
  await tap(page, 'Save');
  await expect(container(page, 'Old Rusty')).toContainText('Retired');
  await expect(page.getByText('In the yard: 1 · On site: 0')).toBeVisible();
});
