import { expectHeading, press } from './steps/controls.js';
import { answerCard, introduceCouple, readQuestions, sendCard } from './steps/match.js';
import { expectAccessible } from './support/accessibility.js';
import { expect, test } from './support/fixtures.js';

const ANSWERS = ['Mount Takao, for the soba.', 'A bowl that didn’t wobble', '焼き鳥です 🍢'];

test('acceptance 7: she sends a card, he answers its three questions, and both see the answers', async ({
  sumire,
  open,
}) => {
  const { her, him, matchId } = await introduceCouple(sumire);
  const hers = await open(her, `/member/match/${matchId}`);
  const his = await open(him, `/member/match/${matchId}`, { reducedMotion: 'reduce' });

  await press(hers, 'Send a question card');
  const discarded = await readQuestions(hers);
  await press(hers, 'New questions');
  await expect(hers.getByText('That was your one swap')).toBeVisible();
  await expect(hers.getByRole('button', { name: 'New questions' })).toBeDisabled();
  const questions = await readQuestions(hers);
  expect(new Set([...discarded, ...questions]).size).toBe(6);
  await expectAccessible(hers);
  await expectHeading(his, 'Skip the small talk');

  await press(hers, 'Back');
  expect(await sendCard(hers)).toEqual(questions);
  expect(await readQuestions(his)).toEqual(questions);
  await answerCard(his, ANSWERS);

  for (const page of [hers, his]) {
    for (const text of [...questions, ...ANSWERS]) {
      await expect(page.getByRole('article', { name: 'Card 1' })).toContainText(text);
    }
  }
  const sentBack = await sendCard(his);
  expect(await readQuestions(hers.getByRole('article', { name: 'Card 2' }))).toEqual(sentBack);
  await expectAccessible(hers);

  await press(hers, /^To talk about/);
  await expect(hers.getByRole('dialog', { name: 'To talk about' })).toContainText(ANSWERS[2]);
});

test('a blocked answer is pointed out, and all three are kept, also across a restart', async ({
  sumire,
  open,
  browsers,
}) => {
  browsers.expectNetworkError(/422/);
  const { her, him, matchId, path } = await introduceCouple(sumire);
  const card = await her.post(`${path}/questions`);
  await her.post(`${path}/questions/${card.id}/send`);
  const page = await open(him, `/member/match/${matchId}/answer`);
  const field = page.getByRole('textbox', { name: 'Your answer' });

  for (const answer of [ANSWERS[0], 'Write to ren@example.com', ANSWERS[2]]) {
    await field.fill(answer);
    await press(page, /^(Next|Send answers)$/);
  }
  await expect(page.getByText(/looks like an e-mail address/)).toBeVisible();
  await expectHeading(page, card.questions[1]);
  await expectAccessible(page);

  await page.reload();
  await expect(field).toHaveValue('Write to ren@example.com');
  await field.fill(ANSWERS[1]);
  await press(page, 'Next');
  await press(page, 'Send answers');
  await press(page, 'Send a card back');
  await expectHeading(page, 'For Aoi');
  expect((await her.get(`${path}/questions`)).cards[0].answers).toEqual(ANSWERS);
});
