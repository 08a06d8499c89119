import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import { after, test } from 'node:test';
import { startTestServer } from '../../../../test/support/testServer.js';
import { isOpenAt, WEEKDAYS } from '../openingHours.js';
import { loadRestaurants } from '../restaurantTable.js';

const sumire = await startTestServer();
after(sumire.stop);

const CLOSED = Object.fromEntries(WEEKDAYS.map((day) => [day, []]));
const ROW = {
  placeId: 'own_1',
  name: '菫の家',
  address: '1-1 Ueno',
  area: 'ueno',
  cuisine: 'sushi',
  lat: 35.7,
  lng: 139.8,
  timeZone: 'Asia/Tokyo',
  hours: {
    ...CLOSED,
    sun: [
      ['09:00', '14:00'],
      ['18:00', '02:00'],
    ],
    wed: [['17:00', '00:00']],
  },
};

async function load(contents) {
  const restaurantsFile = sumire.ctx.files.locate('table.json');
  await fs.writeFile(
    restaurantsFile,
    Array.isArray(contents) ? JSON.stringify(contents) : contents,
  );
  return loadRestaurants({ restaurantsFile });
}

for (const [instant, open] of [
  ['2027-02-07T08:59+09:00', false],
  ['2027-02-07T09:00+09:00', true],
  ['2027-02-07T14:00+09:00', false],
  ['2027-02-07T01:00+09:00', false],
  ['2027-02-08T01:59+09:00', true],
  ['2027-02-08T02:00+09:00', false],
  ['2027-02-07T11:30-05:00', true],
  ['2027-02-03T23:59+09:00', true],
  ['2027-02-04T00:00+09:00', false],
]) {
  test(`hours are judged in the restaurant’s zone: ${instant} is ${open ? 'open' : 'closed'}`, () => {
    assert.equal(isOpenAt(ROW, new Date(instant)), open);
  });
}

test('the bundled table has eight or more samples in every area', () => {
  const { byArea, byId } = sumire.ctx.restaurants;
  assert.equal([...byArea.values()].filter((places) => places.length >= 8).length, 12);
  assert.ok([...byId.values()].every(({ sample, photoRef }) => sample && photoRef));
});

test('open places come first, then the cuisines the two like, then rating', async () => {
  const { her, matchId } = await sumire.couple({
    him: { answers: { cuisineFirst: 'thai', cuisineSecond: 'italian' } },
  });
  const query = new URLSearchParams({
    area: ' Ebisu',
    startAt: '2027-02-05T12:30:00+09:00',
    matchId,
  });
  const { restaurants } = await her.get(`/restaurants?${query}`);

  const rank = ({ openNow, likedBy, rating }) =>
    [false, null, true].indexOf(openNow) * 100 + likedBy.length * 10 + (rating ?? 0);
  const ranks = restaurants.map(rank);
  assert.deepEqual(
    ranks,
    ranks.toSorted((one, other) => other - one),
  );
  assert.deepEqual(
    new Set(restaurants.map(({ openNow }) => openNow)),
    new Set([true, null, false]),
  );
  const likedBy = (key) => restaurants.find(({ cuisine }) => cuisine.key === key).likedBy;
  assert.deepEqual(['italian', 'thai', 'sushi'].map(likedBy), [
    ['me', 'partner'],
    ['partner'],
    ['me'],
  ]);
  const photo = await her.call('GET', restaurants[0].photoUrl);
  assert.equal(photo.headers.get('Content-Type'), 'image/jpeg');
});

test('an operator’s table is read as people save it, and is no sample', async () => {
  const hours = {
    ...ROW.hours,
    sun: [
      ['9:00', '１４：００'],
      ['18:00', '2:00'],
    ],
  };
  const typed = { ...ROW, area: 'Ueno ', name: ' 菫の家', hours };
  const { byId } = await load(`\uFEFF${JSON.stringify([typed], null, 2).replaceAll('\n', '\r\n')}`);
  assert.deepEqual(byId.get('own_1'), { ...ROW, rating: null, photoRef: null, sample: false });
});

test('a faulty table is refused, naming the row and the field', async () => {
  for (const [change, message] of [
    [{ area: 'osaka' }, /row 2, field area:/],
    [{ rating: 7 }, /row 2, field rating:/],
    [{ name: undefined }, /row 2, field name:/],
    [{ hourz: null }, /row 2: .*"hourz"/],
    [{ photoRef: 'missing.jpg' }, /row 2, field photoRef: names no file/],
    [
      { hours: { ...CLOSED, tue: [['18:00', '26:00']] } },
      /row 2, field hours.tue.0.1: must be a time/,
    ],
    [{ placeId: 'own_1' }, /row 2, field placeId: is used twice/],
  ]) {
    await assert.rejects(load([ROW, { ...ROW, placeId: 'own_2', ...change }]), message);
  }
  await assert.rejects(load('[{'), /cannot be read as UTF-8 JSON/);
});
