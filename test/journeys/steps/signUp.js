import { expect } from '@playwright/test';
import { press } from './controls.js';

/** The twelve questions in order, each with an option to `tap` or an answer to `type`. */
export const TWELVE_ANSWERS = [
  { tap: 'Hiking' },
  { tap: 'Cycling' },
  { tap: 'Novels' },
  { tap: 'Cinema' },
  { tap: 'Pottery' },
  { type: 'Piranesi' },
  { tap: 'Getting really good at something' },
  { type: 'The first coffee' },
  { tap: 'Ebisu' },
  { tap: 'Italian' },
  { tap: 'Sushi' },
  { type: 'Sea kayaking' },
];

export const expectStep = (page, number) =>
  expect(page.getByText(`Step ${number} of 16`)).toBeVisible();

/** Gives `answers` to the wizard's steps, starting at step number `first`. */
export async function answerSteps(page, answers, first = 1) {
  for (const [index, { tap, type }] of answers.entries()) {
    await expectStep(page, first + index);
    if (tap) {
      await page.getByRole('radio', { name: tap, exact: true }).click();
    } else {
      await page.getByRole('textbox').fill(type);
      await press(page, 'Continue');
    }
  }
  await expectStep(page, first + answers.length);
}

/** From the house rules to the photos step, or as far as `answers` go. */
export async function answerQuestions(
  page,
  { gender = 'Woman', seeking = 'Man', nickname = 'Aoi', answers = TWELVE_ANSWERS } = {},
) {
  await press(page, 'I agree');
  await answerSteps(page, [{ tap: gender }, { tap: seeking }, { type: nickname }, ...answers]);
}

/** Presses the photo tile with this name and picks `photos`, the bytes of JPEG files. */
export async function pickFromLibrary(page, tile, photos) {
  await press(page, tile);
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Choose from library');
  await (
    await chooser
  ).setFiles(
    photos.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
}

/** From the photos step to the finished profile. */
export async function addPhotosAndFinish(page, photos) {
  await pickFromLibrary(page, 'Add main photo', photos);
  await expect(page.getByRole('button', { name: /^Change .*photo/ })).toHaveCount(photos.length);
  await press(page, 'Write my profile');
  await expect(page.getByRole('heading', { name: 'Here you are' })).toBeVisible();
}

/** Fills in Verification and submits it. Returns the code for the social profile. */
export async function submitVerification(page, idPhoto) {
  await page.getByRole('textbox', { name: 'Profile address' }).fill('social.example/me');
  await press(page, 'Link account');
  const code = await page.getByText(/^SUMIRE-/).innerText();
  await pickFromLibrary(page, 'Add the front of your ID', [idPhoto]);
  await expect(page.getByRole('button', { name: 'Replace the front of your ID' })).toBeVisible();
  await press(page, 'Submit for review');
  return code;
}

/**
 * The whole way from the house rules to a submitted application, with `photo` for both profile and
 * ID. Takes the options of `answerQuestions` too, and returns the social code.
 */
export async function signUp(page, { photo, ...person }) {
  await answerQuestions(page, person);
  await addPhotosAndFinish(page, [photo]);
  await press(page, 'Continue to verification');
  return submitVerification(page, photo);
}
