import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import App from '../App';
import { toast } from '../services/toast';
import { tokenStore } from '../services/tokenStore';

export { startServer } from './server';

async function saveSession(person) {
  const { user, memberships } = await person.get('/me');
  const fields = { user, memberships, businessId: memberships[0]?.business.id ?? null };
  const session = Object.fromEntries(
    Object.entries(fields).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  await AsyncStorage.setItem('persist:session', JSON.stringify(session));
  await tokenStore.write(person.token);
}

/** Starts the whole app, signed in as `person` and opened by a link to `path`. Null keeps what the phone has. */
export async function openApp(person, path) {
  if (person) await saveSession(person);
  Linking.getInitialURL.mockResolvedValue(path ? `dumpsterhauling://${path}` : null);
  render(<App />);
  // The server is real and answers when it will, so React can't expect each update inside an act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await waitFor(() => expect(screen.toJSON()).not.toBeNull());
}

/** Waits for the control with this name to be enabled, and presses it. */
export async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

export async function type(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

afterEach(() => act(async () => toast.hide()));
