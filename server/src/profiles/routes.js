import { fileReply } from '../platform/http/replies.js';
import { idParams } from '../platform/validation.js';
import { editBio, rewriteBio, saveAnswers } from './editing.js';
import { ownProfile } from './ownProfile.js';
import { addPhoto, locatePhoto, removePhoto, reorderPhotos } from './photos.js';
import { QUESTIONS } from './questions.js';
import {
  answersBody,
  bioBody,
  GENDERS,
  LIMITS,
  photoOrderBody,
  photoParams,
  rewriteBody,
} from './schemas.js';
import { finishSignup } from './signup.js';

/** Every change answers with the whole of one's own profile as it now stands. */
const changeRoute = ({ change, ...route }) => ({
  ...route,
  access: 'applicantOrMember',
  async handle(ctx, request) {
    await change(ctx, request.user.id, request);
    return ownProfile(ctx, request.user.id);
  },
});

export const profileRoutes = [
  {
    method: 'GET',
    path: '/profile/questions',
    access: 'applicantOrMember',
    handle: () => ({
      questions: QUESTIONS,
      genders: Object.entries(GENDERS).map(([key, label]) => ({ key, label })),
      limits: LIMITS,
    }),
  },
  {
    method: 'GET',
    path: '/profile',
    access: 'applicantOrMember',
    handle: (ctx, { user }) => ownProfile(ctx, user.id),
  },
  changeRoute({ method: 'POST', path: '/profile', change: finishSignup }),
  changeRoute({
    method: 'PATCH',
    path: '/profile/answers',
    body: answersBody,
    change: (ctx, userId, { body }) => saveAnswers(ctx, userId, body),
  }),
  changeRoute({
    method: 'PUT',
    path: '/profile/bio',
    body: bioBody,
    change: (ctx, userId, { body }) => editBio(ctx, userId, body),
  }),
  changeRoute({
    method: 'POST',
    path: '/profile/bio/rewrite',
    body: rewriteBody,
    change: (ctx, userId, { body }) => rewriteBio(ctx, userId, body),
  }),
  changeRoute({
    method: 'POST',
    path: '/profile/photos',
    uploads: ['photo'],
    limit: 'uploads',
    change: (ctx, userId, { uploads }) => addPhoto(ctx, userId, uploads.photo),
  }),
  changeRoute({
    method: 'PUT',
    path: '/profile/photos/order',
    body: photoOrderBody,
    change: (ctx, userId, { body }) => reorderPhotos(ctx, userId, body.ids),
  }),
  changeRoute({
    method: 'DELETE',
    path: '/profile/photos/:id',
    params: idParams,
    change: (ctx, userId, { params }) => removePhoto(ctx, userId, params.id),
  }),
  {
    method: 'GET',
    path: '/photos/:userId/:photoId',
    access: 'signedIn',
    params: photoParams,
    // A day in the viewer's own cache keeps today's picks visible offline.
    handle: async (ctx, { user, params }) =>
      fileReply(await locatePhoto(ctx, user, params), 'private, max-age=86400'),
  },
];
