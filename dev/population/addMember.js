import { randomUUID } from 'node:crypto';
import { createUser } from '../../server/src/accounts/users.js';
import { photoFile } from '../../server/src/profiles/photos.js';
import { finishSignup } from '../../server/src/profiles/signup.js';
import { BADGES } from '../../server/src/screening/decisions.js';

/** Adds someone who has been through sign-up, and through screening too if `status` is approved. */
export function addMember(ctx, { answers, photos, status = 'approved', ...account }) {
  return ctx.db.transaction(async () => {
    const user = await createUser(ctx, {
      relationshipStatus: 'single',
      timeZone: 'Asia/Tokyo',
      ...account,
    });
    const photoIds = photos.map(() => randomUUID());
    await Promise.all(
      photos.map((bytes, index) => ctx.files.write(photoFile(user.id, photoIds[index]), bytes)),
    );
    await ctx.db.SignupDraft.create({ userId: user.id, answers, photos: photoIds });
    const profile = await finishSignup(ctx, user.id);
    if (status === 'approved') await profile.update({ badges: BADGES });
    return user.update({ status });
  });
}
