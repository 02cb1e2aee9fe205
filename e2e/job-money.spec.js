import { GOOD_CARD, uploadPhoto } from '../server/testing/hauler.js';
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

test.use(onMonday());

test('a refund is part or all of what was paid, and never more', async ({ hauler, openApp }) => {
  const job = await hauler.takeTo(await hauler.book(), 'accepted');
  const page = await openApp(hauler.owner, `jobs/${job.id}`);
  await chooseAction(page, 'Refund');
  await fill(page, 'Reason', 'We were late');
  await fill(page, 'Amount, with tax', '500');
  await expect(sheetOf(page).getByRole('alert')).toContainText('$433.00');
  await fill(page, 'Amount, with tax', '12,50');
  await tap(page, 'Refund');
  await expect(sheetOf(page).getByRole('alert')).toContainText('could be read two ways');
  await fill(page, 'Amount, with tax', '33');
  await shoot(page, 'refund');
  await confirm(page, 'Refund $33.00');
  await expect(page.getByRole('button', { name: /^Credit note/ })).toContainText('$33.00');
  const customer = await openApp(hauler.customer, `orders/${job.id}`);
  for (const reader of [page, customer]) {
    await expect(reader.getByTestId('price-lines')).toContainText(
      'Refund: We were late-$30.48Subtotal$369.52Tax (8.25%)$30.48Total$400.00',
    );
    await reader.getByTestId('price-lines').scrollIntoViewIfNeeded();
  }
  await shoot(page, 'bill');
  await shoot(customer, 'order-bill');

  await chooseAction(page, 'Refund');
  await tap(page, 'Everything: $400.00', 'checkbox');
  await fill(page, 'Reason', 'Goodwill');
  await confirm(page, 'Refund $400.00');
  await expectState(page, 'Refunded');
  await expect(shown(page, /^Payment · Visa/)).toBeVisible();
  expect(await reload(hauler, job)).toMatchObject({ paidCents: 0, invoices: [{ state: 'void' }] });
});

test('cancelling a job paid in cash leaves a refund to hand back and record', async ({ hauler, openApp }) => {
  const job = await hauler.takeTo(await phoneBooking(hauler), 'accepted');
  const page = await openApp(hauler.owner, `jobs/${job.id}`);
  await chooseAction(page, 'Record cash or check');
  await shoot(page, 'payment');
  await confirm(page, 'Record payment');
  await expectState(page, 'Paid');

  await chooseAction(page, 'Cancel job');
  await expect(sheetOf(page)).toContainText('$433.00');
  await confirm(page, /^Yes, cancel job/);
  await expectState(page, /Cancelled.*Refund due/);
  await tap(page, 'Record refund');
  await confirm(page, 'Refund $433.00');
  await expectState(page, 'Refunded');
});

test('what is left after a part payment is on the first screen, with the pay link', async ({
  hauler,
  openApp,
}) => {
  const job = await hauler.takeTo(await phoneBooking(hauler), 'scheduled');
  await hauler.owner.post(`/jobs/${job.id}/pay`, { method: 'check', amountCents: 10000 });
  const page = await openApp(hauler.owner, `jobs/${job.id}`);
  await expectState(page, 'Total $433.00');
  await expect(shown(page, '$333.00 since Mon, Mar 1')).toBeInViewport();
  await shoot(page, 'part-paid');
  await tap(page, 'Share pay link');
  await expect(sheetOf(page)).toContainText('/app/pay/');
});

test('cash entered by mistake is taken back, and is owed again on the same bill', async ({
  hauler,
  openApp,
}) => {
  const job = await hauler.takeTo(await phoneBooking(hauler), 'scheduled');
  await hauler.owner.post(`/jobs/${job.id}/pay`, { method: 'cash', amountCents: 33300 });
  await hauler.owner.post(`/jobs/${job.id}/pay`, { method: 'check', amountCents: 10000 });
  const page = await openApp(hauler.owner, `jobs/${job.id}`);
  await chooseAction(page, 'Payment entered by mistake');
  await tap(page, /^\$333\.00 · Cash/, 'radio');
  await fill(page, 'Note (optional)', 'Meant for another job');
  await expect(sheetOf(page)).toContainText('Left to pay$333.00');
  await shoot(page, 'mistake');
  await expectAccessible(page);
  await confirm(page, 'Take back $333.00');

  await expectState(page, 'Balance due');
  await expect(page.getByTestId('timeline')).toContainText(
    /taken back: entered by mistakeMeant for another job/,
  );
  await shown(page, 'Entered by mistake · Cash').scrollIntoViewIfNeeded();
  await shoot(page, 'mistake-done');
  expect(await reload(hauler, job)).toMatchObject({ totalCents: 43300, paidCents: 10000, creditNotes: [] });
  await tap(page, /^Receipt R-1001-1.*Void/);
  await expect(shown(page, /^This receipt is void/)).toBeVisible();
  await shoot(page, 'mistake-receipt');
});

