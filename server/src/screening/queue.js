import { notFound } from '../platform/errors.js';
import { loadMembers } from '../profiles/members.js';
import { findApplication } from './decisions.js';
import { ID_SIDES, presentForReview } from './presenters.js';

const PAGE_SIZE = 20;

/** The oldest waiting applications. Deciding them brings the next ones up. */
export async function applicantQueue(ctx) {
  const { rows, count } = await ctx.db.Verification.findAndCountAll({
    where: { state: 'pending' },
    order: ['submittedAt', 'position'],
    limit: PAGE_SIZE,
    raw: true,
  });
  const members = await loadMembers(
    ctx,
    rows.map(({ userId }) => userId),
  );
  const now = ctx.clock.now();
  return {
    total: count,
    applications: rows.map((row) => presentForReview(row, members.get(row.userId), now)),
  };
}

export async function locateIdImage(ctx, { id, side }) {
  const { idImagePaths, deleteImagesAt } = await findApplication(ctx, id);
  const name = idImagePaths[ID_SIDES.indexOf(side)];
  if (!name || (deleteImagesAt && deleteImagesAt <= ctx.clock.now())) throw notFound('image');
  return ctx.files.locate(name);
}
