import { fileReply } from '../platform/http/replies.js';
import { idParams } from '../platform/validation.js';
import {
  applyAgain,
  latestApplication,
  linkSocialProfile,
  storeIdImages,
  submitApplication,
} from './applications.js';
import { decideApplication } from './decisions.js';
import { presentOwnApplication } from './presenters.js';
import { applicantQueue, locateIdImage } from './queue.js';
import { approvalBody, idImageParams, rejectionBody, socialBody } from './schemas.js';

/** Each of an applicant's routes answers with their application as it now stands. */
const applicantRoute = ({ act, ...route }) => ({
  access: 'applicant',
  ...route,
  handle: async (ctx, request) => presentOwnApplication(await act(ctx, request.user.id, request)),
});

export const screeningRoutes = [
  applicantRoute({
    method: 'GET',
    path: '/verification',
    access: 'applicantOrMember',
    act: latestApplication,
  }),
  applicantRoute({
    method: 'POST',
    path: '/verification/social',
    body: socialBody,
    act: (ctx, userId, { body }) => linkSocialProfile(ctx, userId, body.url),
  }),
  applicantRoute({
    method: 'POST',
    path: '/verification/id',
    uploads: ['front', 'back'],
    limit: 'uploads',
    act: (ctx, userId, { uploads }) => storeIdImages(ctx, userId, uploads),
  }),
  applicantRoute({ method: 'POST', path: '/verification/submit', act: submitApplication }),
  applicantRoute({ method: 'POST', path: '/verification/again', act: applyAgain }),
  {
    method: 'GET',
    path: '/staff/applications',
    access: 'reviewer',
    handle: applicantQueue,
  },
  {
    method: 'GET',
    path: '/staff/applications/:id/id/:side',
    access: 'reviewer',
    params: idImageParams,
    handle: async (ctx, { params }) => fileReply(await locateIdImage(ctx, params)),
  },
  {
    method: 'POST',
    path: '/staff/applications/:id/approve',
    access: 'reviewer',
    params: idParams,
    body: approvalBody,
    handle: (ctx, { user, params }) =>
      decideApplication(ctx, params.id, { state: 'approved', reviewedBy: user.id }),
  },
  {
    method: 'POST',
    path: '/staff/applications/:id/reject',
    access: 'reviewer',
    params: idParams,
    body: rejectionBody,
    handle: (ctx, { user, params, body }) =>
      decideApplication(ctx, params.id, { state: 'rejected', reviewedBy: user.id, ...body }),
  },
];
