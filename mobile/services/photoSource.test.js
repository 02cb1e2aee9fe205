import { ImageManipulator } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { pickFromLibrary, shrink } from './photoSource';

jest.mock('expo-image-picker', () => require('../testing/photos').picker);
jest.mock('expo-image-manipulator', () => require('../testing/photos').manipulator);

afterEach(() => jest.useRealTimers());

test('on iOS, a picked photo is handed over only once the picker has gone', async () => {
  jest.useFakeTimers();
  const picked = jest.fn();
  pickFromLibrary().then(picked);
  await jest.advanceTimersByTimeAsync(0);
  expect(picked).toHaveBeenCalledTimes(Platform.select({ ios: 0, android: 1 }));
  await jest.runAllTimersAsync();
  expect(picked).toHaveBeenCalledWith(expect.objectContaining({ width: 4032 }));
});

test.each([
  [{ width: 3024, height: 4032 }, [[{ height: 1600 }]]],
  [{ width: 800, height: 600 }, []],
  [{ width: 0, height: 0 }, [[{ width: 1600 }]]],
])('a picture said to be %j is resized by %j', async (size, resized) => {
  const context = { ...ImageManipulator.manipulate(), resize: jest.fn() };
  jest.spyOn(ImageManipulator, 'manipulate').mockReturnValueOnce(context);
  await shrink({ uri: 'file:///picture.heic', ...size });
  expect(context.resize.mock.calls).toEqual(resized);
});
