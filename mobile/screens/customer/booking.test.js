import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { distanceMeters } from '#domain/geo.js';
import { formatDay } from '#domain/localization/index.js';
import { openApp, press, startServer, type } from '../../testing/app';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));
jest.mock('expo-location', () => ({
  Accuracy: { Highest: 5 },
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));
jest.mock('react-native-maps', () => {
  const { Component } = require('react');
  const { View } = require('react-native');
  class MapView extends Component {
    animateCamera() {}
    setCamera() {}
    render() {
      return <View testID="google-map" {...this.props} />;
    }
  }
  return { __esModule: true, default: MapView, Marker: View, Polyline: View, PROVIDER_GOOGLE: 'google' };
});

const ADDRESS = '1100 Congress Ave, Austin, TX 78701';
const HOUSE = { latitude: 30.2747, longitude: -97.7404 };

const fire = (...event) => act(async () => fireEvent(...event));

async function pickDate(label, day) {
  await press(label);
  // The picker answers on the phone's clock, here late in the evening.
  await fire(await screen.findByTestId('date-picker'), 'valueChange', {}, new Date(`${day}T23:30:00`));
  if (Platform.OS === 'ios') await press('Done');
  await screen.findByText(formatDay(day, 'en', 'shortDay'));
}

async function reachThePin({ hasMapsKey }) {
  Constants.expoConfig.extra.hasMapsKey = hasMapsKey;
  const hauler = await (await startServer()).createHauler();
  await openApp(hauler.customer, 'book');
  await press(/^20 yd.*2 available/, 'radio');
  await press('Continue');
  await press('Construction', 'radio');
  await press('Continue');
  await pickDate('Drop-off date', hauler.day(3));
  await pickDate('Pickup date', hauler.day(13));
  await press('Continue');
  await type('Delivery address', ADDRESS);
  await press('Continue');
  await screen.findByText('Mark the spot');
  return hauler;
}

async function payAndGetJob({ owner }) {
  await press('Confirm spot');
  await type('Contact phone', '(512) 555-0142');
  await press('Continue');
  await screen.findByText('$445.00');
  await press('Continue');
  await type('Card number', '4242424242424242');
  await type('Expiration', '1245');
  await type('Security code', '737');
  await press('Pay $481.71');
  await screen.findByText('Booking sent');
  return (await owner.get('/jobs')).items[0];
}

test("with a Maps key, the pin is dragged on Google's imagery and the card is never stored", async () => {
  const hauler = await reachThePin({ hasMapsKey: true });
  expect((await screen.findByTestId('google-map')).props).toMatchObject({
    provider: 'google',
    mapType: 'hybrid',
  });
  const marker = screen.getByLabelText('Drop-off pin');
  expect(marker.props.draggable).toBe(true);
  await fire(marker, 'dragEnd', { nativeEvent: { coordinate: HOUSE } });

  expect(await payAndGetJob(hauler)).toMatchObject({
    lat: HOUSE.latitude,
    lng: HOUSE.longitude,
    pinSource: 'dragged',
    dropDate: hauler.day(3),
    pickupDate: hauler.day(13),
    paymentState: 'authorized',
  });
  expect(JSON.stringify(AsyncStorage.setItem.mock.calls)).not.toMatch(/4242 ?4242|cvc/);
});

test('with no key, the plain map is drawn, and its pin follows a finger', async () => {
  const hauler = await reachThePin({ hasMapsKey: false });
  expect(screen.queryByTestId('google-map')).toBeNull();
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  await press('Use my location');
  await screen.findByText(/^Location isn't allowed/);

  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { ...HOUSE, accuracy: 5 } });
  await press('Use my location');
  await screen.findByText('Set by GPS');
  const touchAt = (pageX) => ({ nativeEvent: { touches: [{ pageX, pageY: 300 }] } });
  for (const [event, x] of [
    ['responderGrant', 100],
    ['responderMove', 160],
    ['responderRelease', 160],
  ]) {
    await fire(screen.getByLabelText('Drop-off pin'), event, touchAt(x));
  }

  const job = await payAndGetJob(hauler);
  expect(job.pinSource).toBe('device');
  expect(distanceMeters(job, { lat: HOUSE.latitude, lng: HOUSE.longitude })).toBeCloseTo(30, 0);
});