test('cash that was partly handed back is not taken back, and the sheet says why', async ({
  hauler,
  openApp,
}) => {
  const job = await hauler.takeTo(await phoneBooking(hauler), 'scheduled');
  await hauler.owner.post(`/jobs/${job.id}/pay`, { method: 'cash', amountCents: 43300 });
  await hauler.owner.post(`/jobs/${job.id}/refund`, { amountCents: 2000, reason: 'Late' });
  const page = await openApp(hauler.owner, `jobs/${job.id}`);
  await chooseAction(page, 'Payment entered by mistake');
  await expect(sheetOf(page).getByRole('alert')).toContainText(
    '$20.00 of this payment is recorded as handed back',
  );
});

test('a refund says how much goes to the card, and how much to hand back', async ({ hauler, openApp }) => {
  const job = await hauler.takeTo(await phoneBooking(hauler), 'accepted');
  await hauler.owner.post(`/jobs/${job.id}/pay`, { method: 'cash', amountCents: 30000 });
  const { cardToken } = await hauler.owner.post('/cards', GOOD_CARD);
  await hauler.owner.post(`/jobs/${job.id}/pay`, { cardToken });
  const page = await openApp(hauler.owner, `jobs/${job.id}`);
  await chooseAction(page, 'Refund');
  await fill(page, 'Amount, with tax', '200');
  await fill(page, 'Reason', 'Came late');

  await expect(sheetOf(page)).toContainText(/Back to the card\$133\.00You hand back.*\$67\.00/);
});

test('a doubled tap opens a sheet, and does not also confirm it', async ({ hauler, openApp }) => {
  const job = await hauler.takeTo(await phoneBooking(hauler), 'on_site');
  const page = await openApp(hauler.owner, `jobs/${job.id}`);
  await page.clock.install();
  const button = page.getByRole('button', { name: 'Record cash or check' });
  await button.waitFor();
  await page.clock.pauseAt(Date.now() + 60_000);
  await button.tap();
  await page.clock.runFor(250);

  const { x, y, width, height } = await page.getByRole('button', { name: 'Record payment' }).boundingBox();
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.clock.resume();

  await fill(page, 'Amount received', '100');
  await confirm(page, 'Record payment');
  expect(await reload(hauler, job)).toMatchObject({ paidCents: 10000 });
});

test('an admin types in a card for what is owed', async ({ hauler, openApp }) => {
  const job = await hauler.takeTo(await phoneBooking(hauler), 'accepted');
  const page = await openApp(hauler.owner, `jobs/${job.id}`);
  await chooseAction(page, 'Charge a card');
  await fill(page, 'Card number', '4242424242424242');
  await page.getByRole('textbox', { name: /^Expir/ }).fill('1245');
  await page.getByRole('textbox', { name: /CVC|Security/ }).fill('123');
  await confirm(page, /\$433\.00/);
  await expectState(page, 'Paid');
  await expect(shown(page, /•••• 4242/).first()).toBeVisible();
});

test('a discount on a paid job has its refund on the button', async ({ hauler, openApp }) => {
  const job = await hauler.takeTo(await hauler.book(), 'scheduled');
  const page = await openApp(hauler.owner, `jobs/${job.id}`);
  await chooseAction(page, 'Give a discount');
  await fill(page, 'Amount before tax', '40');
  await fill(page, 'Reason', 'Veteran');
  await confirm(page, 'Apply discount · refund $43.30');
  expect((await hauler.owner.get(`/jobs/${job.id}`)).paidCents).toBe(38970);
});

