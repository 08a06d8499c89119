import { spawn } from 'node:child_process';
import { once } from 'node:events';
import os from 'node:os';
import path from 'node:path';
import { SetupError } from '../server/src/platform/errors.js';
import { exitOnRefusal } from '../server/src/platform/exitOnRefusal.js';
import { readSettings } from '../server/src/platform/settings.js';
import { readOptions } from './commandLine.js';
import { EXPO_CLI, EXPO_ENV, LOCAL_DIR } from './exportApp.js';
import { ensureDevDatabase } from './server/databases.js';
import { startInbox } from './server/inbox.js';
import { devPageRoutes } from './server/page/routes.js';
import { assertPortIsFree } from './server/ports.js';
import { createClock } from './server/standIns/clock.js';
import { createStandIns, startDevServer } from './server/startDevServer.js';
import { playPartners } from './server/world/partners.js';
import { restoreClock } from './server/world/savedClock.js';
import { seed } from './server/world/seed.js';

const API_PORT = 4000;
const APP_PORT = 8081;

function addressOnThisNetwork() {
  const found = Object.values(os.networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!found) throw new SetupError('This computer is on no network that a phone could reach.');
  return found.address;
}

const requireFree = (port) =>
  assertPortIsFree(port).catch(() => {
    throw new SetupError(`Port ${port} is taken. Stop what is using it, then try again.`);
  });

const startExpo = ({ phone, host, apiUrl }) =>
  spawn(
    process.execPath,
    [EXPO_CLI, 'start', import.meta.dirname, '--port', APP_PORT, phone ? '--lan' : '--localhost'],
    {
      stdio: ['ignore', 'inherit', 'inherit'],
      env: {
        ...process.env,
        ...EXPO_ENV,
        // Or on some systems "localhost" means IPv6 alone, and 127.0.0.1 is not served.
        NODE_OPTIONS: '--dns-result-order=ipv4first',
        SUMIRE_API_URL: apiUrl,
        REACT_NATIVE_PACKAGER_HOSTNAME: host,
      },
    },
  );

async function main() {
  const { phone } = readOptions({ phone: false });
  const host = phone ? addressOnThisNetwork() : 'localhost';
  const apiUrl = `http://${host}:${API_PORT}`;
  const appUrl = `http://localhost:${APP_PORT}`;
  // Another origin has its own storage, so one browser can be both a member and the reviewer.
  const consoleUrl = `http://127.0.0.1:${APP_PORT}`;
  const phoneUrl = `exp://${host}:${APP_PORT}`;

  await Promise.all([API_PORT, APP_PORT].map(requireFree));
  const databaseUrl = await ensureDevDatabase();
  const inbox = await startInbox({
    onMail: ({ to, subject }) => console.log(`Mail to ${to}: ${subject}`),
  });
  const settings = readSettings({
    DATABASE_URL: databaseUrl,
    HOST: phone ? '0.0.0.0' : '127.0.0.1',
    PORT: String(API_PORT),
    PUBLIC_URL: apiUrl,
    EXTRA_RETURN_URLS: [appUrl, consoleUrl, `${phoneUrl}/--`]
      .map((url) => `${url}/signed-in`)
      .join(),
    SECRET_KEY: 'for development only, and no secret at all',
    SMTP_URL: inbox.url,
    MAIL_FROM: 'Sumire <hello@sumire.test>',
    STORAGE_DIR: path.join(LOCAL_DIR, 'storage'),
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
  });

  const clock = createClock();
  const standIns = createStandIns(clock);
  const devRoutes = devPageRoutes({ inbox, standIns, appUrl, consoleUrl });
  const server = await startDevServer({ settings, clock, standIns, devRoutes });
  await restoreClock(server.ctx);
  await seed(server.ctx);
  playPartners(server.ctx);

  const expo = startExpo({ phone, host, apiUrl });
  const expoEnded = once(expo, 'exit');
  process.once('exit', () => expo.kill());
  console.log(`
  Sumire is running. Ctrl-C stops everything.

  App        ${appUrl}
  Dev page   ${apiUrl}/dev   (inbox, test logins, stand-ins, clock)
  Phone      ${phone ? `open ${phoneUrl} in Expo Go` : 'npm run dev -- --phone'}
`);

  const stopAsked = new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve([0]));
  });
  const [exitCode] = await Promise.race([stopAsked, expoEnded]);
  expo.kill();
  await Promise.all([server.stop(), inbox.stop(), expoEnded]);
  process.exit(exitCode ?? 0);
}

await main().catch(exitOnRefusal);
