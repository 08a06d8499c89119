import { answerCard, noticeKinds, sendCard } from '../support/actions.js';
import { confirmDialog, expectHeading, press } from './steps/controls.js';
import { introduceCouple } from './steps/match.js';
import { approveApplicant } from './steps/review.js';
import { expectAccessible } from './support/accessibility.js';
import { LAPTOP } from './support/chromium.js';
import { expect, test } from './support/fixtures.js';

test('a message reported from an open chat reaches a reviewer, who removes it', async ({
  sumire,
  open,
  browsers,
}) => {
  const INSULT = 'You are a fool';
  const { her, him, matchId } = await introduceCouple(sumire, {
    her: { paid: true },
    him: { paid: true },
  });
  // Open screens ask once more about a match that has just ended.
  browsers.expectNetworkError(new RegExp(`matches/${matchId}`));
  await (await him.connect()).request('message:send', { matchId, body: INSULT });
  const his = await open(him, `/member/match/${matchId}?tab=chat`);
  await expect(his.getByText(INSULT)).toBeVisible();

  const hers = await open(her, '/member/matches');
  await press(hers, /^Ren/);
  await hers.getByRole('tab', { name: 'Chat' }).click();
  await expect(hers.getByText(INSULT)).toBeVisible();
  await press(hers, 'More');
  await press(hers, /^Report/);
  await hers.getByRole('radio', { name: 'Abuse' }).click();
  await hers.getByRole('textbox', { name: 'Note' }).fill('He also wrote from ren@example.com');
  await expectAccessible(hers);
  await press(hers, 'Send report');
  await expectHeading(hers, 'Thank you for telling us');
  await press(hers, 'Done');
  await expectHeading(hers, 'No matches just now');
  await expectHeading(his, 'This match has ended');

  const desk = await open(await sumire.reviewer(), '/review/reports', LAPTOP);
  await expect(desk.getByText('He also wrote from ren@example.com')).toBeVisible();
  await press(desk, `Remove the message “${INSULT}”`);
  await confirmDialog(desk, 'Remove');
  await expect(his.getByText('We removed something you posted')).toBeVisible();
  await expect(desk.getByText('Removed', { exact: true })).toBeVisible();
  expect((await sumire.db.Message.findOne({ where: { matchId } })).removed).toBe(true);
});

test('a reported pick leaves Today', async ({ sumire, open }) => {
  await sumire.member({ gender: 'man' });
  await sumire.member({ gender: 'man', nickname: 'Sota' });
  const page = await open(await sumire.member());
  const faces = page.getByRole('toolbar', { name: 'Today’s picks' }).getByRole('button');
  await expect(faces).toHaveCount(2);

  await press(page, /^See .*’s profile$/);
  await press(page, 'Report this profile');
  await page.getByRole('radio', { name: 'Solicitation' }).click();
  await press(page, 'Send report');
  await expectHeading(page, 'Thank you for telling us');
  await page.goBack();
  await expect(faces).toHaveCount(1);
});

test('a notification switch holds back its own notices, until it is on again', async ({
  sumire,
  open,
}) => {
  const { her, him, path } = await introduceCouple(sumire);
  const page = await open(her, '/account/settings');
  const cards = page.getByRole('switch', { name: 'Question cards' });
  const flip = () =>
    Promise.all([page.waitForResponse('**/me/notifications/cards'), cards.click()]);

  await flip();
  await page.reload();
  await expect(cards).not.toBeChecked();
  await expectAccessible(page);
  await sendCard(him, path);
  expect(await noticeKinds(her)).not.toContain('card_received');

  await flip();
  await answerCard(him, path, await sendCard(her, path));
  await expect(page.getByText('Your card was answered')).toBeVisible();
});

test('someone who leaves is told that their renewal goes on, and is screened again', async ({
  sumire,
  open,
  browsers,
}) => {
  // The app hears that the match has ended just before it hears why.
  browsers.expectNetworkError(/403.*\/matches$/);
  const { her, him } = await introduceCouple(sumire);
  await sumire.billing.purchase(her.id, 'one_month');
  await her.post('/membership/refresh');
  const page = await open(her, '/member/profile');
  const reminder = page.getByText('Your membership renews on 1 March 2027');

  await press(page, 'Settings');
  await press(page, 'Leave Sumire');
  await expect(reminder).toBeVisible();
  await confirmDialog(page, 'Leave');
  await expectHeading(page, 'You’ve left Sumire');
  await expect(reminder).toBeVisible();
  await expect(page.getByText('On 3 March 2027 we erase your profile')).toBeVisible();
  await expectAccessible(page);
  expect((await him.get('/matches')).matches).toEqual([]);

  await press(page, 'Apply again');
  await expect(page).toHaveURL(/\/join\/verification$/);
  await sumire.apply(her);
  await approveApplicant(await open(await sumire.reviewer(), '/', LAPTOP), 'Aoi');
  await expect(page).toHaveURL(/\/member\/today$/);
});
