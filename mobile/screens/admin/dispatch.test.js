import { screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { openApp, press, startServer, type } from '../../testing/app';

async function oneBooking() {
  const hauler = await (await startServer()).createHauler();
  return { hauler, job: await hauler.book() };
}

test('from Home, the owner accepts a request and assigns a driver', async () => {
  const { hauler, job } = await oneBooking();
  await openApp(hauler.owner);

  await press('Accept, job 1001');
  await press('Accept and charge $433.00');
  await press(/Dana Driver/);
  await screen.findByText('Dana Driver has job #1001');
  await screen.findByRole('button', { name: 'Scheduled: 1' });

  expect(await hauler.owner.get(`/jobs/${job.id}`)).toMatchObject({ status: 'scheduled', paidCents: 43300 });
});

test('a link opens Job detail, where the owner refunds part and calls the customer', async () => {
  const { hauler, job } = await oneBooking();
  await hauler.takeTo(job, 'accepted');
  await openApp(hauler.owner, `jobs/${job.id}`);

  await press('Actions');
  await press(/Refund/);
  await type('Amount, with tax', '$33');
  await type('Reason', 'We were late');
  await press('Refund $33.00');
  await screen.findByText('Refund recorded');
  await screen.findByRole('button', { name: /Credit note/ });
  expect((await hauler.owner.get(`/jobs/${job.id}`)).paidCents).toBe(40000);

  Linking.openURL.mockRejectedValueOnce(new Error('No app handles tel:'));
  await press('Call Casey Customer');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+15125550100');
  await screen.findByText(/The number is \(512\) 555-0100/);
});

test('the owner takes back the earlier of two entries, which is then owed on the same bill', async () => {
  const { owner, book, takeTo } = await (await startServer()).createHauler();
  const customer = { name: 'Pat Caller', phone: '512-555-0142' };
  const job = await takeTo(await book({ by: owner, card: null, customer }), 'scheduled');
  await owner.post(`/jobs/${job.id}/pay`, { method: 'cash', amountCents: 33300 });
  await owner.post(`/jobs/${job.id}/pay`, { method: 'check', amountCents: 10000 });
  await openApp(owner, `jobs/${job.id}`);

  await press('Actions');
  await press(/Payment entered by mistake/);
  await screen.findByRole('button', { name: 'Take back $100.00' });
  await press(/\$333\.00 · Cash/, 'radio');
  await type('Note (optional)', 'Meant for another job');
  await press('Take back $333.00');
  await screen.findByText('Payment taken back');
  await screen.findByText('Entered by mistake · Cash');

  const after = await owner.get(`/jobs/${job.id}`);
  expect(after).toMatchObject({ totalCents: 43300, paidCents: 10000, balanceCents: 33300, creditNotes: [] });
  expect(after.events.at(-1)).toMatchObject({ kind: 'payment_voided', note: 'Meant for another job' });

  await press(/\$333\.00 · .* · Void/);
  await screen.findByText(/^This receipt is void/);
});
