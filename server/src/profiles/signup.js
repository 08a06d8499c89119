import { invalid } from '../platform/errors.js';
import { applyAnswers } from './answers.js';
import { withOwnProfile } from './editing.js';
import { answerFields } from './schemas.js';

function requireComplete({ answers, photos }) {
  const missing = Object.keys(answerFields).find((key) => !answers[key]);
  if (missing)
    throw invalid('unanswered', 'One question is still unanswered.', `answers.${missing}`);
  if (photos.length === 0) throw invalid('no_photo', 'Add at least one photo.', 'photos');
}

/** Turns the draft into a profile with a generated bio. Safe to retry. */
export function finishSignup(ctx, userId) {
  return withOwnProfile(ctx, userId, async ({ user, profile, draft }) => {
    if (profile) return profile;
    requireComplete(draft);

    const { gender, seekingGender, nickname, ...answers } = draft.answers;
    await user.update({ gender, seekingGender });
    await draft.destroy();
    const created = ctx.db.Profile.build({ userId, nickname, photos: draft.photos });
    return applyAnswers(ctx, created, answers);
  });
}
