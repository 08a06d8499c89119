import { DEV_APP } from '../../../dev/exportApp.js';
import { startTestServer } from '../../support/testServer.js';
import { test as base } from './browsers.js';
import { signedInStorage } from './storage.js';

export { expect } from '@playwright/test';

export const test = base.extend({
  /** Options for `startTestServer`, set with `test.use`. */
  serverOptions: [{}, { option: true }],

  /** Each journey has a server, a database and a clock of its own, which outlast its browsers. */
  sumire: [
    async ({ serverOptions }, provide) => {
      const env = { WEB_DIR: DEV_APP.webDir };
      const sumire = await startTestServer({ running: true, env, ...serverOptions });
      await provide(sumire);
      await sumire.stop();
    },
    { auto: true },
  ],

  /** `open(person, path, options)` opens the app signed in as that person, or as nobody. */
  async open({ sumire, browsers }, provide) {
    await provide(async (person, path = '/', options = {}) => {
      const page = await browsers.newPage({
        baseURL: sumire.url,
        storageState: signedInStorage(sumire.url, person?.token),
        ...options,
      });
      await page.goto(path);
      return page;
    });
  },
});
