import { z } from 'zod';
import { fileReply } from '../platform/http/replies.js';
import { TEXT_LIMITS, typedText } from '../platform/text.js';
import { id, idParams, refusal } from '../platform/validation.js';
import { CONTENT_KINDS } from './contentRemoval.js';
import { ACTION_NAMES, decideReport } from './decisions.js';
import { locateEvidencePhoto, reportDetail, reportQueue, VIEWS } from './queue.js';
import { fileReport, REASONS } from './reports.js';

const reportBody = z.object({
  targetId: id,
  reason: z.enum(REASONS),
  // Only reviewers read a note, and it may well need to quote contact details.
  note: typedText('The note', TEXT_LIMITS.reportNote, {
    multiline: true,
    mayBeEmpty: true,
  }).default(''),
});

const decisionBody = z
  .object({
    action: z.enum(ACTION_NAMES),
    content: z
      .object({
        kind: z.enum(CONTENT_KINDS),
        id: z
          .string()
          .regex(/^[\w-]{1,64}$/)
          .optional(),
      })
      .optional(),
    version: z.int().min(0),
  })
  .refine(
    ({ action, content }) => (action === 'remove_content') === Boolean(content),
    refusal('content_mismatch', 'Name the content when removing it, and only then.'),
  );

export const moderationRoutes = [
  {
    method: 'POST',
    path: '/reports',
    access: 'member',
    limit: 'reports',
    body: reportBody,
    handle: (ctx, { user, body }) => fileReport(ctx, user.id, body),
  },
  {
    method: 'GET',
    path: '/staff/reports',
    access: 'reviewer',
    query: z.object({
      view: z.enum(Object.keys(VIEWS)).default('open'),
      offset: z.coerce.number().pipe(z.int32().min(0)).default(0),
    }),
    handle: (ctx, { query }) => reportQueue(ctx, query),
  },
  {
    method: 'GET',
    path: '/staff/reports/:id',
    access: 'reviewer',
    params: idParams,
    handle: (ctx, { params }) => reportDetail(ctx, params.id),
  },
  {
    method: 'GET',
    path: '/staff/reports/:id/photos/:photoId',
    access: 'reviewer',
    params: z.object({ id, photoId: id }),
    handle: async (ctx, { params }) => fileReply(await locateEvidencePhoto(ctx, params)),
  },
  {
    method: 'POST',
    path: '/staff/reports/:id/decisions',
    access: 'reviewer',
    params: idParams,
    body: decisionBody,
    handle: (ctx, { user, params, body }) => decideReport(ctx, user.id, params.id, body),
  },
];
