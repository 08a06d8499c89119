import { expectHeading, press } from '../steps/controls.js';
import { expect, test } from '../support/fixtures.js';
import { inspect } from '../support/inspect.js';
import { HER, HIM, longText } from './longest.js';

test('Today and the Match sheet fit and read well', async ({ sumire, open }) => {
  const her = await sumire.member(HER);
  const him = await sumire.member(HIM);
  await him.put('/profile/bio', { bio: longText(500) });
  for (const nickname of ['Sota', 'Kai', '悠真', 'Riku']) {
    await sumire.member({ gender: 'man', nickname, answers: { move: 'yoga', make: 'plants' } });
  }
  const [{ id }] = (await him.get('/picks/today')).picks;
  await him.post(`/picks/${id}/want`);

  const page = await open(her);
  await press(page, new RegExp(`^${HIM.nickname}:`));
  await inspect(page, 'today');
  await press(page, `See ${HIM.nickname}’s profile`);
  await expectHeading(page, 'About');
  await inspect(page, 'pick-profile');
  await press(page, 'Want a date');
  await expectHeading(page, 'It’s a match');
  await inspect(page, 'match-sheet');
  await press(page, 'Close');

  for (let left = 4; left > 0; left -= 1) await press(page, 'Skip');
  await expectHeading(page, 'That’s everyone for today');
  await inspect(page, 'today-done');
});

test('Today’s other states fit and read well', async ({ sumire, open, browsers }) => {
  browsers.expectNetworkError(/500|net::ERR_|WebSocket/);
  const page = await open(await sumire.member(HER));
  await expectHeading(page, 'Nobody new today');
  await inspect(page, 'today-empty');

  const his = await open(await sumire.member(HIM), '/member/matches');
  await expectHeading(his, 'No matches just now');
  await inspect(his, 'matches-empty');

  const held = new Promise((resolve) => his.route('**/picks/today', resolve));
  await his.getByRole('tab', { name: 'Today' }).click();
  await expect(his.getByRole('progressbar')).toBeVisible();
  await inspect(his, 'today-loading');
  await (await held).fulfill({ status: 500 });
  await expectHeading(his, 'That didn’t load');
  await inspect(his, 'today-error');

  await his.unrouteAll();
  await press(his, 'Try again');
  await expect(his.getByText('Only 1 today')).toBeVisible();
  await inspect(his, 'today-short');
  await his.context().setOffline(true);
  await expect(his.getByText('You’re offline').first()).toBeAttached();
  await inspect(his, 'today-offline');
  await his.getByRole('tab', { name: 'Profile' }).click();
  await expectHeading(his, 'We can’t reach Sumire');
  await inspect(his, 'profile-offline');
});
