import path from 'node:path';
import ejs from 'ejs';
import { z } from 'zod';
import { startSession } from '../../../server/src/accounts/sessions.js';
import { findUserByEmail } from '../../../server/src/accounts/users.js';
import { pageReply, redirectReply } from '../../../server/src/platform/http/replies.js';
import { DAY, HOUR, MINUTE, SECOND } from '../../../server/src/platform/time.js';
import { id } from '../../../server/src/platform/validation.js';
import { moveClock } from '../startDevServer.js';
import { LOGINS } from '../world/logins.js';
import { recordClockMove } from '../world/savedClock.js';

const CLOCK_MOVES = {
  '30 seconds': 30 * SECOND,
  '2 minutes': 2 * MINUTE,
  '1 hour': HOUR,
  '6 hours': 6 * HOUR,
  '1 day': DAY,
  '2 days': 2 * DAY,
  '31 days': 31 * DAY,
};

const keyOf = (table) => z.enum(Object.keys(table));

const view = (route, name, values) => ({
  method: 'GET',
  path: route,
  access: 'unmetered',
  handle: async (ctx) =>
    pageReply(await ejs.renderFile(path.join(import.meta.dirname, name), await values(ctx))),
});

const control = (route, fields, apply) => ({
  method: 'POST',
  path: route,
  access: 'unmetered',
  form: z.object(fields),
  async handle(ctx, { body }) {
    await apply(ctx, body);
    return redirectReply('/dev');
  },
});

async function renewingMembers({ db, billing }) {
  const ids = [...billing.subscriptions]
    .filter(([, held]) => held.autoRenew)
    .map(([userId]) => userId);
  return db.User.findAll({ where: { id: ids } });
}

export const devPageRoutes = ({ inbox, standIns, appUrl, consoleUrl }) => [
  view('/dev', 'page.ejs', async (ctx) => ({
    appUrl,
    consoleUrl,
    standIns,
    logins: LOGINS,
    now: ctx.clock.now(),
    moves: Object.keys(CLOCK_MOVES),
    renewing: await renewingMembers(ctx),
  })),
  view('/dev/inbox', 'inbox.ejs', () => ({ mails: inbox.mails.slice(-20).reverse() })),

  control('/dev/clock', { move: keyOf(CLOCK_MOVES) }, async (ctx, { move }) => {
    await recordClockMove(ctx, CLOCK_MOVES[move]);
    await moveClock(ctx, CLOCK_MOVES[move]);
  }),
  ...Object.entries(standIns).map(([name, standIn]) =>
    control(`/dev/stand-ins/${name}`, { mode: keyOf(standIn.modes) }, (_ctx, choice) =>
      Object.assign(standIn, choice),
    ),
  ),
  control(
    '/dev/booking-delay',
    { seconds: z.coerce.number().min(0).max(3600) },
    ({ booking }, { seconds }) => Object.assign(booking, { delayMs: seconds * SECOND }),
  ),
  control('/dev/cancel-renewal', { userId: id }, ({ billing }, { userId }) =>
    billing.cancelRenewal(userId),
  ),

  {
    method: 'POST',
    path: '/dev/logins/:name',
    access: 'unmetered',
    params: z.object({ name: keyOf(LOGINS) }),
    handle: async (ctx, { params }) => ({
      token: await startSession(ctx, await findUserByEmail(ctx, LOGINS[params.name].email)),
    }),
  },
];
