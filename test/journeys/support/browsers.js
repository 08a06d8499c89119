import { test as base, expect } from '@playwright/test';
import { PHONE } from './chromium.js';

const LOOPBACK = /^((https?|wss?):\/\/127\.0\.0\.1:|blob:|data:)/;

/** Browsers that fail their journey on any console error or request to an outside host. */
export const test = base.extend({
  async browsers({ browser }, provide) {
    const contexts = [];
    const faults = [];
    const expected = [];

    function watch(context) {
      const checkHost = (request) =>
        LOOPBACK.test(request.url()) || faults.push(`Request to outside host: ${request.url()}`);
      context.on('request', checkHost);
      context.on('page', (page) => page.on('websocket', checkHost));
      context.on('weberror', (failure) => faults.push(`Uncaught: ${failure.error().stack}`));
      context.on('console', (message) => {
        if (message.type() === 'error') faults.push(`${message.text()} ${message.location().url}`);
      });
    }

    await provide({
      /** A page in a browser of its own, at phone size unless the options say otherwise. */
      async newPage(options) {
        const context = await browser.newContext({ ...PHONE, ...options });
        contexts.push(context);
        watch(context);
        return context.newPage();
      },
      /** Chromium logs each refused or failed request as an error: name those a journey causes. */
      expectNetworkError: (pattern) => expected.push(pattern),
    });

    await Promise.all(contexts.map((context) => context.close()));
    const isExpected = (fault) =>
      /^(Failed to load resource|WebSocket connection)/.test(fault) &&
      expected.some((pattern) => pattern.test(fault));
    expect(faults.filter((fault) => !isExpected(fault))).toEqual([]);
  },
});
