import path from 'node:path';
import { uploadPhoto } from '../server/testing/hauler.js';
import { connectMail } from '../server/testing/mail.js';
import { expect, expectAccessible, shoot, tap, test } from './support/fixtures.js';

const MARKUP = '<b>Peña</b> & <img src=x onerror="alert(1)">';

test('a customer opens an invoice and prints it, with markup still text', async ({ hauler, openApp }) => {
  const { owner, customer } = hauler;
  await owner.patch('/business', {
    phone: '512-555-0188',
    email: 'office@example.com',
    address: '9 Yard Rd, Austin, TX 78702',
  });
  await customer.patch('/me', { name: MARKUP });
  const job = await hauler.takeTo(await hauler.book({ instructions: MARKUP }), 'on_site');
  await owner.post(`/jobs/${job.id}/fees`, {
    label: 'Mattress',
    cents: 4000,
    photoId: await uploadPhoto(owner),
  });

  const page = await openApp(customer, `orders/${job.id}`);
  await expect(page.getByText(MARKUP)).toBeVisible();
  await tap(page, /^Invoice INV-0002/);
  await expect(page.getByText('Test payment: no real money moved.')).toBeVisible();
  await expect(page.getByText(MARKUP).filter({ visible: true })).toHaveCount(1);
  await expect(page.getByRole('button', { name: 'Send by email' })).toHaveCount(0);
  await expectAccessible(page);
  await shoot(page, 'invoice');

  await page.evaluate(() => {
    // A frame's load reaches this listener before the app's own, which prints.
    const replacePrint = ({ target }) => {
      if (target.contentWindow) target.contentWindow.print = () => (window.printed = target.srcdoc);
    };
    document.addEventListener('load', replacePrint, true);
  });
  await tap(page, 'Share PDF');
  const html = await (await page.waitForFunction(() => window.printed)).jsonValue();
  const printed = page.frameLocator('iframe');
  await expect(printed.locator('.lines')).toContainText(/Mattress\s*\$40\.00/);
  await expect(printed.locator('body')).toContainText(MARKUP);
  await expect(printed.locator('img')).toHaveJSProperty('naturalWidth', 64);
  await expect(printed.locator('b')).toHaveCount(0);

  const paper = await page.context().newPage();
  await paper.setContent(html);
  const { SHOTS_DIR } = process.env;
  const pdf = await paper.pdf({ path: SHOTS_DIR && path.join(SHOTS_DIR, 'invoice.pdf') });
  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
});

test('Resend invoice offers Share until mail is set up, and then mails it', async ({
  server,
  hauler,
  openApp,
}) => {
  const job = await hauler.takeTo(await hauler.book(), 'accepted');
  const page = await openApp(hauler.owner, `jobs/${job.id}`);
  await tap(page, 'Actions');
  await tap(page, /^Resend invoice/);
  await expect(page.getByText('INV-0001', { exact: true })).toBeVisible();
  await expect(page.getByText("Email isn't set up on this server")).toBeVisible();
  await expect(page.getByRole('button', { name: 'Share PDF' })).toBeEnabled();
  await shoot(page, 'invoice-unmailable');

  const stops = [];
  const mail = await connectMail({ after: (stop) => stops.push(stop) }, server);
  await tap(page, 'Send by email');
  await expect(page.getByText(`On its way to ${hauler.customer.user.email}`)).toBeVisible();
  await server.advance({});
  await Promise.all(stops.map((stop) => stop()));
  expect(mail.received.map(({ subject }) => subject)).toEqual(['Invoice INV-0001 from Made-up Hauling']);
});
