import { removeCardAnswers, removeQuotes } from '../cards/removal.js';
import { removeMessage } from '../chat/messages.js';
import { announce, liveMatchesOf } from '../matches/matches.js';
import { notify } from '../notices/notify.js';
import { refreshPicksShowing } from '../picks/departures.js';
import { notFound } from '../platform/errors.js';
import { generateBio, loadAnswers } from '../profiles/answers.js';
import { photoFile } from '../profiles/photos.js';
import { tidyTypedAnswer } from '../profiles/typedAnswer.js';

const NEUTRAL_NICKNAME = 'Member';

const letters = (text) =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\p{P}]/gu, '');

function found(content) {
  if (!content) throw notFound('content in this report');
  return content;
}

async function changeProfile(ctx, userId, change) {
  const profile = await ctx.db.Profile.findByPk(userId);
  if (!profile) return;
  const [answers] = await loadAnswers(ctx, [userId]);
  await change(profile, answers);
  await profile.save();

  await ctx.hub.publish([userId], 'account:updated');
  await refreshPicksShowing(ctx, userId);
  for (const match of await liveMatchesOf(ctx, userId)) await announce(ctx, match, 'match:updated');
}

// Only what the report shows, and only what its target wrote, can be removed. Profile text goes
// even if it was edited since, or changing one letter would put it out of a reviewer's reach.
const REMOVERS = {
  message(ctx, { evidence, matchId }, id) {
    found(evidence.messages.find((message) => message.id === id && message.from === 'target'));
    return removeMessage(ctx, { id, matchId });
  },

  card_answers(ctx, { evidence, matchId }, id) {
    found(evidence.cards.find((card) => card.id === id && card.from === 'reporter')?.answers);
    return removeCardAnswers(ctx, { id, matchId });
  },

  bio: (ctx, { targetId }) => changeProfile(ctx, targetId, generateBio),

  nickname: (ctx, { targetId }) =>
    changeProfile(ctx, targetId, (profile) => profile.set({ nickname: NEUTRAL_NICKNAME })),

  typed_answer(ctx, { evidence, targetId }, questionKey) {
    const { text } = found(evidence.typedAnswers.find(({ key }) => key === questionKey));
    return changeProfile(ctx, targetId, async (profile, { [questionKey]: current, ...others }) => {
      await ctx.db.SignupAnswer.destroy({ where: { userId: targetId, questionKey } });
      const isQuoted = [text, current]
        .map((answer) => tidyTypedAnswer(answer))
        .some((answer) => answer && letters(profile.bio).includes(letters(answer)));
      if (isQuoted || !profile.bioEdited) generateBio(profile, others);
      await removeQuotes(ctx, targetId, questionKey);
    });
  },

  photo(ctx, { evidence, targetId }, photoId) {
    found(evidence.photoIds.includes(photoId));
    return changeProfile(ctx, targetId, (profile) => {
      profile.set({ photos: profile.photos.filter((id) => id !== photoId) });
      return ctx.jobs.add('removeFiles', { names: [photoFile(targetId, photoId)] });
    });
  },
};

export const CONTENT_KINDS = Object.keys(REMOVERS);

/** Call with the report's target locked. */
export async function removeContent(ctx, report, { kind, id }) {
  await REMOVERS[kind](ctx, report, id);
  await notify(ctx, [report.targetId], 'content_removed');
}
