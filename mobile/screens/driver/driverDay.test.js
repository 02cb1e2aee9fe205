import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { Directory, File, Paths } from 'expo-file-system';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { config } from '../../config';
import { durableText } from '../../services/durableText';
import { photoFiles } from '../../services/photoFiles';
import sampleOutbox from '../../store/outbox/samples/format-1.json';
import { OUTBOX_KEY } from '../../store/outbox/storage';
import { openApp, press, startServer, type } from '../../testing/app';
import { PIXEL, sendFormsFromNode } from '../../testing/photos';

jest.mock('expo-camera', () => require('../../testing/photos').camera);
jest.mock('expo-image-picker', () => require('../../testing/photos').picker);
jest.mock('expo-image-manipulator', () => require('../../testing/photos').manipulator);

beforeEach(() => {
  sendFormsFromNode();
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

async function dayWithOneStop(status, fields) {
  const server = await startServer({ now: '2027-03-01T16:00:00.000Z' });
  const hauler = await server.createHauler({ rules: { minLeadHours: 0 } });
  const today = hauler.day(0);
  const job = await hauler.takeTo(
    await hauler.book({ dropDate: today, pickupDate: today, ...fields }),
    status,
  );
  const expectJob = (expected) =>
    waitFor(async () => expect(await hauler.owner.get(`/jobs/${job.id}`)).toMatchObject(expected));
  return { server, hauler, job, expectJob };
}

const keptPhotos = () => new Directory(Paths.document, 'unsent-photos').list();

function setSignal(server, isConnected) {
  // Nothing can listen on port 0.
  config.serverUrl = isConnected ? server.url : 'http://127.0.0.1:0';
  return act(async () => NetInfo.addEventListener.mock.lastCall[0]({ isConnected }));
}

test('a driver delivers with no signal, restarts, and picks up with a weight', async () => {
  const { server, hauler, expectJob } = await dayWithOneStop('scheduled');
  await openApp(hauler.driver);
  await press('Navigate');
  expect(openURL).toHaveBeenLastCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=30.2747%2C-97.7404&dirflg=d',
      android: 'geo:0,0?q=30.2747%2C-97.7404',
    }),
  );

  await setSignal(server, false);
  await press('En route');
  await press('Delivered');
  await press('Take photo: Delivery photo');
  await press('Take the photo');
  await screen.findByRole('button', { name: 'Retake' });
  await press('Confirm delivery');
  await screen.findByText('2 changes waiting to send');
  await waitFor(() => expect(screen.queryByText('Confirm delivery')).toBeNull());
  expect(keptPhotos()).toHaveLength(1);

  screen.unmount();
  await openApp(null);
  await screen.findByText('2 changes waiting to send');
  await setSignal(server, true);
  await expectJob({ status: 'on_site' });
  await waitFor(() => expect(keptPhotos()).toHaveLength(0));

  await press('En route');
  await press('Picked up');
  await type('Weight', '4.5');
  await press('Confirm pickup');
  await expectJob({ status: 'completed', finalCents: 47500 });
});

test('with the camera denied and the disk full, the form keeps its photo until it can be saved', async () => {
  const { hauler, job, expectJob } = await dayWithOneStop('en_route_drop', { pinSource: 'zip_centre' });
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await openApp(hauler.driver);
  await press('Navigate');
  expect(openURL).toHaveBeenLastCalledWith(expect.stringContaining(encodeURIComponent(job.address)));

  await press('Delivered');
  await press('Take photo: Delivery photo');
  await press('Choose from library');
  await screen.findByRole('button', { name: 'Retake' });

  const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
  const full = jest.spyOn(durableText, 'update').mockRejectedValue(new Error('Disk full'));
  await press('Confirm delivery');
  await screen.findByText(/couldn't be saved on the phone/);
  await expectJob({ status: 'en_route_drop' });
  [full, quiet].forEach((spy) => spy.mockRestore());

  await press('Confirm delivery');
  await expectJob({ status: 'on_site' });
});

test('a queue stored in format 1 is sent, and its refused change keeps its photo', async () => {
  const { hauler, job, expectJob } = await dayWithOneStop('scheduled');
  const ids = {
    'sample-user': hauler.driver.user.id,
    'sample-business': hauler.business.id,
    'sample-job': job.id,
  };
  await AsyncStorage.setItem(
    OUTBOX_KEY,
    JSON.stringify(sampleOutbox).replace(/sample-(user|business|job)/g, (name) => ids[name]),
  );
  const shot = new File(Paths.cache, 'sample.jpg');
  shot.write(PIXEL);
  for (const name of ['delivery-photoId.jpg', 'fee-photoId.jpg']) await photoFiles.keep(name, shot.uri);

  await openApp(hauler.driver);
  await expectJob({ status: 'on_site' });
  await screen.findByText(/What you recorded is still on this phone/);
  await waitFor(() => expect(keptPhotos().map(({ name }) => name)).toEqual(['fee-photoId.jpg']));

  await press('Delete');
  await press('Delete for good');
  await waitFor(() => expect(keptPhotos()).toHaveLength(0));
});

async function dragFirstDown(job) {
  const layout = { height: 100 };
  for (const handle of await screen.findAllByTestId(/^drag-/, { includeHiddenElements: true })) {
    await act(async () => fireEvent(handle, 'layout', { nativeEvent: { layout } }));
  }
  const path = [300, 300, 340, 380, 380].map((absoluteY) => ({ absoluteY }));
  await act(async () => fireGestureHandler(getByGestureTestId(`drag-${job.id}`), path));
}

test.each([
  ['the buttons', (job) => press(`Move down: ${job.address}`)],
  ['a drag', dragFirstDown],
])('stops are put in order with %s', async (_way, moveDown) => {
  const { hauler, expectJob, job } = await dayWithOneStop('scheduled');
  const second = await hauler.book({ dropDate: hauler.day(0), address: '9 Oak Ave, Austin, TX 78701' });
  await hauler.takeTo(second, 'scheduled');
  await openApp(hauler.driver);

  await press('Reorder');
  await moveDown(job);
  await press('Save order');
  await expectJob({ stopOrder: 2 });
});
