import { createClient, refused } from '../support/client.js';
import { newEmail } from '../support/factories.js';
import { declareEligibility, signInThroughPage } from './steps/signIn.js';
import { expectAccessible } from './support/accessibility.js';
import { expect, test } from './support/fixtures.js';

const storedOnDevice = (page) => page.evaluate(() => JSON.stringify(localStorage));

async function expectBlocked(page, sumire, message) {
  await expect(page.getByRole('heading', { name: message })).toBeVisible();
  await expectAccessible(page);
  expect(await sumire.db.User.count()).toBe(0);
  expect(await storedOnDevice(page)).not.toContain('sumire.token');

  await page.getByRole('button', { name: 'Back to the start' }).click();
  await expect(page.getByRole('button', { name: 'Sign up' })).toBeVisible();
}

test('acceptance 1: a 17-year-old is blocked and no account is created', async ({
  sumire,
  open,
  browsers,
}) => {
  browsers.expectNetworkError(/403.*\/eligibility/);
  const page = await open(null);
  await signInThroughPage(page, sumire.inbox, newEmail(), 'Sign up');
  await declareEligibility(page, '2010-02-01');

  await expectBlocked(page, sumire, 'You must be 18 or over to join');
});

test('acceptance 2: a married person is blocked', async ({ sumire, open, browsers }) => {
  browsers.expectNetworkError(/403.*\/eligibility/);
  const page = await open(await sumire.newcomer());
  await declareEligibility(page, '1990-06-15', 'Married');

  await expectBlocked(page, sumire, 'Sumire is for single people');
});

test('a single adult goes on to the questions, and is still there after a reload', async ({
  sumire,
  open,
}) => {
  const page = await open(await sumire.newcomer());
  await expect(page.getByLabel('Date of birth')).toBeVisible();
  await expectAccessible(page);
  await declareEligibility(page, '2009-02-01');
  await expect(page).toHaveURL(/\/join\/questions/);

  await page.goto('/member/today');
  await expect(page).toHaveURL(/\/join\/questions/);
});

test('a member signs in by mailed code, and signing out ends the session', async ({
  sumire,
  open,
  browsers,
}) => {
  browsers.expectNetworkError(/401/);
  const her = await sumire.member();
  await sumire.member({ gender: 'man', nickname: 'Haruto' });
  const page = await open(null);
  await signInThroughPage(page, sumire.inbox, her.email);
  await expect(page.getByRole('heading', { name: 'Haruto' })).toBeVisible();
  await expect.poll(() => storedOnDevice(page)).toContain('Haruto');
  const token = await page.evaluate(() => localStorage.getItem('sumire.token'));

  await page.goto('/account/settings');
  await page.getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect.poll(() => storedOnDevice(page)).not.toContain('Haruto');
  await refused(createClient(sumire.url, token).get('/me'), 401, 'signed_out');
});

test('a session ended elsewhere returns an open app to Welcome', async ({
  sumire,
  open,
  browsers,
}) => {
  browsers.expectNetworkError(/401/);
  const her = await sumire.member();
  const page = await open(her);
  await expect(page.getByRole('heading', { name: 'Nobody new today' })).toBeVisible();

  await her.post('/auth/sign-out');
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expectAccessible(page);
});
