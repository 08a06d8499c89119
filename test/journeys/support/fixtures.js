import { startTestServer } from '../../support/testServer.js';
import { test as base } from './browsers.js';
import { DEV_WEB_DIR } from './exportDevApp.js';

export { expect } from '@playwright/test';

const TOKEN_KEY = 'sumire.token';
// Or the one-time question would cover the first screen of every journey.
const ASKED_ABOUT_NOTIFICATIONS = { name: 'sumire.push-asked', value: 'true' };

export const test = base.extend({
  /** Options for `startTestServer`, set with `test.use`. */
  serverOptions: [{}, { option: true }],

  /** Each journey has a server, a database and a clock of its own, which outlast its browsers. */
  sumire: [
    async ({ serverOptions }, provide) => {
      const env = { WEB_DIR: DEV_WEB_DIR };
      const sumire = await startTestServer({ running: true, env, ...serverOptions });
      await provide(sumire);
      await sumire.stop();
    },
    { auto: true },
  ],

  /** `open(person, path, options)` opens the app signed in as that person, or as nobody. */
  async open({ sumire, browsers }, provide) {
    await provide(async (person, path = '/', options = {}) => {
      const localStorage = [ASKED_ABOUT_NOTIFICATIONS];
      if (person) localStorage.push({ name: TOKEN_KEY, value: person.token });
      const page = await browsers.newPage({
        baseURL: sumire.url,
        storageState: { cookies: [], origins: [{ origin: sumire.url, localStorage }] },
        ...options,
      });
      await page.goto(path);
      return page;
    });
  },
});
