import { z } from 'zod';

/** How the app's stand-ins reach the server's, as a phone reaches its store and push service. */
export const standInRoutes = [
  {
    method: 'GET',
    path: '/dev/billing/status',
    access: 'anyStatus',
    handle: ({ billing }, { user }) => billing.getStatus(user.id),
  },
  {
    method: 'POST',
    path: '/dev/billing/purchase',
    access: 'anyStatus',
    body: z.object({ plan: z.enum(['one_month', 'three_month']) }),
    handle: async ({ billing }, { user, body }) => ({
      outcome: await billing.purchase(user.id, body.plan),
    }),
  },
  {
    method: 'POST',
    path: '/dev/pushes/collect',
    access: 'unmetered',
    body: z.object({ token: z.string() }),
    handle: ({ notifier }, { body }) => ({ notices: notifier.collect(body.token) }),
  },
];
