import { MINUTE } from '../../../server/src/platform/time.js';
import { agreeOnDate, answerCard, proposeDate, sendCard } from '../../support/actions.js';
import { bubbles, openChat, submitMessage } from '../steps/chat.js';
import { expectHeading, press } from '../steps/controls.js';
import { introduceCouple, readQuestions } from '../steps/match.js';
import { expect, test } from '../support/fixtures.js';
import { inspect } from '../support/inspect.js';
import { HER, HIM, longText } from './longest.js';

const COUPLE = { her: HER, him: { ...HIM, paid: true } };

test('Matches and question cards fit and read well', async ({ sumire, open }) => {
  test.slow();
  const { her, him, path } = await introduceCouple(sumire, COUPLE);
  const page = await open(her, '/member/matches');
  await press(page, new RegExp(`^${HIM.nickname}`));
  await expectHeading(page, 'Skip the small talk');
  await inspect(page, 'match-new');
  await press(page, 'Send a question card');
  await readQuestions(page);
  await inspect(page, 'card-draft');
  await press(page, 'Back');

  await answerCard(him, path, await sendCard(her, path), [longText(200), 'Yes.', '焼き鳥 🍢']);
  await expect(page.getByText('3 answers for your date')).toBeVisible();
  await inspect(page, 'card-answered');
  await press(page, /^To talk about/);
  await inspect(page, 'talking-points');
  await press(page, 'Close');

  await sendCard(him, path);
  await press(page, 'Answer their card');
  await page.getByRole('textbox').fill(longText(200));
  await inspect(page, 'card-answer');
  await press(page, 'Back');
  await openChat(page);
  await inspect(page, 'chat-locked');
  await press(page, 'Back');
  await inspect(page, 'matches');
});

test('chat, the match menu and Report fit and read well', async ({ sumire, open, browsers }) => {
  test.slow();
  browsers.expectNetworkError(/410/);
  const { her, him, matchId } = await introduceCouple(sumire, {
    ...COUPLE,
    her: { ...HER, paid: true },
  });
  const page = await open(him, `/member/match/${matchId}?tab=chat`);
  await expectHeading(page, 'Say hello');
  await inspect(page, 'chat-empty');
  await (await her.connect()).request('message:send', { matchId, body: longText(120) });
  await submitMessage(page, 'W'.repeat(40));
  await expect(bubbles(page)).toHaveCount(2);
  await submitMessage(page, 'Call me on 090-1234-5678');
  await expect(page.getByText(/looks like a phone number/)).toBeVisible();
  await inspect(page, 'chat');

  await press(page, 'More');
  await inspect(page, 'match-menu');
  await press(page, /^Unmatch/);
  await inspect(page, 'unmatch');
  await press(page, 'Keep the match');
  await press(page, 'More');
  await press(page, /^Report/);
  await page.getByRole('radio', { name: 'No-show' }).click();
  await inspect(page, 'report');
  await press(page, 'Send report');
  await expectHeading(page, 'Thank you for telling us');
  await inspect(page, 'report-sent');
  await press(page, 'Done');
  await press(page, 'Recently ended');
  await expect(page.getByText(/^Ended Mon/)).toBeVisible();
  await inspect(page, 'matches-ended');
});

test('a date’s screens fit and read well', async ({ sumire, open }) => {
  test.slow();
  sumire.booking.delayMs = 1.9 * MINUTE;
  const couple = await introduceCouple(sumire, COUPLE);
  const { her, him, matchId, path } = couple;
  const his = await open(him, `/member/match/${matchId}/propose`);
  await expect(his.getByRole('radio').first()).toBeAttached();
  await inspect(his, 'propose');
  await his.getByRole('radio').nth(2).click();
  await inspect(his, 'propose-restaurants');

  const page = await open(her, `/member/match/${matchId}/date`);
  await expectHeading(page, 'No date yet');
  const proposal = await proposeDate(sumire, him, path);
  await expectHeading(page, 'You’re invited');
  await inspect(page, 'date-invited');
  await press(page, 'Accept and book');
  await expectHeading(page, 'Booking your table');
  await inspect(page, 'date-booking');

  await her.post(`${proposal.path}/cancel`);
  Object.assign(sumire.booking, { mode: 'fail', delayMs: 0 });
  await agreeOnDate(sumire, couple);
  await press(page, /^We couldn’t book that table/);
  await inspect(page, 'date-failed');
  sumire.booking.mode = 'confirm';
  await agreeOnDate(sumire, couple);
  await press(page, /^Your table is booked/);
  await expectHeading(page, 'Table confirmed');
  await inspect(page, 'date-confirmed');
});
