import { expect } from '@playwright/test';
import { confirmDialog, expectHeading, press } from './controls.js';

// Steps for a page that shows the console at laptop size, signed in as a reviewer.

async function openFromQueue(page, section, nickname) {
  await page.getByRole('tab', { name: section }).click();
  await page.getByRole('region', { name: 'Queue' }).getByRole('button', { name: nickname }).click();
  await expectHeading(page, nickname);
}

export const openReportOn = (page, nickname) => openFromQueue(page, 'Reports', nickname);

export async function approveApplicant(page, nickname) {
  await openFromQueue(page, 'Applicants', nickname);
  await page.getByRole('checkbox', { name: 'The ID matches' }).click();
  await page.getByRole('checkbox', { name: 'The code is on that profile' }).click();
  await press(page, 'Approve');
  await expect(page.getByText(`${nickname} was approved.`)).toBeVisible();
}

/** `action` is Dismiss, Suspend, Reinstate or Expel. */
export async function decideOpenReport(page, action) {
  await press(page, action);
  await confirmDialog(page, action);
}
