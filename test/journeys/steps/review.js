import { expect } from '@playwright/test';

// Steps for a page that shows the console at laptop size, signed in as a reviewer.

async function openFromQueue(page, section, nickname) {
  await page.getByRole('tab', { name: section }).click();
  await page.getByRole('region', { name: 'Queue' }).getByRole('button', { name: nickname }).click();
  await expect(page.getByRole('heading', { name: nickname, exact: true })).toBeVisible();
}

export const openApplicant = (page, nickname) => openFromQueue(page, 'Applicants', nickname);

export const openReportOn = (page, nickname) => openFromQueue(page, 'Reports', nickname);

export async function approveApplicant(page, nickname) {
  await openApplicant(page, nickname);
  await page.getByRole('checkbox', { name: 'The ID matches' }).click();
  await page.getByRole('checkbox', { name: 'The code is on that profile' }).click();
  await page.getByRole('button', { name: 'Approve', exact: true }).click();
  await expect(page.getByText(`${nickname} was approved.`)).toBeVisible();
}

export async function confirmDialog(page, label) {
  await page.getByRole('dialog').getByRole('button', { name: label, exact: true }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** `action` is Dismiss, Suspend, Reinstate or Expel. */
export async function decideOpenReport(page, action) {
  await page.getByRole('button', { name: action, exact: true }).click();
  await confirmDialog(page, action);
}
