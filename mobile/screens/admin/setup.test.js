import { screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { openApp, press, startServer, type } from '../../testing/app';

test("a new business takes the phone's time zone, and opens on its checklist", async () => {
  const owner = await (await startServer()).signIn('olive@example.com', 'Olive Owner');
  await openApp(owner);
  await press(/I run a hauling business/);
  await type('Business name', 'Made-up Hauling');
  await press('Create business');

  await screen.findByText('0 of 4');
  expect(await owner.get('/business')).toMatchObject({ timezone: 'America/Denver' });
});

test('adding a driver opens the share sheet with the invite', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  const { owner } = await (await startServer()).createHauler();
  await openApp(owner, 'drivers');
  await press('Add driver');

  await screen.findByText('Open invites');
  const [{ link }] = (await owner.get('/invites')).items;
  await waitFor(() => expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(link) }));
});

test('the business code is drawn as a QR code', async () => {
  const { owner, business } = await (await startServer()).createHauler();
  await openApp(owner, 'share');
  await screen.findByRole('img', { name: 'QR code of your booking link' });
  expect(screen.getByText(business.joinCode)).toBeTruthy();
});
