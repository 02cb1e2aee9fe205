import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Buffer } from 'node:buffer';
import { openApp, press, startServer } from '../../testing/app';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

test('the export is written to a file and opens in the share sheet, again after a failure', async () => {
  const server = await startServer();
  const hauler = await server.createHauler();
  const job = await hauler.book();
  await openApp(hauler.owner, 'analytics');
  await screen.findByLabelText(/^Orders: 1\./);
  await press('Export CSV');

  shareAsync.mockRejectedValueOnce(new Error('No app took the file'));
  await press('Export jobs');
  await screen.findByText(/couldn't be saved or shared/);
  await press('Export jobs');
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(2));

  const [uri, options] = shareAsync.mock.calls[1];
  expect(uri).toMatch(new RegExp(`^file://.*/jobs-${hauler.day(-29)}-to-${hauler.day(0)}\\.csv$`));
  expect(options).toMatchObject({ mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  const lines = Buffer.from(await new File(uri).bytes())
    .toString()
    .split('\r\n');
  expect(lines).toEqual([
    expect.stringMatching(/^\uFEFFNumber,/),
    expect.stringMatching(new RegExp(`^${job.number},.*,Casey Customer,.*,20 yd,.*,Requested,,433,`)),
    '',
  ]);
  expect(screen.queryByText(/couldn't be saved or shared/)).toBeNull();
});

test('a chart draws once it has a width, and spells out the bar that is touched', async () => {
  const hauler = await (await startServer()).createHauler();
  await hauler.book();
  await openApp(hauler.owner, 'analytics');
  const chart = await screen.findByLabelText(/^Orders per day/);
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });
  expect(chart.findAllByType('RNSVGPath')).toHaveLength(2);
  expect(screen.getByText(/: 1 order$/)).toBeTruthy();
  fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 40 } });
  expect(screen.getByText(/: 0 orders$/)).toBeTruthy();
});
