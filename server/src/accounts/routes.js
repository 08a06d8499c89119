import { checkEligibility } from './eligibility.js';
import { eligibilityBody, timeZoneBody, tokenBody } from './schemas.js';
import { endSessions } from './sessions.js';
import { redeemGrant } from './signIn.js';

export const accountRoutes = [
  {
    method: 'POST',
    path: '/auth/token',
    access: 'public',
    body: tokenBody,
    handle: async (ctx, { body }) => ({ token: await redeemGrant(ctx, body) }),
  },
  {
    method: 'POST',
    path: '/auth/sign-out',
    access: 'signedIn',
    handle: (ctx, { session }) => endSessions(ctx, { id: session.id }),
  },
  {
    method: 'POST',
    path: '/eligibility',
    access: 'ticket',
    body: eligibilityBody,
    handle: async (ctx, { session, body }) => ({
      token: await checkEligibility(ctx, session, body),
    }),
  },
  {
    method: 'PUT',
    path: '/me/time-zone',
    access: 'anyStatus',
    body: timeZoneBody,
    async handle(_ctx, { user, body }) {
      await user.update(body);
    },
  },
];
