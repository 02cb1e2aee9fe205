import { act, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { Modal } from 'react-native';
import { openApp, press, startServer } from '../testing/app';
import { pathOfLink } from './links';

test.each([
  ['https://book.example.com/app/join/AB12CD', 'join/AB12CD'],
  ['http://192.168.1.20:3000/app/jobs?view=new', 'jobs?view=new'],
  ['dumpsterhauling://join/AB12CD', 'join/AB12CD'],
  ['exp://192.168.1.20:8081/--/jobs/7', 'jobs/7'],
  ['exp://192.168.1.20:8081', null],
  ['https://book.example.com/app/', null],
  [null, null],
])('%s opens %s', (link, path) => {
  expect(pathOfLink(link)).toBe(path);
});

test('an invite that arrives while the app is open makes a driver, who stays signed in', async () => {
  const server = await startServer();
  const { owner } = await server.createHauler();
  const { link } = await owner.post('/invites', { role: 'driver' });
  await openApp(await server.signIn('new@example.com', 'Nico New'));
  await screen.findByText('Welcome, Nico');

  const [, onLink] = Linking.addEventListener.mock.lastCall;
  await act(async () => onLink({ url: link }));
  await screen.findByRole('tab', { name: 'Route', selected: true });

  screen.unmount();
  await openApp(null);
  expect(await screen.findByRole('tab', { name: 'Route', selected: true })).toBeOnTheScreen();
});

test("Android's back button closes a sheet", async () => {
  const server = await startServer();
  await openApp(await server.signIn('new@example.com', 'Nico New'));
  await press(/I'm a driver/);
  await screen.findByText('Join your team');

  await act(async () => screen.UNSAFE_getByType(Modal).props.onRequestClose());

  expect(screen.queryByText('Join your team')).toBeNull();
});
