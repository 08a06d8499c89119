import { HOUR } from '../../server/src/platform/time.js';
import { expectHeading, press } from './steps/controls.js';
import { introduceCouple } from './steps/match.js';
import { expectAccessible } from './support/accessibility.js';
import { expect, test } from './support/fixtures.js';

test('acceptance 6: a match with no date expires after 48 hours and is hidden', async ({
  sumire,
  open,
  browsers,
}) => {
  browsers.expectNetworkError(/410/);
  const { her, him, matchId } = await introduceCouple(sumire);
  const list = await open(her, '/member/matches');
  const detail = await open(him, `/member/match/${matchId}`);
  const row = list.getByRole('button', { name: /^Ren/ });
  await expect(row).toContainText(/47h 5\dm left/);
  await expect(detail.getByText('One of you needs a membership to propose a date.')).toBeVisible();
  await expectAccessible(list);

  await sumire.moveClock(47 * HOUR);
  await expect(row).toContainText(/5\dm \d\ds left/);

  await sumire.moveClock(HOUR);
  await expectHeading(list, 'No matches just now');
  await expect(row).toBeHidden();
  await expectHeading(detail, 'This match has ended');
  expect((await sumire.db.Match.findByPk(matchId)).state).toBe('expired');
});

test('unmatching asks first, and the partner sees only that the match has ended', async ({
  sumire,
  open,
  browsers,
}) => {
  browsers.expectNetworkError(/410/);
  const { her, him, matchId } = await introduceCouple(sumire);
  const his = await open(him, `/member/match/${matchId}`);
  await press(his, /^Profile of Aoi/);
  await expectHeading(his, 'About');

  const hers = await open(her, '/member/matches');
  await press(hers, /^Ren/);
  await press(hers, 'More');
  await press(hers, /^Unmatch/);
  await expectHeading(hers, 'Unmatch Ren?');
  await press(hers, 'Unmatch');
  await expectHeading(hers, 'No matches just now');

  await expectHeading(his, 'This match has ended');
  await press(his, 'Report a problem');
  await expect(his).toHaveURL(`/member/report?targetId=${her.id}`);
  expect((await sumire.db.Match.findByPk(matchId)).state).toBe('unmatched');
});
