import { expect } from '@playwright/test';

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });

export const heading = (scope, name) => scope.getByRole('heading', { name, exact: true });

export const press = (scope, name) => button(scope, name).click();

export const expectHeading = (scope, name) => expect(heading(scope, name)).toBeVisible();

export async function confirmDialog(page, label) {
  await press(page.getByRole('dialog'), label);
  await expect(page.getByRole('dialog')).toBeHidden();
}
