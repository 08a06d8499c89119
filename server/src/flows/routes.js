import { findLiveMatch, markSeen } from '../matches/matches.js';
import { idParams } from '../platform/validation.js';
import { liveMatchesOf } from '../policies/matchState.js';
import { accountOverview } from './accountOverview.js';
import { unmatch } from './endingMatches.js';
import { matchOverviews, recentlyEndedMatches } from './matchOverview.js';
import { leave, rejoin } from './standing.js';

export const flowRoutes = [
  {
    method: 'GET',
    path: '/me',
    access: 'signedIn',
    handle: (ctx, { user }) => accountOverview(ctx, user),
  },
  {
    method: 'POST',
    path: '/me/leave',
    access: 'anyStatus',
    handle: (ctx, { user }) => leave(ctx, user.id),
  },
  {
    method: 'POST',
    path: '/me/rejoin',
    access: 'anyStatus',
    handle: (ctx, { user }) => rejoin(ctx, user.id),
  },
  {
    method: 'GET',
    path: '/matches',
    access: 'member',
    handle: async (ctx, { user }) => ({
      matches: await matchOverviews(ctx, user.id, await liveMatchesOf(ctx, user.id)),
    }),
  },
  {
    method: 'GET',
    path: '/matches/ended',
    access: 'member',
    handle: async (ctx, { user }) => ({ matches: await recentlyEndedMatches(ctx, user.id) }),
  },
  {
    method: 'GET',
    path: '/matches/:id',
    access: 'member',
    params: idParams,
    async handle(ctx, { user, params }) {
      const match = await findLiveMatch(ctx, user.id, params.id);
      const [overview] = await matchOverviews(ctx, user.id, [match]);
      return overview;
    },
  },
  {
    method: 'POST',
    path: '/matches/:id/seen',
    access: 'member',
    params: idParams,
    handle: (ctx, { user, params }) => markSeen(ctx, user.id, params.id),
  },
  {
    method: 'POST',
    path: '/matches/:id/unmatch',
    access: 'member',
    params: idParams,
    handle: (ctx, { user, params }) => unmatch(ctx, user.id, params.id),
  },
];
