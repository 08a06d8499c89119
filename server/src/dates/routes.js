import { z } from 'zod';
import { notFound } from '../platform/errors.js';
import { fileReply } from '../platform/http/replies.js';
import { id, idParams, instant } from '../platform/validation.js';
import { AREAS } from '../profiles/choices.js';
import { presentProposal } from './presenters.js';
import {
  acceptProposal,
  cancelProposal,
  declineProposal,
  proposalWindow,
  propose,
} from './proposals.js';
import { recommendRestaurants } from './recommendations.js';

const placeId = z.string().max(64);
const area = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.enum(Object.keys(AREAS)));

const proposalRoute = ({ act, ...route }) => ({
  method: 'POST',
  access: 'member',
  params: z.object({ id, proposalId: id }),
  ...route,
  handle: async (ctx, { user, params, body }) =>
    presentProposal(await act(ctx, user.id, params, body), user.id, ctx.clock.now()),
});

export const dateRoutes = [
  {
    method: 'GET',
    path: '/dates/options',
    access: 'member',
    handle: ({ clock, restaurants }) => ({
      areas: [...restaurants.byArea]
        .filter(([, places]) => places.length > 0)
        .map(([key, [{ timeZone }]]) => ({ key, label: AREAS[key], timeZone })),
      ...proposalWindow(clock.now()),
    }),
  },
  {
    method: 'GET',
    path: '/restaurants',
    access: 'member',
    query: z.object({ area, startAt: instant.optional(), matchId: id.optional() }),
    handle: async (ctx, { user, query }) => ({
      restaurants: await recommendRestaurants(ctx, user.id, query),
    }),
  },
  {
    method: 'GET',
    path: '/restaurants/:placeId/photo',
    access: 'member',
    params: z.object({ placeId }),
    handle({ restaurants }, { params }) {
      const restaurant = restaurants.byId.get(params.placeId);
      if (!restaurant?.photoRef) throw notFound('photo');
      return fileReply(restaurants.locatePhoto(restaurant), 'private, max-age=86400');
    },
  },
  proposalRoute({
    path: '/matches/:id/proposals',
    paidFor: 'propose a date',
    params: idParams,
    body: z.object({ placeId, startAt: instant }),
    act: (ctx, userId, params, body) => propose(ctx, userId, params.id, body),
  }),
  proposalRoute({ path: '/matches/:id/proposals/:proposalId/accept', act: acceptProposal }),
  proposalRoute({ path: '/matches/:id/proposals/:proposalId/decline', act: declineProposal }),
  proposalRoute({ path: '/matches/:id/proposals/:proposalId/cancel', act: cancelProposal }),
];
