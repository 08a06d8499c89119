import { randomInt, randomUUID } from 'node:crypto';
import { Op } from 'sequelize';
import { conflict, invalid } from '../platform/errors.js';
import { toCleanJpeg } from '../platform/images.js';
import { DAY, later } from '../platform/time.js';
import { lockUser } from '../policies/access.js';

const ID_LONGEST_SIDE = 2000;
// No 0, O, 1 or I: the code is read off one screen and typed into another.
const CODE_LETTERS = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

export const idImageFolder = (userId) => `id/${userId}`;
export const idImageDeadline = (now) => later(now, 30 * DAY);

const newSocialCode = () =>
  `SUMIRE-${Array.from({ length: 5 }, () => CODE_LETTERS[randomInt(CODE_LETTERS.length)]).join('')}`;

export const latestApplication = ({ db }, userId) =>
  db.Verification.findOne({ where: { userId }, order: [['position', 'DESC']] });

/** The application that is not yet decided, started afresh if there is none. */
export async function openApplication(ctx, userId) {
  const last = await latestApplication(ctx, userId);
  if (last?.state === 'draft' || last?.state === 'pending') return last;
  return ctx.db.Verification.create({
    userId,
    state: 'draft',
    socialUrl: last?.socialUrl,
    socialCode: last?.socialCode ?? newSocialCode(),
  });
}

function withOpenApplication(ctx, userId, change) {
  return ctx.db.transaction(async () => {
    const user = await lockUser(ctx, userId, 'applicant');
    await user.update({ status: 'pending' });
    return change(await openApplication(ctx, userId));
  });
}

const withDraft = (ctx, userId, change) =>
  withOpenApplication(ctx, userId, (application) => {
    if (application.state !== 'draft') {
      throw conflict('already_submitted', 'Your application is already with our reviewers.');
    }
    return change(application);
  });

export const applyAgain = (ctx, userId) => withDraft(ctx, userId, (draft) => draft);

export const linkSocialProfile = (ctx, userId, socialUrl) =>
  withDraft(ctx, userId, (draft) => draft.update({ socialUrl }));

export async function storeIdImages(ctx, userId, { front, back }) {
  const sides = [front, back].filter(Boolean);
  const images = await Promise.all(sides.map((side) => toCleanJpeg(side, ID_LONGEST_SIDE)));

  return withDraft(ctx, userId, async (draft) => {
    const idImagePaths = images.map(() => `${idImageFolder(userId)}/${randomUUID()}.jpg`);
    await Promise.all(images.map((image, side) => ctx.files.write(idImagePaths[side], image)));
    await ctx.jobs.add('removeFiles', { names: draft.idImagePaths });
    return draft.update({ idImagePaths, deleteImagesAt: idImageDeadline(ctx.clock.now()) });
  });
}

export const submitApplication = (ctx, userId) =>
  withOpenApplication(ctx, userId, async (application) => {
    if (application.state === 'pending') return application;
    if ((await ctx.db.Profile.count({ where: { userId } })) === 0) {
      throw conflict('no_profile', 'Finish the sign-up questions first.');
    }
    if (!application.socialUrl) throw invalid('no_social', 'Link a social account first.', 'url');
    if (application.idImagePaths.length === 0) {
      throw invalid('no_id', 'Add a photo of the front of your ID first.', 'front');
    }

    if (ctx.screening) await ctx.jobs.add('askScreening', { id: application.id, userId });
    return application.update({
      state: 'pending',
      submittedAt: ctx.clock.now(),
      deleteImagesAt: null,
    });
  });

/** Takes an application off the queue when its applicant leaves or is sanctioned. */
export async function withdrawApplication({ db, clock }, userId) {
  await db.Verification.update(
    { state: 'draft', submittedAt: null, deleteImagesAt: idImageDeadline(clock.now()) },
    { where: { userId, state: 'pending' } },
  );
}

export function deleteDueIdImages({ db, clock, jobs }) {
  return db.transaction(async () => {
    const where = { deleteImagesAt: { [Op.lte]: clock.now() } };
    for (const application of await db.Verification.findAll({ where, lock: 'UPDATE' })) {
      await jobs.add('removeFiles', { names: application.idImagePaths });
      await application.update({ idImagePaths: [], deleteImagesAt: null });
    }
  });
}
