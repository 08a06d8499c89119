import assert from 'node:assert/strict';
import fs from 'node:fs';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { refused, upload } from '../../../../test/support/client.js';
import { portrait } from '../../../../test/support/factories.js';
import { startTestServer } from '../../../../test/support/testServer.js';
import { DAY } from '../../platform/time.js';
import { photoFile } from '../photos.js';

const sumire = await startTestServer();
after(sumire.stop);

const addPhoto = (member, photo) => member.post('/profile/photos', upload({ photo }));
const plain = (width, height, background) => ({
  create: { width, height, channels: 3, background },
});

test('a sideways phone photo comes out upright, resized and without its location', async () => {
  const member = await sumire.member();
  // Red on the left as stored; orientation 6 says to turn it clockwise, putting red on top.
  const sideways = await sharp(plain(4000, 3000, 'blue'))
    .composite([{ input: plain(2000, 3000, 'red'), left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 38/1 48/1' } })
    .jpeg()
    .toBuffer();
  assert.equal((await sharp(sideways).metadata()).orientation, 6);

  const { photos } = await addPhoto(member, sideways);
  const served = sharp(await member.get(photos[1].url));
  const { width, height, exif, orientation } = await served.metadata();
  assert.deepEqual([width, height, exif, orientation], [960, 1280, undefined, undefined]);
  const [red, , blue] = await served
    .extract({ left: 950, top: 0, width: 1, height: 1 })
    .raw()
    .toBuffer();
  assert.ok(red > 200 && blue < 50);
});

test('what is no photo, or too big, is refused with the reason', async () => {
  const member = await sumire.member();
  const jpeg = await portrait();
  const drawing = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  for (const bytes of ['', 'hello', drawing, jpeg.subarray(0, jpeg.length / 2)]) {
    await refused(addPhoto(member, bytes), 422, 'not_an_image');
  }
  await assert.rejects(addPhoto(member, Buffer.alloc(20 * 2 ** 20 + 1)), {
    status: 413,
    message: 'Photos can be up to 20 MB.',
  });

  const vast = Buffer.from(jpeg);
  const frameHeader = vast.indexOf(Buffer.from([0xff, 0xc0]));
  vast.writeUInt16BE(12_000, frameHeader + 5);
  vast.writeUInt16BE(12_000, frameHeader + 7);
  await assert.rejects(addPhoto(member, vast), { status: 413, message: /110 megapixels/ });
  await refused(member.post('/profile/photos', {}), 422, 'no_photo');
  assert.equal((await member.get('/profile')).photos.length, 1);
});

test('a profile keeps one to four photos, in the chosen order', async () => {
  const member = await sumire.member();
  const jpeg = await portrait();
  const attempts = await Promise.allSettled(
    Array.from({ length: 5 }, () => addPhoto(member, jpeg)),
  );
  assert.equal(attempts.filter(({ reason }) => reason?.code === 'too_many_photos').length, 2);

  const ids = (await member.get('/profile')).photos.map(({ id }) => id).reverse();
  const { photos } = await member.put('/profile/photos/order', { ids });
  assert.deepEqual(
    photos.map(({ id }) => id),
    ids,
  );
  await refused(member.put('/profile/photos/order', { ids: ids.slice(1) }), 409, 'photos_changed');

  for (const id of ids.slice(1)) await member.delete(`/profile/photos/${id}`);
  await refused(member.delete(`/profile/photos/${ids[0]}`), 409, 'last_photo');
  await refused(member.get(photos[1].url), 404, 'not_found');
  await sumire.waitForJobs();
  const stored = ids.map((id) => fs.existsSync(sumire.ctx.files.locate(photoFile(member.id, id))));
  assert.deepEqual(stored, [true, false, false, false]);
});

test('a photo is served only while its owner is a pick or a match', async () => {
  const men = { gender: 'man', seekingGender: 'man' };
  const [owner, picker] = [await sumire.member(men), await sumire.member(men)];
  const [partner, unrelated] = [await sumire.member(), await sumire.member()];
  const [url] = (await owner.get('/profile')).profile.photos;
  const statuses = () =>
    Promise.all(
      [picker, partner, unrelated].map(async (one) => (await one.call('GET', url)).status),
    );

  assert.deepEqual(await statuses(), [404, 404, 404]);
  await picker.get('/picks/today');
  const matchId = await sumire.match(owner, partner);
  assert.deepEqual(await statuses(), [200, 200, 404]);
  await owner.post(`/matches/${matchId}/unmatch`);
  sumire.clock.advance(DAY);
  assert.deepEqual(await statuses(), [404, 404, 404]);
});
