import { once } from 'node:events';
import { createServer } from './src/createServer.js';
import { exitOnRefusal } from './src/platform/exitOnRefusal.js';
import { readSettings } from './src/platform/settings.js';

async function main() {
  const settings = readSettings(process.env);
  const stopAsked = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  const server = await createServer({ settings });
  await server.start();
  server.ctx.log.info({ host: settings.host, port: settings.port }, 'Sumire is listening');

  await stopAsked;
  server.ctx.log.info('finishing work in hand');
  await server.stop();
}

await main().catch(exitOnRefusal);
