import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { renderPart } from '../../testing/part';
import { PinEditor } from '../map';
import { Field, Notice } from '.';

const announce = AccessibilityInfo.announceForAccessibilityWithOptions;
const said = () => announce.mock.calls.map(([text]) => text);

beforeEach(() => announce.mockClear());

test("a field's error is said once, when it appears", async () => {
  await renderPart(<Field label="Phone" value="5" />);
  screen.rerender(<Field label="Phone" value="5" error="Add the area code." />);
  screen.rerender(<Field label="Phone" value="51" error="Add the area code." />);
  expect(said()).toEqual(['Add the area code.']);
});

test('a refusal is said, and other notices are not', async () => {
  await renderPart(
    <>
      <Notice tone="warning" message="No money moves." />
      <Notice tone="danger" title="Card declined" message="Try another." />
    </>,
  );
  expect(said()).toEqual(['Card declined. Try another.']);
});

test('a nudge of the pin is announced on iOS, and left to the live region on Android', async () => {
  function Editor() {
    const [pin, setPin] = useState({ lat: 30.27, lng: -97.74, pinSource: 'zip_centre' });
    return <PinEditor pin={pin} onChange={setPin} />;
  }
  await renderPart(<Editor />);
  fireEvent.press(screen.getByLabelText('Move the pin 10 ft north'));
  expect(screen.getByText('Moved 10 ft north')).toHaveProp('aria-live', 'polite');
  expect(said()).toEqual(Platform.OS === 'ios' ? ['Moved 10 ft north'] : []);
});
