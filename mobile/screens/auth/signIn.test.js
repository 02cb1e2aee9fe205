import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { tokenStore } from '../../services/tokenStore';
import { openApp, press, startServer, type } from '../../testing/app';

test('someone new signs in, and the token is kept in the secure store alone', async () => {
  const server = await startServer();
  await openApp(null);

  await type('Email address', 'pat@example.com');
  await press('Send code');
  await screen.findByText('Enter your code');
  await type('6-digit code', await server.lastCode());
  await type('Full name', 'Pat Example');
  await press('Continue');
  await screen.findByText('Welcome, Pat');

  const token = await tokenStore.read();
  expect(token).toBeTruthy();
  const saved = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(saved)).not.toContain(token);
});
