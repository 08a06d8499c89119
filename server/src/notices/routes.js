import { z } from 'zod';
import { id } from '../platform/validation.js';
import { lockUser } from '../policies/access.js';
import { presentNotice, TOPICS } from './kinds.js';
import { registerPushToken, retractNotices } from './notify.js';

const PAGE_SIZE = 50;

const presentTopics = ({ mutedTopics }) => ({
  topics: Object.entries(TOPICS).map(([key, { label, hint }]) => ({
    key,
    label,
    hint,
    enabled: !mutedTopics.includes(key),
  })),
});

function switchTopic(ctx, userId, topic, enabled) {
  return ctx.db.transaction(async () => {
    const user = await lockUser(ctx, userId);
    const others = user.mutedTopics.filter((muted) => muted !== topic);
    return user.update({ mutedTopics: enabled ? others : [...others, topic] });
  });
}

export const noticeRoutes = [
  {
    method: 'GET',
    path: '/notices',
    access: 'member',
    async handle({ db }, { user }) {
      const notices = await db.Notice.findAll({
        where: { userId: user.id },
        order: [['position', 'DESC']],
        limit: PAGE_SIZE,
        raw: true,
      });
      return { notices: notices.map(presentNotice) };
    },
  },
  {
    method: 'POST',
    path: '/notices/read',
    access: 'member',
    body: z.object({ ids: z.array(id).max(PAGE_SIZE) }),
    handle: (ctx, { user, body }) => retractNotices(ctx, { userId: user.id, id: body.ids }),
  },
  {
    method: 'GET',
    path: '/me/notifications',
    access: 'anyStatus',
    handle: (_ctx, { user }) => presentTopics(user),
  },
  {
    method: 'PUT',
    path: '/me/notifications/:topic',
    access: 'anyStatus',
    params: z.object({ topic: z.enum(Object.keys(TOPICS)) }),
    body: z.object({ enabled: z.boolean() }),
    handle: async (ctx, { user, params, body }) =>
      presentTopics(await switchTopic(ctx, user.id, params.topic, body.enabled)),
  },
  {
    method: 'PUT',
    path: '/me/push-token',
    access: 'member',
    body: z.object({ token: z.string().regex(/^[!-~]{1,1000}$/) }),
    handle: (ctx, { session, body }) => registerPushToken(ctx, session, body.token),
  },
];
