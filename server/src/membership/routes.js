import { currentMembership, syncWithBilling } from './membership.js';
import { presentMembership } from './presenters.js';

export const membershipRoutes = [
  {
    method: 'GET',
    path: '/membership',
    access: 'anyStatus',
    handle: async (ctx, { user }) => presentMembership(ctx, await currentMembership(ctx, user.id)),
  },
  {
    method: 'POST',
    path: '/membership/refresh',
    access: 'anyStatus',
    handle: async (ctx, { user }) => presentMembership(ctx, await syncWithBilling(ctx, user.id)),
  },
];
