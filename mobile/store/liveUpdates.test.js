import { api } from './api';
import { createLiveUpdates } from './liveUpdates';

test('a burst of changes stores every job at once, and reloads the rest one time', () => {
  jest.useFakeTimers();
  const dispatch = jest.fn();
  const updates = createLiveUpdates(dispatch);
  for (let version = 1; version <= 20; version += 1) {
    updates.onMessage({ type: 'job.updated', data: { id: 'job-1', version } });
  }
  expect(dispatch).toHaveBeenCalledTimes(20);
  updates.onMessage({ type: 'job.updated', data: { id: 'job-2', removed: true } });
  updates.onMessage({ type: 'heartbeat' });

  jest.runAllTimers();
  const reloads = dispatch.mock.calls.flat().filter(api.util.invalidateTags.match);
  expect(reloads).toHaveLength(1);
  expect(reloads[0].payload).toEqual(
    expect.arrayContaining(['JobList', 'Route', { type: 'Job', id: 'job-2' }]),
  );
  jest.useRealTimers();
});
