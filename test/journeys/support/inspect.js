import path from 'node:path';
import { expect, test } from '@playwright/test';
import { LOCAL_DIR } from '../../../dev/exportApp.js';
import { expectAccessible } from './accessibility.js';
import { PHONE, SMALL_PHONE } from './chromium.js';

/** Runs in the page. */
function findLayoutFaults() {
  const TOUCH = 43.5;
  const TARGETS =
    'a, button, input, textarea, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch]';
  const isShown = (element) =>
    element.checkVisibility() && !element.closest('[aria-hidden="true"]');
  const nameOf = (element) => element.ariaLabel ?? element.textContent;
  const where = (selector, isFaulty) =>
    [...document.querySelectorAll(selector)]
      .filter((element) => isShown(element) && isFaulty(element.getBoundingClientRect()))
      .map(nameOf);

  return {
    tooSmall: where(TARGETS, ({ width, height }) => width < TOUCH || height < TOUCH),
    offScreen: where(
      `${TARGETS}, [dir=auto], p`,
      ({ left, right }) => left < -1 || right > window.innerWidth + 1,
    ),
    stillLoading: where('img', () => [...document.images].some((image) => !image.complete)),
  };
}

/**
 * Holds the screen as it stands to axe, to 44-point targets and to the window's width, on each
 * device in light and dark. With SCREENSHOTS=1 it also saves each view under .local/screens.
 */
export async function inspect(page, name, devices = [SMALL_PHONE, PHONE]) {
  for (const { viewport } of devices) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light']) {
      const view = `${name}-${viewport.width}-${colorScheme}`;
      await test.step(view, async () => {
        await page.emulateMedia({ colorScheme });
        await expectAccessible(page);
        await expect
          .poll(() => page.evaluate(findLayoutFaults))
          .toEqual({ tooSmall: [], offScreen: [], stillLoading: [] });
        if (!process.env.SCREENSHOTS) return;
        await page.screenshot({ path: path.join(LOCAL_DIR, 'screens', `${view}.png`) });
      });
    }
  }
}
