import { idParams } from '../platform/validation.js';
import { decide } from './decide.js';
import { openToday } from './today.js';

const decisionRoute = (action) => ({
  method: 'POST',
  path: `/picks/:id/${action}`,
  access: 'member',
  params: idParams,
  handle: (ctx, { user, params }) => decide(ctx, user.id, params.id, action),
});

export const pickRoutes = [
  {
    method: 'GET',
    path: '/picks/today',
    access: 'member',
    handle: (ctx, { user }) => openToday(ctx, user.id),
  },
  decisionRoute('want'),
  decisionRoute('skip'),
];
