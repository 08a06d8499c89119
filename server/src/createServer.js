import { once } from 'node:events';
import http from 'node:http';
import { admit } from './accounts/admit.js';
import { crontab, events, routes, tasks } from './interfaces.js';
import { openContext } from './openContext.js';
import { SetupError } from './platform/errors.js';
import { createApp } from './platform/http/createApp.js';
import { startWorker } from './platform/jobs.js';
import { serveSockets } from './platform/sockets.js';
import { SECOND } from './platform/time.js';

const SHUTDOWN_PATIENCE = 20 * SECOND;
// Longer than proxies keep an idle connection, so they never reuse one that was just closed.
const KEEP_ALIVE = 75 * SECOND;

async function listen(httpServer, { host, port }) {
  try {
    await once(httpServer.listen(port, host), 'listening');
  } catch (error) {
    const cause = error.code === 'EADDRINUSE' ? 'the port is taken' : error.message;
    throw new SetupError(`Cannot listen on HOST ${host}, PORT ${port}: ${cause}.`);
  }
}

async function finishRequests(httpServer) {
  const closed = new Promise((resolve) => httpServer.close(resolve));
  const sweep = setInterval(() => httpServer.closeIdleConnections(), 50);
  const cutOff = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_PATIENCE);
  await closed;
  clearInterval(sweep);
  clearTimeout(cutOff);
}

/** Only `settings` is required. A service that is not handed in is absent, never imitated. */
export async function createServer({ settings, clock, billing, booking, notifier, screening }) {
  const shutdown = new AbortController();
  const ctx = await openContext({
    settings,
    clock,
    billing,
    booking,
    notifier,
    screening,
    stopping: shutdown.signal,
  });
  const app = createApp(ctx, { routes, admit });
  const httpServer = http.createServer({ keepAliveTimeout: KEEP_ALIVE });
  const sockets = serveSockets(ctx, httpServer, { events, admit });
  let worker;

  return {
    ctx,
    app,

    /** Serves `app`, or a caller's own request handler that is wrapped around it. */
    async start(handler = app) {
      await ctx.hub.listen();
      await listen(httpServer.on('request', handler), settings);
      // Catches up on whatever fell due while no server was running.
      await ctx.jobs.add('runDueWork');
      worker = await startWorker(ctx, { tasks, crontab });
    },

    /** Takes no new work, finishes what is in hand, and lets go of the database. */
    async stop() {
      shutdown.abort();
      await Promise.all([finishRequests(httpServer), sockets.stop(), worker?.stop()]);
      await ctx.hub.stop();
      await ctx.close();
    },
  };
}
