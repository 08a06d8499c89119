import { conflict } from '../platform/errors.js';
import { lockUser } from '../policies/access.js';
import { applyAnswers, generateBio, loadAnswers } from './answers.js';

/** Runs `change` with the member locked, on their profile or, until there is one, their draft. */
export function withOwnProfile(ctx, userId, change) {
  const { db } = ctx;
  return db.transaction(async () => {
    const user = await lockUser(ctx, userId, 'applicantOrMember');
    const profile = await db.Profile.findByPk(userId);
    const [draft] = profile ? [] : await db.SignupDraft.findOrBuild({ where: { userId } });
    return change({ user, profile, draft });
  });
}

const withFinishedProfile = (ctx, userId, change) =>
  withOwnProfile(ctx, userId, ({ profile }) => {
    if (!profile) throw conflict('no_profile', 'Finish the sign-up questions first.');
    return change(profile);
  });

export function saveAnswers(ctx, userId, { answers, replaceEditedBio }) {
  return withOwnProfile(ctx, userId, async ({ user, profile, draft }) => {
    if (draft) return draft.set({ answers: { ...draft.answers, ...answers } }).save();

    const { gender, seekingGender, nickname = profile.nickname, ...changed } = answers;
    await user.update({ gender, seekingGender });
    const [stored] = await loadAnswers(ctx, [userId]);
    profile.set({ nickname, bioEdited: profile.bioEdited && !replaceEditedBio });
    return applyAnswers(ctx, profile, { ...stored, ...changed });
  });
}

export function rewriteBio(ctx, userId, { replaceEditedBio }) {
  return withFinishedProfile(ctx, userId, async (profile) => {
    if (profile.bioEdited && !replaceEditedBio) {
      throw conflict('bio_edited', 'A new bio would replace the one you edited.');
    }
    const [answers] = await loadAnswers(ctx, [userId]);
    profile.bioVariant += 1;
    return generateBio(profile, answers).save();
  });
}

export const editBio = (ctx, userId, { bio }) =>
  withFinishedProfile(ctx, userId, (profile) =>
    profile.update({ bio, bioEdited: profile.bioEdited || bio !== profile.bio }),
  );
