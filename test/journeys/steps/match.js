import { expect } from '@playwright/test';
import { expectHeading, press } from './controls.js';

/** A couple who have both seen the Match sheet, which would otherwise cover their first screen. */
export async function introduceCouple(sumire, options) {
  const couple = await sumire.couple(options);
  await Promise.all([couple.her, couple.him].map((one) => one.post(`${couple.path}/seen`)));
  return couple;
}

/** The questions on the unanswered card in `scope`, without their tags. */
export async function readQuestions(scope) {
  const items = scope.getByRole('list', { name: 'Questions' }).getByRole('listitem');
  await expect(items).toHaveCount(3);
  return (await items.allInnerTexts()).map((text) => text.split('\n').at(-1));
}

// Each step below starts on a match's own screen, with its Questions tab open.

/** Ends back on the match. Returns the three questions. */
export async function sendCard(page) {
  await press(page, /^Send (a question card|a card back|another card)$/);
  await expectHeading(page, 'Question card');
  const questions = await readQuestions(page);
  await press(page, 'Send');
  await expect(page.getByRole('article').filter({ hasText: 'Their turn' })).toBeVisible();
  return questions;
}

/** Ends on the "Answers sent" screen. */
export async function submitAnswers(page, answers) {
  await press(page, 'Answer their card');
  for (const [index, answer] of answers.entries()) {
    await expect(page.getByText(`Question ${index + 1} of 3`)).toBeVisible();
    await page.getByRole('textbox', { name: 'Your answer' }).fill(answer);
    await press(page, /^(Next|Send answers)$/);
  }
  await expectHeading(page, 'Answers sent');
}

/** Ends back on the match. */
export async function answerCard(page, answers) {
  await submitAnswers(page, answers);
  await press(page, 'Back to the match');
}

/**
 * Proposes the suggested area and time, at the first restaurant recommended. Ends on the date's
 * screen. Returns the restaurant's name.
 */
export async function proposeDate(page) {
  await press(page, 'Propose date');
  const first = page.getByRole('radiogroup', { name: 'Restaurant' }).getByRole('radio').first();
  await first.click();
  const [name] = (await first.innerText()).match(/^\p{L}.*$/mu);
  await press(page, 'Send proposal');
  await expectHeading(page, name);
  await expectHeading(page, 'Proposal sent');
  return name;
}

/** Ends on the date's screen. */
export async function acceptDate(page) {
  await press(page, /^Accept( and book)?$/);
  await expect(page.getByRole('button', { name: 'Cancel date' })).toBeVisible();
}
