import { expect } from '@playwright/test';

export const composer = (page) => page.getByRole('textbox', { name: 'Message' });

/** The bubbles that are drawn, or the one that holds `text`. */
export const bubbles = (page, text) => page.getByRole('article').filter({ hasText: text });

/** From a match's own screen. */
export const openChat = (page) => page.getByRole('tab', { name: /Chat/ }).click();

/** Presses Send, whatever may come of it. */
export async function submitMessage(page, text) {
  await composer(page).fill(text);
  await page.getByRole('button', { name: 'Send message' }).click();
}

/** Sends a message and waits until the server has it. */
export async function sendMessage(page, text) {
  await submitMessage(page, text);
  await expect(bubbles(page, text)).toHaveAccessibleName(/, sent$/);
}

/** Waits until the chat shows exactly these messages, from top to bottom. */
export async function expectMessages(page, texts) {
  // The list reuses its rows, so their order in the document is not their order on the screen.
  const topToBottom = () =>
    bubbles(page).evaluateAll((all) =>
      all
        .sort((one, other) => one.getBoundingClientRect().top - other.getBoundingClientRect().top)
        .map((bubble) => bubble.firstChild.textContent),
    );
  await expect.poll(topToBottom, { timeout: 30_000 }).toEqual(texts);
}
