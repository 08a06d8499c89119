import { CARD_ANSWERS, sendCard } from '../../support/actions.js';
import { expectHeading } from '../steps/controls.js';
import { introduceCouple, submitAnswers } from '../steps/match.js';
import { expect, test } from '../support/fixtures.js';
import { inspect } from '../support/inspect.js';
import { HER, HIM, longText } from './longest.js';

test('a partner’s profile passes the layout checks', async ({ sumire, open }) => {
  const { her, him, matchId } = await introduceCouple(sumire, { him: HIM });
  await him.put('/profile/bio', { bio: longText(500) });

  const page = await open(her, `/member/match/${matchId}/profile`);

  await expectHeading(page, 'About');
  await inspect(page, 'match-profile');
});

test('the answers-sent screen passes the layout checks', async ({ sumire, open }) => {
  const { her, him, matchId, path } = await introduceCouple(sumire, { him: HIM });
  await sendCard(him, path);
  const page = await open(her, `/member/match/${matchId}`);

  await submitAnswers(page, CARD_ANSWERS);

  await inspect(page, 'answers-sent');
});

test('an ended match passes the layout checks', async ({ sumire, open, browsers }) => {
  browsers.expectNetworkError(/410/);
  const { her, him, matchId, path } = await introduceCouple(sumire);
  await him.post(`${path}/unmatch`);

  const page = await open(her, `/member/match/${matchId}`);

  await expectHeading(page, 'This match has ended');
  await inspect(page, 'match-ended');
});

test('the text answer editor passes the layout checks', async ({ sumire, open }) => {
  const page = await open(await sumire.member(HER), '/account/profile/answers/favourite');

  await expect(page.getByRole('textbox')).toHaveValue(HER.answers.favourite);
  await inspect(page, 'edit-text-answer');
});

test('the choice answer editor passes the layout checks', async ({ sumire, open }) => {
  const page = await open(await sumire.member(HER), '/account/profile/answers/move');

  await expect(page.getByRole('radio', { checked: true })).toBeVisible();
  await inspect(page, 'edit-choice-answer');
});

test('the not-found screen passes the layout checks', async ({ open }) => {
  const page = await open(null, '/unknown-route');

  await expectHeading(page, 'There’s nothing here');
  await inspect(page, 'not-found');
});
