/** From Welcome, through the server's own page in its pop-up, with the mailed code. */
export async function signInThroughPage(page, inbox, email, button = 'Sign in') {
  const opening = page.waitForEvent('popup');
  await page.getByRole('button', { name: button }).click();
  const popup = await opening;

  await popup.getByLabel('E-mail address').fill(email);
  await popup.getByRole('button', { name: 'Send my code' }).click();
  await popup.getByLabel('Six-digit code').fill(await inbox.takeCode(email));
  const closing = popup.waitForEvent('close');
  await popup.getByRole('button', { name: 'Continue' }).click({ noWaitAfter: true });
  await closing;
}

export async function declareEligibility(page, birthDate, status = 'Single') {
  await page.getByLabel('Date of birth').fill(birthDate);
  await page.getByRole('radio', { name: status }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
}
