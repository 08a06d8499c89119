import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { sharedText, TEXT_LIMITS } from '../platform/text.js';
import { id, idParams } from '../platform/validation.js';
import { listMessages, markRead, sendMessage } from './messages.js';

const PAID_FOR = 'chat';

const seq = z.int32().min(0);
const seqInQuery = z.coerce.number().pipe(seq);

export const chatEvents = {
  'message:send': {
    access: 'member',
    paidFor: PAID_FOR,
    data: z.object({
      matchId: id,
      clientId: z
        .string()
        .regex(/^[\w-]{1,64}$/)
        .default(() => randomUUID()),
      body: sharedText('A message', TEXT_LIMITS.message, { multiline: true }),
    }),
    handle: (ctx, { user, data }) => sendMessage(ctx, user.id, data),
  },
};

export const chatRoutes = [
  {
    method: 'GET',
    path: '/matches/:id/messages',
    access: 'member',
    paidFor: PAID_FOR,
    params: idParams,
    query: z.object({ before: seqInQuery.optional(), after: seqInQuery.optional() }),
    handle: (ctx, { user, params, query }) => listMessages(ctx, user.id, params.id, query),
  },
  {
    method: 'POST',
    path: '/matches/:id/messages/read',
    access: 'member',
    paidFor: PAID_FOR,
    params: idParams,
    body: z.object({ seq }),
    handle: (ctx, { user, params, body }) => markRead(ctx, user.id, params.id, body.seq),
  },
];
