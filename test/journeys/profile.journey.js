import sharp from 'sharp';
import { press } from './steps/controls.js';
import { pickFromLibrary } from './steps/signUp.js';
import { expectAccessible } from './support/accessibility.js';
import { expect, test } from './support/fixtures.js';

const OWN_WORDS = '週末は山へ。Weekdays are for novels 📚';

test('changed answers rewrite a generated bio, and an edited one only when asked to', async ({
  sumire,
  open,
}) => {
  const her = await sumire.member();
  const page = await open(her, '/member/profile');
  const storedBio = async () => (await her.get('/profile')).profile.bio;
  const answerRow = (name) => page.getByRole('button', { name });

  const firstBio = await storedBio();
  await press(page, 'Change answers');
  await answerRow('Novels').click();
  await page.getByRole('radio', { name: 'Cooking' }).click();
  await expect(page.getByRole('heading', { name: 'favourite thing to cook' })).toBeVisible();
  await page.getByRole('textbox').fill('Gyoza');
  await press(page, 'Save');
  await expect(answerRow('Gyoza')).toBeVisible();
  expect(await storedBio()).not.toBe(firstBio);
  expect(await storedBio()).not.toContain('Piranesi');
  await press(page, 'Back');
  await expect(page.getByText(await storedBio())).toBeVisible();

  await press(page, 'Edit bio');
  await page.getByRole('textbox', { name: 'Your bio' }).fill(OWN_WORDS);
  await expect(page.getByText('31/500')).toBeVisible();
  await press(page, 'Back');
  await press(page, 'Keep editing');
  await press(page, 'Save');

  await press(page, 'Change answers');
  await answerRow('Ebisu').click();
  await page.getByRole('radio', { name: 'Ginza' }).click();
  await press(page, 'Keep my bio');
  await expect(answerRow('Ginza')).toBeVisible();
  expect(await storedBio()).toBe(OWN_WORDS);

  await press(page, 'Back');
  await expect(page.getByText(OWN_WORDS)).toBeVisible();
  await press(page, 'Write it another way');
  await press(page, 'Write a new bio');
  await expect(page.getByText(OWN_WORDS)).toBeHidden();
  expect((await her.get('/profile')).bioEdited).toBe(false);
  await expectAccessible(page);
});

test('a sideways photo is added upright, and photos are reordered and removed', async ({
  sumire,
  open,
  browsers,
}) => {
  browsers.expectNetworkError(/409/);
  const her = await sumire.member();
  const page = await open(her, '/member/profile');
  const storedPhotos = async () => (await her.get('/profile')).profile.photos;
  const sideways = await sharp({
    create: { width: 2400, height: 1800, channels: 3, background: 'teal' },
  })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

  await press(page, 'Edit photos');
  await pickFromLibrary(page, 'Add photo 2', [sideways]);
  await press(page, 'Change photo 2');
  const [first, added] = await storedPhotos();
  expect(await sharp(await her.get(added)).metadata()).toMatchObject({ width: 960, height: 1280 });

  await press(page, 'Make it my main photo');
  await expect.poll(storedPhotos).toEqual([added, first]);

  await press(page, 'Change photo 2');
  await press(page, 'Remove photo');
  await press(page, 'Change main photo');
  await press(page, 'Remove photo');
  await expect(page.getByText('Your profile needs a photo.')).toBeVisible();
  expect(await storedPhotos()).toEqual([added]);
});
