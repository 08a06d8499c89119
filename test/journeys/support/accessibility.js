import { expect } from '@playwright/test';
import axe from 'axe-core';

/** Fails if axe finds anything serious or critical on the page, once it has stopped moving. */
export async function expectAccessible(page) {
  if (!(await page.evaluate(() => 'axe' in globalThis))) await page.evaluate(axe.source);
  const findProblems = async () => {
    const { violations } = await page.evaluate(() => globalThis.axe.run());
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  };
  await expect.poll(findProblems).toEqual([]);
}
