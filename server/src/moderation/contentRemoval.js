import { removeCardAnswers, removeQuotes } from '../cards/removal.js';
import { removeMessage } from '../chat/messages.js';
import { notify } from '../notices/notify.js';
import { refreshPicksShowing } from '../picks/departures.js';
import { notFound } from '../platform/errors.js';
import { refreshMatchesOf } from '../policies/matchState.js';
import { generateBio, loadAnswers } from '../profiles/answers.js';
import { photoFile } from '../profiles/photos.js';
import { tidyTypedAnswer } from '../profiles/typedAnswer.js';
import { TYPED_KEYS } from './evidence.js';

const NEUTRAL_NICKNAME = 'Member';

const letters = (text) =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\p{P}]/gu, '');

function quotes(bio, typedAnswer) {
  const answer = tidyTypedAnswer(typedAnswer);
  return answer !== null && letters(bio).includes(letters(answer));
}

/** Returns the answers that remain. */
async function dropTypedAnswers(ctx, userId, keys) {
  await ctx.db.SignupAnswer.destroy({ where: { userId, questionKey: keys } });
  for (const key of keys) await removeQuotes(ctx, userId, key);
  const [answers] = await loadAnswers(ctx, [userId]);
  return answers;
}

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
  await refreshMatchesOf(ctx, userId);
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

  // The typed answers that it quotes go too, or the next generated bio would bring them back.
  bio: (ctx, { targetId }) =>
    changeProfile(ctx, targetId, async (profile, answers) => {
      const quoted = TYPED_KEYS.filter((key) => quotes(profile.bio, answers[key]));
      generateBio(profile, await dropTypedAnswers(ctx, targetId, quoted));
    }),

  nickname: (ctx, { targetId }) =>
    changeProfile(ctx, targetId, (profile) => profile.set({ nickname: NEUTRAL_NICKNAME })),

  typed_answer(ctx, { evidence, targetId }, key) {
    const { text } = found(evidence.typedAnswers.find((answer) => answer.key === key));
    return changeProfile(ctx, targetId, async (profile, answers) => {
      const isQuoted = quotes(profile.bio, text) || quotes(profile.bio, answers[key]);
      const others = await dropTypedAnswers(ctx, targetId, [key]);
      if (isQuoted || !profile.bioEdited) generateBio(profile, others);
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
