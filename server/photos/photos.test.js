import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import sharp from 'sharp';
import { openForBusiness } from '../testing/business-day.js';
import { createStorage, startServer } from '../testing/harness.js';
import { createHauler, uploadPhoto } from '../testing/hauler.js';

const picture = (width, height) => sharp({ create: { width, height, channels: 3, background: 'green' } });

function formWith(bytes, field = 'photo') {
  const form = new FormData();
  form.set(field, new Blob([bytes]), 'proof.jpg');
  return form;
}

async function download(server, person, id) {
  const reply = await fetch(`${server.url}/photos/${id}`, {
    headers: { authorization: `Bearer ${person.token}` },
  });
  return sharp(Buffer.from(await reply.arrayBuffer())).metadata();
}

test('a photo is stored upright, bounded and without metadata', async (context) => {
  const { server, driver } = await openForBusiness(context);
  const sideways = picture(4000, 3000)
    .withExif({ IFD3: { GPSLatitudeRef: 'N' } })
    .withMetadata({ orientation: 6 });
  const { id } = await driver.post('/photos', formWith(await sideways.jpeg().toBuffer()));

  const { format, width, height, exif, orientation } = await download(server, driver, id);
  assert.deepEqual([format, width, height, exif, orientation], ['jpeg', 1536, 2048, undefined, undefined]);
});

test('what is too large or is no photo is refused by name', async (context) => {
  const { driver } = await openForBusiness(context);
  const jpeg = await picture(800, 600).jpeg().toBuffer();
  const cases = [
    [formWith(Buffer.alloc(15 * 1024 * 1024 + 1)), /15 MB/],
    [formWith(await picture(8000, 6400).png({ compressionLevel: 1 }).toBuffer()), /50 megapixels/],
    [formWith('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), /JPEG, PNG or WebP/],
    [formWith(jpeg.subarray(0, jpeg.length / 2)), /complete/],
    [formWith(''), /JPEG/],
    [formWith(jpeg, 'file'), /field “photo”/],
    [{ photo: 'text' }, /field “photo”/],
  ];
  for (const [body, sentence] of cases)
    assert.match((await driver.refused('POST', '/photos', body)).message, sentence);
});

test('a repeated upload gives the same photo, and its key fits no other', async (context) => {
  const driver = (await openForBusiness(context)).driver.with({ 'idempotency-key': 'proof-1' });
  assert.equal(await uploadPhoto(driver), await uploadPhoto(driver));
  const other = formWith(await picture(9, 9).png().toBuffer());
  assert.equal((await driver.refused('POST', '/photos', other)).code, 'key_reused');
});

test("a photo is its uploader's until attached, and then goes with its job", async (context) => {
  const { server, owner, customer, driver, join, jobAt, move, act } = await openForBusiness(context);
  const job = await jobAt('en_route_drop');
  const strangers = [
    await join('customer', 'Nel Neighbour'),
    await join('driver', 'Otto Other'),
    (await createHauler(server)).owner,
  ];
  const photoId = await uploadPhoto(driver);
  const statuses = (people) =>
    Promise.all(people.map(async (person) => (await person.send('GET', `/photos/${photoId}`)).status));

  assert.deepEqual(await statuses([driver, owner, customer]), [200, 404, 404]);
  await move(driver, job, 'on_site', { photoId });
  assert.deepEqual(await statuses([driver, owner, customer, ...strangers]), [200, 200, 200, 404, 404, 404]);
  await act(owner, job, 'assign', { driverId: null });
  assert.deepEqual(await statuses([driver]), [404]);
});

test('a photo outlasts its server, and on PostgreSQL needs no shared disk', async (context) => {
  const storage = await createStorage();
  const first = await startServer(null, { storage });
  const { driver } = await createHauler(first);
  const id = await uploadPhoto(driver);
  await first.close();

  const second = await startServer(context, { storage });
  context.after(storage.remove);
  assert.equal((await download(second, driver, id)).width, 64);
  assert.equal((await readdir(storage.env.DATA_DIR)).includes('photos'), !storage.env.DATABASE_URL);
});
