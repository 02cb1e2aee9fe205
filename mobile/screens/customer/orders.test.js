import { act, screen, waitFor } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { AppState } from 'react-native';
import { CLOSE } from '#domain/live.js';
import { push } from '../../services/push';
import { openApp, press, startServer } from '../../testing/app';
import { FakeSocket } from '../../testing/FakeSocket';

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/1.pdf' })),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    constructor(...parts) {
      this.uri = parts.join('/');
    }

    move = (destination, options) => mockMove(this.uri, destination.uri, options);
  },
}));
const mockMove = jest.fn(async () => {});

const asServer = (play) => act(async () => play(FakeSocket.last));

async function openOrder(status) {
  const hauler = await (await startServer()).createHauler();
  const job = await hauler.takeTo(await hauler.book(), status);
  await openApp(hauler.customer, `orders/${job.id}`);
  await screen.findByText(`Order #${job.number}`);
  return { ...hauler, job };
}

test('an order follows the socket, and an older version never replaces a newer one', async () => {
  const { customer, job, takeTo } = await openOrder('scheduled');
  const older = await customer.get(`/jobs/${job.id}`);
  await takeTo(job, 'en_route_drop');
  const newer = await customer.get(`/jobs/${job.id}`);

  await asServer((socket) => socket.emit('job.updated', newer));
  expect(await screen.findByRole('heading', { name: 'Dana is on the way' })).toBeOnTheScreen();
  await asServer((socket) => socket.emit('job.updated', older));
  expect(screen.getByRole('heading', { name: 'Dana is on the way' })).toBeOnTheScreen();
});

test('what was missed is loaded after a drop, and the socket is renewed on return from the background', async () => {
  const { job, takeTo } = await openOrder('scheduled');
  await asServer((socket) => socket.drop());
  await takeTo(job, 'on_site');
  await waitFor(() => expect(FakeSocket.last.closed).toBe(false));
  await asServer((socket) => socket.accept());
  await screen.findByRole('heading', { name: 'Ready to fill' });

  const asleep = FakeSocket.last;
  const [, onAppState] = AppState.addEventListener.mock.calls.findLast(([event]) => event === 'change');
  await act(async () => onAppState('active'));
  expect([asleep.closed, FakeSocket.last.closed]).toEqual([true, false]);
});

test('a banner opens its order, and the close code for a dead token leads to sign-in', async () => {
  const { customer, book, takeTo } = await openOrder('requested');
  const other = await takeTo(await book(), 'accepted');
  const [notice] = (await customer.get('/notifications')).items;
  await asServer((socket) => socket.emit('notification.created', notice));
  await press(notice.text);
  await screen.findByText(`Order #${other.number}`);
  await waitFor(async () => expect(await customer.get('/notifications/unread')).toEqual({ count: 0 }));

  await customer.post('/auth/sign-out', {});
  await asServer((socket) => socket.drop(CLOSE.signedOut));
  expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
});

test("a push vendor's token is sent to the server", async () => {
  const registerToken = jest.spyOn(push, 'registerToken').mockResolvedValue('made-up-token');
  const request = jest.spyOn(require('../../services/api/client'), 'send');
  await openOrder('requested');
  expect(request.mock.calls.map(([{ body }]) => body)).toContainEqual({ pushToken: 'made-up-token' });
  [registerToken, request].forEach((spy) => spy.mockRestore());
});

test('an invoice goes to the share sheet as a PDF with its own name', async () => {
  await openOrder('accepted');
  await press(/Invoice INV-0001/);
  await press('Share PDF');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());

  const named = 'file:///cache/Invoice-INV-0001.pdf';
  expect(printToFileAsync.mock.lastCall[0].html).toContain('$433.00');
  expect(mockMove).toHaveBeenCalledWith('file:///cache/Print/1.pdf', named, { overwrite: true });
  expect(shareAsync).toHaveBeenCalledWith(named, expect.objectContaining({ mimeType: 'application/pdf' }));

  printToFileAsync.mockRejectedValueOnce(new Error('No space'));
  await press('Share PDF');
  expect(await screen.findByText("The PDF couldn't be shared. Try again.")).toBeOnTheScreen();
});

test('a customer cancels, seeing the refund first', async () => {
  const { owner, job } = await openOrder('accepted');
  await press(/Cancel order/);
  await screen.findByText('Refund');
  await press('Yes, cancel order');
  await screen.findByRole('heading', { name: 'This order was cancelled' });
  expect((await owner.get(`/jobs/${job.id}`)).paymentState).toBe('refunded');
});
