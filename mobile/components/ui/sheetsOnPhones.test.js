import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, ScrollView, Text, TextInput, View } from 'react-native';
import { SheetScrollView } from './Keyboard';
import { NativeModal } from './NativeModal';

const modal = (name, children) => (
  <NativeModal key={name}>
    <Text>{name}</Text>
    {children}
  </NativeModal>
);
const open = (first) => render(first, { wrapper: View });
const shown = () => screen.queryAllByText(/./).map(({ props }) => props.children);
const wait = () => act(() => jest.runOnlyPendingTimers());

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.runOnlyPendingTimers();
  jest.useRealTimers();
});

test('on iOS, a modal that replaces another waits until that one has gone', () => {
  open(modal('Accept'));
  expect(shown()).toEqual(['Accept']);

  screen.rerender(modal('Assign'));
  expect(shown()).toEqual(Platform.select({ ios: [], android: ['Assign'] }));
  wait();
  expect(shown()).toEqual(['Assign']);
});

test('a modal that is closed while it waits holds up no other', () => {
  open(modal('First'));
  screen.rerender(modal('Second'));
  screen.rerender(modal('Third'));
  wait();
  expect(shown()).toEqual(['Third']);
});

test('a modal inside another opens at once', () => {
  open(modal('Delivered'));
  screen.rerender(modal('Delivered', modal('Camera')));
  expect(shown()).toEqual(['Delivered', 'Camera']);
});

test('a shrinking sheet scrolls to its focused field, only if the field would be covered', () => {
  const field = { measureLayout: (_within, found) => found(0, 400, 300, 50) };
  const focus = jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field);
  render(<SheetScrollView />);
  const scroller = screen.UNSAFE_getByType(ScrollView);
  const shrinkTo = (height) => fireEvent(scroller, 'layout', { nativeEvent: { layout: { height } } });

  shrinkTo(600);
  expect(scroller.instance.scrollTo).not.toHaveBeenCalled();
  shrinkTo(300);
  expect(scroller.instance.scrollTo).toHaveBeenCalledWith({ y: 190, animated: false });
  focus.mockRestore();
});
