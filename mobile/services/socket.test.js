import { CLOSE, HEARTBEAT_MS } from '#domain/live.js';
import { FakeSocket } from '../testing/FakeSocket';
import { keepSocketOpen } from './socket';

let heard;
let connection;

beforeEach(() => {
  jest.useFakeTimers();
  heard = [];
  connection = keepSocketOpen({
    token: 'a+b',
    businessId: 'business-1',
    language: 'es',
    onMessage: ({ type }) => heard.push(type),
    onDown: (code) => heard.push(code ?? 'silent'),
  });
});

afterEach(() => {
  connection.close();
  jest.useRealTimers();
});

function waitAfterDrop() {
  const start = Date.now();
  FakeSocket.last.drop();
  jest.advanceTimersToNextTimer();
  return Date.now() - start;
}

test('it subscribes to the business, and passes on what it hears', () => {
  FakeSocket.last.accept();
  FakeSocket.last.emit('job.updated', {});
  expect(FakeSocket.last.url).toMatch(/^ws:.*\/ws\?token=a%2Bb$/);
  expect(FakeSocket.last.sent).toEqual([{ type: 'subscribe', businessId: 'business-1', language: 'es' }]);
  expect(heard).toEqual(['subscribed', 'job.updated']);
});

test('retries slow down to a limit, and start over once it is live again', () => {
  const random = jest.spyOn(Math, 'random').mockReturnValue(1);
  expect(Array.from({ length: 7 }, waitAfterDrop)).toEqual([500, 1000, 2000, 4000, 8000, 15000, 15000]);
  FakeSocket.last.accept();
  expect(waitAfterDrop()).toBe(500);
  random.mockRestore();
});

test('heartbeats keep it open, and silence replaces it', () => {
  const first = FakeSocket.last;
  first.accept();
  for (let beat = 0; beat < 10; beat += 1) {
    jest.advanceTimersByTime(HEARTBEAT_MS);
    first.emit('heartbeat');
  }
  expect(FakeSocket.made).toHaveLength(1);
  jest.advanceTimersByTime(3 * HEARTBEAT_MS);
  expect([first.closed, heard.at(-1), FakeSocket.made.length]).toEqual([true, 'silent', 2]);
});

test('it stays closed once signed out or told to', () => {
  FakeSocket.last.drop(CLOSE.signedOut);
  jest.runAllTimers();
  connection.reopen();
  connection.close();
  jest.runAllTimers();
  FakeSocket.last.emit('job.updated', {});
  expect(FakeSocket.made.map(({ closed }) => closed)).toEqual([true, true]);
  expect(heard).toEqual([CLOSE.signedOut]);
});
