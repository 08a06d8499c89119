import { report } from '../../support/actions.js';
import { confirmDialog, expectHeading, press } from '../steps/controls.js';
import { expect, test } from '../support/fixtures.js';
import { inspect } from '../support/inspect.js';
import { HER, longText } from './longest.js';

test('Profile and its editors fit and read well', async ({ sumire, open }) => {
  const her = await sumire.member(HER);
  await her.put('/profile/bio', { bio: longText(500) });
  const page = await open(her, '/member/profile');
  await expectHeading(page, 'About');
  await inspect(page, 'profile');

  for (const [button, title, name] of [
    ['Edit photos', 'Your photos', 'edit-photos'],
    ['Change answers', 'Your answers', 'edit-answers'],
    ['Edit bio', 'Edit your bio', 'edit-bio'],
  ]) {
    await press(page, button);
    await expectHeading(page, title);
    await inspect(page, name);
    await press(page, 'Back');
  }
});

test('Membership, Settings and leaving fit and read well', async ({ sumire, open }) => {
  const page = await open(await sumire.member(HER), '/account/settings');
  await expect(page.getByRole('switch')).toHaveCount(3);
  await inspect(page, 'settings');
  await press(page, 'House rules');
  await inspect(page, 'house-rules');
  await press(page, 'Back');

  await press(page, /^Membership/);
  await expect(page.getByRole('radio')).toHaveCount(2);
  await inspect(page, 'membership-free');
  await press(page, /^Subscribe/);
  await press(page, 'Chat and date proposals are unlocked.');
  await inspect(page, 'membership-paid');
  await press(page, 'Continue');

  await press(page, 'Leave Sumire');
  await inspect(page, 'leave');
  await confirmDialog(page, 'Leave');
  await expectHeading(page, 'You’ve left Sumire');
  await inspect(page, 'standing-left');
});

test('a sanction’s explanation fits and reads well', async ({ sumire, open }) => {
  const { her, him } = await sumire.couple();
  const { decide } = await report(sumire, her, him);
  await decide('suspend');
  const page = await open(him);
  await expectHeading(page, 'Your account is suspended');
  await inspect(page, 'standing-suspended');

  await decide('expel');
  await page.reload();
  await expectHeading(page, 'You’ve been removed from Sumire');
  await inspect(page, 'standing-expelled');
});