test('a discount is its own line on the invoice, which can be sent again', async ({ hauler, openApp }) => {
  const job = await hauler.book();
  const page = await openApp(hauler.owner, `jobs/${job.id}`);
  await chooseAction(page, 'Give a discount');
  await fill(page, 'Amount before tax', '40');
  await fill(page, 'Reason', 'Repeat customer');
  await expect(sheetOf(page)).toContainText('Discount: Repeat customer');
  await shoot(page, 'discount');
  await confirm(page, 'Apply discount');
  await tap(page, 'Accept');
  await tap(page, 'Accept and charge $389.70');
  await confirm(page, /^Dana Driver/);

  // This server has no mail, so the invoice opens to be shared instead.
  await chooseAction(page, 'Resend invoice');
  await expect(page).toHaveURL(/documents/);
  await expect(shown(page, 'Discount: Repeat customer')).toBeVisible();
});

test("fees are added from the list or by hand, and a driver's are approved or rejected", async ({
  hauler,
  openApp,
}) => {
  const { owner, driver } = hauler;
  const { id: feeTypeId } = await owner.post('/fee-types', { label: 'Mattress', cents: 4000 });
  const job = await hauler.takeTo(await hauler.book(), 'on_site');
  const report = async () =>
    driver.post(`/jobs/${job.id}/fees`, { feeTypeId, photoId: await uploadPhoto(driver) });
  await report();
  const page = await openApp(owner, `jobs/${job.id}`);

  await expect(shown(page, 'Mattress · $40.00')).toBeVisible();
  await expect(page.getByRole('button', { name: 'View: Mattress' }).locator('img')).toBeVisible();
  await expectAccessible(page);
  await shoot(page, 'detail-fee');
  await tap(page, 'Reject');
  await expect(sheetOf(page)).toContainText('Mattress · $40.00');
  await shoot(page, 'reject-fee');
  await confirm(page, 'Reject fee');
  await expect(shown(page, 'Fee to approve')).toHaveCount(0);
  await report();
  await tap(page, 'Approve');
  await confirm(page, 'Approve · $43.30');

  await chooseAction(page, 'Add a fee');
  await tap(page, 'Mattress · $40.00', 'radio');
  await confirm(page, 'Add fee · $43.30');
  await chooseAction(page, 'Add a fee');
  await fill(page, 'What it is for', 'Permit');
  await fill(page, 'Amount before tax', '20');
  await shoot(page, 'fee');
  await confirm(page, 'Add fee · $21.65');

  const { fees, paidCents } = await reload(hauler, job);
  expect(fees.map(({ state }) => state).sort()).toEqual(['approved', 'approved', 'approved', 'rejected']);
  expect(paidCents).toBe(43300 + 4330 + 4330 + 2165);
});

test('a heavy load is confirmed, then corrected, and only the difference moves', async ({
  hauler,
  openApp,
}) => {
  const job = await hauler.takeTo(await hauler.book(), 'completed');
  await hauler.driver.post(`/jobs/${job.id}/weight`, { tons: 13 });
  const page = await openApp(hauler.owner, `jobs/${job.id}`);
  await tap(page, 'Check the weight');
  await shoot(page, 'weight');
  await confirm(page, 'Save weight · $541.25');
  await expect(shown(page, 'Heavy load to confirm')).toHaveCount(0);

  await chooseAction(page, 'Correct weight');
  await fill(page, 'Weight', '9000');
  await tap(page, 'Save weight');
  await expect(sheetOf(page).getByRole('alert')).toContainText('Did you mean 9000 pounds?');
  await tap(page, 'Pounds', 'radio');
  await expect(sheetOf(page)).toContainText('$460.06');
  await confirm(page, 'Save weight');
  expect(await reload(hauler, job)).toMatchObject({ tons: 4.5, paidCents: 43300 + 8119 });
});

test('late days that were billed can be waived, with the refund shown first', async ({
  server,
  hauler,
  openApp,
}) => {
  const job = await hauler.book();
  await hauler.takeTo(job, 'scheduled');
  await server.advance({ days: 3 });
  await hauler.takeTo(job, 'on_site');
  await server.advance({ days: 9 });
  expect((await hauler.takeTo(job, 'completed')).paidCents).toBe(43300 + 3248);

  const page = await openApp(hauler.owner, `jobs/${job.id}`);
  await chooseAction(page, 'Waive late days');
  await expect(sheetOf(page)).toContainText('$32.48');
  await confirm(page, 'Waive late days');
  expect((await reload(hauler, job)).paidCents).toBe(43300);
});
