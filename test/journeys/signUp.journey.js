import { createClient } from '../support/client.js';
import { ANSWERS, portrait } from '../support/factories.js';
import { press } from './steps/controls.js';
import {
  addPhotosAndFinish,
  answerQuestions,
  answerSteps,
  expectStep,
  TWELVE_ANSWERS,
} from './steps/signUp.js';
import { expectAccessible } from './support/accessibility.js';
import { expect, test } from './support/fixtures.js';

async function passEligibility(sumire) {
  const newcomer = await sumire.newcomer();
  const { token } = await newcomer.post('/eligibility', {
    birthDate: '1996-04-12',
    relationshipStatus: 'single',
    timeZone: 'Asia/Tokyo',
  });
  return createClient(sumire.url, token);
}

test('acceptance 3: the sign-up questions make a profile with a generated bio', async ({
  sumire,
  open,
}) => {
  const her = await passEligibility(sumire);
  const page = await open(her);

  await answerQuestions(page);
  await addPhotosAndFinish(page, [await portrait()]);

  const { profile, bioEdited, answers } = await her.get('/profile');
  expect(answers).toEqual({ ...ANSWERS, gender: 'woman', seekingGender: 'man', nickname: 'Aoi' });
  expect(bioEdited).toBe(false);
  expect(profile.bio.length).toBeGreaterThanOrEqual(140);
  await expect(page.getByText(profile.bio)).toBeVisible();
  await expectAccessible(page);

  await press(page, 'Write it another way');
  await expect(page.getByText(profile.bio)).toBeHidden();
  await expect(page.getByText((await her.get('/profile')).profile.bio)).toBeVisible();

  await press(page, 'Continue to verification');
  await expect(page.getByRole('heading', { name: 'Verification' })).toBeVisible();
});

test('the wizard keeps its answers through an outage and resumes on another device', async ({
  sumire,
  open,
  browsers,
}) => {
  browsers.expectNetworkError(/ERR_CONNECTION|ERR_EMPTY_RESPONSE|WebSocket/);
  const her = await passEligibility(sumire);
  const phone = await open(her);
  await answerQuestions(phone, { answers: TWELVE_ANSWERS.slice(0, 2) });
  await expectAccessible(phone);

  await sumire.restart(async () => {
    await answerSteps(phone, TWELVE_ANSWERS.slice(2, 4), 6);
    await expect(phone.getByText('Not saved yet')).toBeVisible();
  });
  await expect.poll(async () => (await her.get('/profile')).answers.ticket).toBe('cinema');
  await expect(phone.getByText('Not saved yet')).toBeHidden();

  const tablet = await open(her);
  await expectStep(tablet, 8);
  for (const name of ['Cinema', 'Novels', 'Cycling', 'Hiking']) {
    await press(tablet, 'Back');
    await expect(tablet.getByRole('radio', { name })).toBeChecked();
  }
  await press(tablet, 'Back');
  await expect(tablet.getByRole('textbox', { name: 'Nickname' })).toHaveValue('Aoi');
});
