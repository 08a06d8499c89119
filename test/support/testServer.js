import { createScratch } from '../../dev/server/scratch.js';
import { createClock } from '../../dev/server/standIns/clock.js';
import { createStandIns, moveClock, startDevServer } from '../../dev/server/startDevServer.js';
import { readSettings } from '../../server/src/platform/settings.js';
import { createClient } from './client.js';
import { createFactories } from './factories.js';
import { waitForJobs } from './polling.js';
import { signInByMail } from './signIn.js';

/** Monday 1 February 2027, noon in Tokyo. */
export const START = '2027-02-01T03:00:00Z';

/**
 * A real server on a throw-away database, with a real SMTP inbox. Its clock stands still until it
 * is moved. `standIns` replaces some of the usual four, or is `false` to hand in none.
 */
export async function startTestServer({ env, start = START, running = false, standIns } = {}) {
  const scratch = await createScratch();
  const clock = createClock({ start, running });
  const services = standIns === false ? {} : { ...createStandIns(clock), ...standIns };
  const servers = [];

  const launch = (settings) => startDevServer({ settings, clock, standIns: services });

  /** One more server on the same database, storage and clock. */
  async function addServer() {
    const server = await launch(readSettings(await scratch.environment(env)));
    servers.push(server);
    await waitForJobs(server.ctx);
    return { ctx: server.ctx, url: server.ctx.settings.publicUrl };
  }

  const { url } = await addServer();
  const stranger = createClient(url);

  return {
    ...services,
    ...createFactories(() => servers[0].ctx, url),
    url,
    clock,
    stranger,
    inbox: scratch.inbox,
    addServer,
    waitForJobs: () => waitForJobs(servers[0].ctx),
    get ctx() {
      return servers[0].ctx;
    },
    get db() {
      return servers[0].ctx.db;
    },

    /** Moves the clock and does the work that falls due. `clock.advance` moves it alone. */
    moveClock: (duration) => moveClock(servers[0].ctx, duration),

    signIn: async (email) => createClient(url, await signInByMail(stranger, scratch.inbox, email)),

    /** Stops the first server, runs `whileDown`, and starts it again at the same address. */
    async restart(whileDown) {
      await servers[0].stop();
      try {
        await whileDown?.();
      } finally {
        servers[0] = await launch(servers[0].ctx.settings);
      }
    },

    async stop() {
      await Promise.all(servers.map((server) => server.stop()));
      await scratch.remove();
    },
  };
}
