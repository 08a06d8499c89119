import { portrait } from '../support/factories.js';
import { press } from './steps/controls.js';
import { pickFromLibrary, submitVerification } from './steps/signUp.js';
import { expectAccessible } from './support/accessibility.js';
import { expect, test } from './support/fixtures.js';

test('an application is pending until a reviewer approves it, and then Today opens', async ({
  sumire,
  open,
}) => {
  const page = await open(await sumire.member({ status: 'pending' }));
  await expect(page.getByText('Only our reviewers see your ID')).toBeVisible();
  await expectAccessible(page);

  const code = await submitVerification(page, await portrait());
  await expect(page.getByRole('heading', { name: 'Your application is pending' })).toBeVisible();
  await expectAccessible(page);

  const reviewer = await sumire.reviewer();
  const [application] = (await reviewer.get('/staff/applications')).applications;
  expect(application).toMatchObject({ socialCode: code, idImages: [{ side: 'front' }] });
  await reviewer.post(`/staff/applications/${application.id}/approve`, {
    idConfirmed: true,
    socialConfirmed: true,
  });

  await expect(page.getByText('You’re approved')).toBeVisible();
  await expect(page).toHaveURL('/member/today');
});

test('a rejected applicant reads why and applies again', async ({ sumire, open }) => {
  sumire.screening.mode = 'reject';
  const her = await sumire.member({ status: 'pending' });
  const page = await open(her);
  await submitVerification(page, await portrait());
  await expect(page.getByText('The photo of your ID is too blurred to read.')).toBeVisible();

  sumire.screening.mode = 'approve';
  await press(page, 'Apply again');
  const address = page.getByRole('textbox', { name: 'Profile address' });
  await address.fill('social.example/another');
  await pickFromLibrary(page, 'Add the front of your ID', [Buffer.from('A shopping list')]);
  await expect(page.getByText('That file isn’t a photo we can read.')).toBeVisible();
  await press(page, 'Close');
  await expect(address).toHaveValue('social.example/another');

  await press(page, 'Link account');
  await expect(address).toHaveValue('https://social.example/another');
  await pickFromLibrary(page, 'Add the front of your ID', [await portrait()]);
  await pickFromLibrary(page, 'Add the back of your ID', [await portrait()]);
  await press(page, 'Submit for review');

  await expect(page).toHaveURL('/member/today');
  expect((await her.get('/verification')).idSides).toEqual(['front', 'back']);
});
