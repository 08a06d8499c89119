import { setTimeout as sleep } from 'node:timers/promises';
import { createClient } from '../../test/support/client.js';

const RETRY_AFTER_MS = 250;
const MAX_ATTEMPTS = 240;

/**
 * A member's link to whichever server answers. Like the app, it repeats what got no answer,
 * without knowing whether the first attempt took effect.
 */
export function createConnection({ urls, token, random, ledger }) {
  const anyClient = () => createClient(urls[Math.floor(random() * urls.length)], token);
  let socket;

  async function persist(attempt) {
    for (let attempts = 0; attempts < MAX_ATTEMPTS; attempts += 1) {
      ledger.requests += 1;
      try {
        return await attempt();
      } catch (error) {
        if (error.code === 'server_error') ledger.faults.push(`A server error: ${error.message}`);
        if (error.status < 500) return null;
        ledger.retries += 1;
        await sleep(RETRY_AFTER_MS);
      }
    }
    throw new Error('No server came back.');
  }

  const emit = (name, payload) =>
    persist(async () => {
      if (!socket?.isOpen()) socket = await anyClient().connect();
      const { event, data } = await socket.request(name, payload);
      if (event === 'ok') return data;
      throw Object.assign(new Error(name), { code: data.code });
    });

  // Each resolves to the reply, or to null for a refusal.
  return {
    get: (path) => persist(() => anyClient().get(path)),
    post: (path, body) => persist(() => anyClient().post(path, body)),
    emit,
    close: () => socket?.close(),
  };
}
