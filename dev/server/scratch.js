import { randomBytes } from 'node:crypto';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { createScratchDatabase } from './databases.js';
import { startInbox } from './inbox.js';
import { reservePort } from './ports.js';

/** A throw-away database, storage folder and inbox for servers under test or measurement. */
export async function createScratch() {
  const database = await createScratchDatabase();
  const inbox = await startInbox({ port: await reservePort() });
  const storageDir = await fs.mkdtemp(path.join(os.tmpdir(), 'sumire-'));
  const secretKey = randomBytes(32).toString('hex');

  return {
    inbox,
    databaseUrl: database.url,

    /** The environment for one more server here, on a port of its own. */
    async environment(overrides = {}) {
      const port = overrides.PORT ?? String(await reservePort());
      return {
        DATABASE_URL: database.url,
        PORT: port,
        PUBLIC_URL: `http://127.0.0.1:${port}`,
        SECRET_KEY: secretKey,
        SMTP_URL: inbox.url,
        MAIL_FROM: 'Sumire <hello@sumire.example>',
        STORAGE_DIR: storageDir,
        LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
        ...overrides,
      };
    },

    async remove() {
      await inbox.stop();
      await database.drop();
      await fs.rm(storageDir, { recursive: true, force: true });
    },
  };
}
