import { loadAnswers } from './answers.js';
import { photoUrl, presentProfile } from './presenters.js';

const presentPhotos = (userId, ids = []) => ids.map((id) => ({ id, url: photoUrl(userId, id) }));

/** What a member has answered and uploaded so far, and once finished, what others see. */
export async function ownProfile(ctx, userId) {
  const { db, clock } = ctx;
  const user = await db.User.findByPk(userId, { include: db.Profile });
  const { profile, gender, seekingGender, birthDate, timeZone } = user;
  if (!profile) {
    const draft = await db.SignupDraft.findByPk(userId);
    return {
      answers: draft?.answers ?? {},
      photos: presentPhotos(userId, draft?.photos),
      bioEdited: false,
      profile: null,
    };
  }

  const [answers] = await loadAnswers(ctx, [userId]);
  const member = { ...profile.get(), id: userId, birthDate, timeZone };
  return {
    answers: { ...answers, gender, seekingGender, nickname: profile.nickname },
    photos: presentPhotos(userId, profile.photos),
    bioEdited: profile.bioEdited,
    profile: presentProfile(member, { now: clock.now() }),
  };
}
