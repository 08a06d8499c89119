import { newEmail, portrait } from '../../support/factories.js';
import { expectHeading, press } from '../steps/controls.js';
import { declareEligibility } from '../steps/signIn.js';
import {
  addPhotosAndFinish,
  answerSteps,
  submitVerification,
  TWELVE_ANSWERS,
} from '../steps/signUp.js';
import { expect, test } from '../support/fixtures.js';
import { inspect } from '../support/inspect.js';
import { HER, longText } from './longest.js';

test('Welcome, Sign-in and Eligibility fit and read well', async ({ sumire, open, browsers }) => {
  browsers.expectNetworkError(/403|422/);
  const page = await open(null);
  await expectHeading(page, /^Five people a day/);
  await inspect(page, 'welcome');

  const opening = page.waitForEvent('popup');
  await press(page, 'Sign up');
  const popup = await opening;
  await popup.getByLabel('E-mail address').fill(newEmail());
  await inspect(popup, 'sign-in-address');
  await press(popup, 'Send my code');
  await popup.getByLabel('Six-digit code').fill('12');
  await press(popup, 'Continue');
  await expect(popup.getByRole('alert')).toBeVisible();
  await inspect(popup, 'sign-in-code');

  const newcomer = await open(await sumire.newcomer());
  await expectHeading(newcomer, 'Two quick things');
  await inspect(newcomer, 'eligibility');
  await declareEligibility(newcomer, '2012-01-01');
  await expectHeading(newcomer, 'You must be 18 or over to join');
  await inspect(newcomer, 'blocked');
});

test('the sign-up steps fit and read well', async ({ sumire, open }) => {
  test.slow();
  const page = await open(await sumire.starter());
  await expectHeading(page, 'First, the house rules');
  await inspect(page, 'sign-up-rules');
  await press(page, 'I agree');

  const answers = [{ tap: 'Woman' }, { tap: 'Man' }, { type: HER.nickname }, ...TWELVE_ANSWERS];
  const oneOfEachKind = [1, 3, 7, 9, 10, 12];
  for (const [index, answer] of answers.entries()) {
    if (oneOfEachKind.includes(index + 1)) await inspect(page, `sign-up-step-${index + 1}`);
    await answerSteps(page, [answer], index + 1);
  }
  await inspect(page, 'sign-up-photos');
  await press(page, 'Add main photo');
  await inspect(page, 'photo-picker');
  await press(page, 'Close');
  await addPhotosAndFinish(page, [await portrait()]);
  await inspect(page, 'reveal');
});

test('Verification and Screening status fit and read well', async ({ sumire, open }) => {
  const her = await sumire.member({ ...HER, status: 'pending' });
  const page = await open(her);
  await expectHeading(page, 'Photo ID');
  await inspect(page, 'verification');
  await submitVerification(page, await portrait());
  await expectHeading(page, 'Your application is pending');
  await inspect(page, 'screening-pending');

  const { id } = await her.get('/verification');
  const reviewer = await sumire.reviewer();
  await reviewer.post(`/staff/applications/${id}/reject`, { reason: longText(200) });
  await expectHeading(page, 'We couldn’t approve you this time');
  await inspect(page, 'screening-rejected');
});
