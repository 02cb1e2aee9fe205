import { render } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { openStore } from '../store';

let opened;

/** Renders one part of the app by itself, signed out. */
export async function renderPart(element) {
  opened = await openStore();
  return render(element, { wrapper: ({ children }) => <Provider store={opened.store}>{children}</Provider> });
}

afterEach(() => opened?.close());
