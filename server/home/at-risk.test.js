import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openForBusiness } from '../testing/business-day.js';
import { uploadPhoto } from '../testing/hauler.js';

test('a booking that needs an overdue container is flagged from the day before until it is delivered', async (t) => {
  const { server, owner, driver, jobAt, takeTo, refuse, reload, day } = await openForBusiness(t, {
    containers: 1,
  });
  await jobAt('on_site', { dropDate: day(1), pickupDate: day(2) });
  const next = await jobAt('scheduled', { dropDate: day(5), pickupDate: day(8) });
  const atRisk = async () =>
    (await owner.get('/home')).alerts.find(({ kind }) => kind === 'at_risk')?.items.map(({ jobId }) => jobId);

  await server.advance({ days: 3 });
  assert.equal(await atRisk(), undefined);
  await server.advance({ days: 1 });
  assert.deepEqual(await atRisk(), [next.id]);
  await server.advance({ days: 1 });
  await takeTo(next, 'en_route_drop');
  assert.deepEqual(await atRisk(), [next.id]);

  await refuse(driver, next, 'status', { status: 'on_site', photoId: await uploadPhoto(driver) });
  assert.match((await reload(next)).events.at(-1).text, /C-1, which is recorded as still on another site/);
});
