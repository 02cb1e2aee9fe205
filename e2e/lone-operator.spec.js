import sharp from 'sharp';
import * as booking from './support/booking.js';
import { CALLER, confirm, expectState, fill, shown } from './support/dispatch.js';
import { expect, onMonday, shoot, tap, test } from './support/fixtures.js';

test.use(onMonday());

async function choosePhoto(page, title) {
  const buffer = await sharp({ create: { width: 64, height: 48, channels: 3, background: 'green' } })
    .jpeg()
    .toBuffer();
  await tap(page, `Take photo: ${title}`);
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'Choose from library')]);
  await chooser.setFiles({ name: 'proof.jpg', mimeType: 'image/jpeg', buffer });
  await expect(page.getByRole('button', { name: `Remove: ${title}` })).toBeVisible();
}

test('a lone operator takes a job from phone call to final receipt in one account', async ({
  server,
  hauler,
  openApp,
}) => {
  const { owner, driver, day } = hauler;
  await owner.delete(`/drivers/${driver.user.id}`);
  const page = await openApp(owner, 'jobs');
  const onToNextStop = async (days) => {
    await server.advance({ days });
    await page.clock.setSystemTime(server.app.clock());
    await page.goto('/app/home');
    await tap(page, 'My route (1)');
    await tap(page, /1100 Congress Ave/);
    await tap(page, 'En route');
  };

  await test.step('the call', async () => {
    await tap(page, 'New booking');
    await fill(page, 'Name', CALLER.name);
    await fill(page, 'Phone', CALLER.phone);
    await booking.goOn(page, 'What size?');
    await booking.toPayment(page, [day(2), day(9)]);
    await tap(page, 'Book for $433.00');
    await tap(page, 'Accept');
    await tap(page, 'Accept unpaid');
    await confirm(page, /^Me/);
    await expectState(page, /Scheduled.*Unpaid/);
  });

  await test.step('the drop, paid in cash', async () => {
    await onToNextStop(2);
    await tap(page, 'Delivered');
    await choosePhoto(page, 'Delivery photo');
    await confirm(page, 'Confirm delivery');
    await expect.poll(async () => (await booking.jobsOf(hauler))[0].status).toBe('on_site');
    await page.goto('/app/home');
    await tap(page, 'Record, job 1001');
    await confirm(page, 'Record payment');
  });

  await test.step('the pickup', async () => {
    await onToNextStop(7);
    await tap(page, 'Picked up');
    await confirm(page, 'Confirm pickup');
    await expect.poll(async () => (await booking.jobsOf(hauler))[0].status).toBe('completed');
  });

  await test.step("the landfill's ticket, and a check for the extra weight", async () => {
    await page.goto('/app/home');
    await tap(page, 'Add weight, job 1001');
    await fill(page, 'Weight', '4.5');
    await confirm(page, 'Save weight');
    await tap(page, /\$81\.19 since/);
    await tap(page, 'Record cash or check');
    await tap(page, 'Check', 'radio');
    await confirm(page, 'Record payment');
    await expectState(page, /Completed.*Paid/);
    await shoot(page, 'detail-completed');
    await tap(page, /^Receipt.*\$81\.19/);
    await expect(page).toHaveURL(/documents/);
    await expect(shown(page, '$81.19').first()).toBeVisible();
  });

  const [job] = await booking.jobsOf(hauler);
  expect(job).toMatchObject({
    deliveredDate: day(2),
    pickedUpDate: day(9),
    finalCents: 47500,
    paidCents: 43300 + 8119,
    balanceCents: 0,
  });
  expect(job.invoices.map(({ state }) => state)).toEqual(['paid', 'paid']);
});
