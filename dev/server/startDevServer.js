import { admit } from '../../server/src/accounts/admit.js';
import { createServer } from '../../server/src/createServer.js';
import { runDueWork } from '../../server/src/flows/dueWork.js';
import { createApp } from '../../server/src/platform/http/createApp.js';
import { createBilling } from './standIns/billing.js';
import { createBooking } from './standIns/booking.js';
import { createNotifier } from './standIns/notifier.js';
import { standInRoutes } from './standIns/routes.js';
import { createScreening } from './standIns/screening.js';

export const createStandIns = (clock) => ({
  billing: createBilling(clock),
  booking: createBooking(clock),
  notifier: createNotifier(),
  screening: createScreening(),
});

/** The product's server with stand-ins handed in, and `/dev` served in front of it. */
export async function startDevServer({ settings, clock, standIns, devRoutes = [] }) {
  const server = await createServer({ settings, clock, ...standIns });
  const devApp = createApp(server.ctx, { routes: [...standInRoutes, ...devRoutes], admit });
  await server.start((req, res) => (/^\/dev\b/.test(req.url) ? devApp : server.app)(req, res));
  return server;
}

/** The job queue keeps real time, so whoever moves the clock also does what then falls due. */
export async function moveClock(ctx, duration) {
  ctx.clock.advance(duration);
  await runDueWork(ctx);
  // Any request teaches an open app the new time, so give each a reason to make one.
  const signedIn = await ctx.db.query(
    'SELECT DISTINCT user_id FROM sessions WHERE user_id IS NOT NULL',
  );
  await ctx.hub.publish(
    signedIn.map((row) => row.user_id),
    'account:updated',
  );
}
