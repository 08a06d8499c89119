import { HOUR, MINUTE } from '../../server/src/platform/time.js';
import { introduceCouple } from './steps/match.js';
import { expectAccessible } from './support/accessibility.js';
import { expect, test } from './support/fixtures.js';

const EXPIRING = 'A match expires soon';

const banner = (page) => page.getByRole('alert').filter({ hasText: EXPIRING });

test('both are warned six hours before a match expires', async ({ sumire, open }) => {
  const { her, him, matchId } = await introduceCouple(sumire);
  const hers = await open(her, '/member/matches');
  await expect(hers.getByRole('button', { name: /Ren/ })).toBeVisible();

  await sumire.moveClock(42 * HOUR + MINUTE);
  await banner(hers).getByRole('button').click();
  await expect(hers).toHaveURL(`/member/match/${matchId}`);

  // He had the app closed at the time.
  const his = await open(him, '/member/matches');
  await expect(banner(his)).toBeVisible();
  const updates = his.getByRole('region', { name: 'Updates' });
  await expect(updates).toContainText('With Aoi');
  await expectAccessible(his);
  await updates.getByRole('button', { name: `Dismiss: ${EXPIRING}` }).click();
  await expect(updates).toHaveCount(0);

  for (const member of [her, him]) {
    await expect.poll(() => member.get('/notices')).toEqual({ notices: [] });
  }
});

test('a new device is asked about notifications once, and registered', async ({ sumire, open }) => {
  const her = await sumire.member();
  const page = await open(her, '/member/matches');
  await page.evaluate(() => localStorage.removeItem('sumire.push-asked'));
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Don’t miss a match' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Turn on notifications' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  const session = () => sumire.db.Session.findOne({ where: { userId: her.id }, raw: true });
  await expect.poll(session).toMatchObject({ pushToken: expect.any(String) });
});
