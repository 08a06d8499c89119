import { randomUUID } from 'node:crypto';
import { conflict, notFound } from '../platform/errors.js';
import { toCleanJpeg } from '../platform/images.js';
import { maySeeMember } from '../policies/visibility.js';
import { withOwnProfile } from './editing.js';
import { LIMITS } from './schemas.js';

const LONGEST_SIDE = 1280;

export const photoFolder = (userId) => `photos/${userId}`;
export const photoFile = (userId, photoId) => `${photoFolder(userId)}/${photoId}.jpg`;

const changePhotos = (ctx, userId, change) =>
  withOwnProfile(ctx, userId, async ({ profile, draft }) => {
    const holder = profile ?? draft;
    await holder.set({ photos: await change(holder.photos, Boolean(profile)) }).save();
  });

export async function addPhoto(ctx, userId, upload) {
  const jpeg = await toCleanJpeg(upload, LONGEST_SIDE);
  await changePhotos(ctx, userId, async (photos) => {
    if (photos.length >= LIMITS.photos) {
      throw conflict('too_many_photos', `You can have up to ${LIMITS.photos} photos.`);
    }
    const photoId = randomUUID();
    await ctx.files.write(photoFile(userId, photoId), jpeg);
    return [...photos, photoId];
  });
}

export const removePhoto = (ctx, userId, photoId) =>
  changePhotos(ctx, userId, async (photos, isPublished) => {
    if (!photos.includes(photoId)) return photos;
    if (isPublished && photos.length === 1) {
      throw conflict('last_photo', 'Your profile needs a photo. Add another one first.');
    }
    await ctx.jobs.add('removeFiles', { names: [photoFile(userId, photoId)] });
    return photos.filter((id) => id !== photoId);
  });

export const reorderPhotos = (ctx, userId, ids) =>
  changePhotos(ctx, userId, (photos) => {
    if (ids.toSorted().join() !== photos.toSorted().join()) {
      throw conflict('photos_changed', 'Your photos have changed. Please try again.');
    }
    return ids;
  });

/** Where a photo is stored, if it is still in use and the viewer may see its owner. */
export async function locatePhoto(ctx, viewer, { userId, photoId }) {
  const inUse = await ctx.db.query(
    `SELECT 1 FROM profiles WHERE user_id = $1 AND $2 = ANY(photos) UNION ALL
     SELECT 1 FROM signup_drafts WHERE user_id = $1 AND $2 = ANY(photos)`,
    [userId, photoId],
  );
  if (inUse.length === 0 || !(await maySeeMember(ctx, viewer, userId))) throw notFound('photo');
  return ctx.files.locate(photoFile(userId, photoId));
}
