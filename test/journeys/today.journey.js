import { HOUR, SECOND } from '../../server/src/platform/time.js';
import { button } from './steps/controls.js';
import { expectAccessible } from './support/accessibility.js';
import { expect, test } from './support/fixtures.js';

const MEN = [
  'Ren',
  'Haruto',
  'Sota',
  'Yuto',
  'Kaito',
  'Riku',
  'Minato',
  'Itsuki',
  'Asahi',
  'Daiki',
];
const UNTIL_FIVE = 17 * HOUR;

const faces = (page) => page.getByRole('toolbar', { name: 'Today’s picks' }).getByRole('button');
const cardOf = (page, name) => page.getByRole('heading', { name: `${name}, 30` });
const matchSheet = (page) => page.getByRole('dialog', { name: 'It’s a match' });

const picksOf = async (person) => (await person.get('/picks/today')).picks;
const namesFor = async (person) => (await picksOf(person)).map(({ profile }) => profile.nickname);
const actionsOf = async (person) => (await picksOf(person)).map(({ action }) => action);

async function womanAmong(sumire, count, options) {
  for (const nickname of MEN.slice(0, count))
    await sumire.member({ gender: 'man', nickname, ...options });
  return sumire.member();
}

async function drag(page, from, to) {
  await page.mouse.move(from, 300);
  await page.mouse.down();
  await page.mouse.move(to, 310, { steps: 12 });
  await page.mouse.up();
}

test('acceptance 4: after 05:00 Today shows exactly five cards with a countdown', async ({
  sumire,
  open,
}) => {
  const her = await womanAmong(sumire, 7);
  await sumire.moveClock(UNTIL_FIVE);
  const page = await open(her);

  await expect(faces(page)).toHaveCount(5);
  for (const [index, name] of (await namesFor(her)).entries()) {
    await faces(page).nth(index).click();
    await expect(cardOf(page, name)).toBeVisible();
    await expect(page.getByRole('timer')).toHaveText(/^23h 5\dm/);
  }
  await expectAccessible(page);
});

test('acceptance 5: two members who want a date both see the match and its 48 hours', async ({
  sumire,
  open,
}) => {
  const hers = await open(await sumire.member());
  const his = await open(await sumire.member({ gender: 'man' }));

  await button(hers, 'Want a date').click();
  await expect(hers.getByRole('heading', { name: 'That’s everyone for today' })).toBeVisible();
  await expect(matchSheet(hers)).toBeHidden();

  await button(his, 'See Aoi’s profile').click();
  await expect(button(his, 'Report this profile')).toBeVisible();
  await expectAccessible(his);
  await button(his, 'Want a date').click();

  for (const [page, partner] of [
    [hers, 'Ren'],
    [his, 'Aoi'],
  ]) {
    await expect(matchSheet(page)).toContainText(`You and ${partner} both want a date.`);
    await expect(matchSheet(page).getByRole('timer')).toHaveText(/^47h 5\dm/);
  }
  await expectAccessible(hers);

  await button(his, 'Send a question card').click();
  await expect(his).toHaveURL(/\/member\/match\/[\w-]+\/card$/);
  await expect.poll(async () => (await sumire.db.Match.findOne()).seenBy).toHaveLength(2);
});

test('at 05:00 an open screen turns to the new five by itself', async ({ sumire, open }) => {
  const her = await womanAmong(sumire, 10);
  const yesterday = await namesFor(her);
  const { refreshAt } = await her.get('/picks/today');
  const page = await open(her);
  await expect(cardOf(page, yesterday[0])).toBeVisible();

  await sumire.moveClock(new Date(refreshAt) - sumire.clock.now() - 3 * SECOND);

  await expect(page.getByText('Tue 2 Feb')).toBeVisible();
  await expect(faces(page)).toHaveCount(5);
  const [first] = await namesFor(her);
  expect(yesterday).not.toContain(first);
  await expect(cardOf(page, first)).toBeVisible();
});

for (const reducedMotion of ['no-preference', 'reduce']) {
  test(`a swipe decides and a nudge does not (motion: ${reducedMotion})`, async ({
    sumire,
    open,
  }) => {
    const her = await womanAmong(sumire, 3, { photoCount: 2 });
    const names = await namesFor(her);
    const page = await open(her, '/', { reducedMotion });
    await expect(cardOf(page, names[0])).toBeVisible();

    await drag(page, 180, 380);
    await expect(cardOf(page, names[1])).toBeVisible();
    await drag(page, 330, 100);
    await expect(cardOf(page, names[2])).toBeVisible();
    await drag(page, 180, 220);

    await expect(button(page, 'Next photo')).toHaveAttribute('tabindex', '0');
    await button(page, 'Next photo').click();
    await expect(page.getByRole('img', { name: `${names[2]}, photo 2 of 2` })).toBeVisible();
    await expect(page).toHaveURL(/\/member\/today$/);
    await expect.poll(() => actionsOf(her)).toEqual(['want', 'skip', 'none']);
  });
}

test('without a network or a server, picks are read-only until it is back', async ({
  sumire,
  open,
  browsers,
}) => {
  browsers.expectNetworkError(/net::ERR_|WebSocket|503/);
  const page = await open(await womanAmong(sumire, 1));
  const banner = page.getByText('You’re offline');
  await expect(cardOf(page, 'Ren')).toBeVisible();

  async function expectReadOnly() {
    await expect(banner).toBeVisible();
    await expect(cardOf(page, 'Ren')).toBeVisible();
    await expect(button(page, 'Want a date')).toBeDisabled();
  }

  await sumire.restart(expectReadOnly);
  await expect(banner).toBeHidden();

  await page.context().setOffline(true);
  await expectReadOnly();
  await page.context().setOffline(false);

  await button(page, 'Want a date').click();
  await expect(button(page, 'Ren: You want a date')).toBeVisible();
});
