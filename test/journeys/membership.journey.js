import { expectAccessible } from './support/accessibility.js';
import { expect, test } from './support/fixtures.js';

test('a refused payment unlocks nothing, and a second try can succeed', async ({
  sumire,
  open,
}) => {
  const her = await sumire.member();
  const page = await open(her, '/account/membership');
  const subscribe = page.getByRole('button', { name: 'Subscribe for ¥3,900' });

  sumire.billing.mode = 'refuse';
  await subscribe.click();
  await expect(page.getByText('The store refused the payment')).toBeVisible();
  await expectAccessible(page);
  expect((await her.post('/membership/refresh')).tier).toBe('free');

  sumire.billing.mode = 'grant';
  await subscribe.click();
  await expect(page.getByText('One month. Renews on 1 March 2027.')).toBeVisible();
  expect((await her.get('/membership')).tier).toBe('paid');
});

test('someone who has left is reminded until they cancel in the store', async ({
  sumire,
  open,
}) => {
  const her = await sumire.member();
  await sumire.billing.purchase(her.id, 'one_month');
  await her.post('/membership/refresh');
  await her.post('/me/leave');

  const page = await open(await sumire.signIn(her.email), '/account/membership');
  await expect(page.getByText('Remember to cancel your renewal')).toBeVisible();

  sumire.billing.cancelRenewal(her.id);
  await page.reload();
  await expect(page.getByText('You keep access until 1 March 2027.')).toBeVisible();
  await expect(page.getByText('Remember to cancel your renewal')).toHaveCount(0);
});
