import { announce, withMatchLocked } from '../matches/matches.js';
import { involving, isLive } from '../policies/matchState.js';
import { cardsIn, drawQuestions } from './cards.js';

const REMOVED_QUESTION = 'This question was removed.';

export const removeCardAnswers = (ctx, { id, matchId }) =>
  withMatchLocked(ctx, matchId, async (match) => {
    await ctx.db.QuestionCard.update({ answers: null }, { where: { id } });
    await announce(ctx, match, 'card:updated');
  });

// A question that still awaits its answer is swapped for a new one; the rest leave a gap.
async function replacementsFor(ctx, match, cards, card) {
  if (card.state !== 'answered' && isLive(match, ctx.clock.now())) {
    return drawQuestions(ctx, { match, senderId: card.senderId, cards, replacing: card });
  }
  return {
    questions: card.questions.map(() => REMOVED_QUESTION),
    origins: card.origins.map(({ id, tag }) => ({ id, tag })),
  };
}

/** Takes down every question that quotes a member's typed answer. Remove the answer first. */
export async function removeQuotes(ctx, memberId, questionKey) {
  const quotesIt = (origin) => origin.quotes === questionKey;
  const matches = await ctx.db.Match.findAll({ where: involving(memberId), order: ['id'] });

  for (const { id } of matches) {
    await withMatchLocked(ctx, id, async (match) => {
      const cards = await cardsIn(ctx, id);
      for (const card of cards) {
        if (card.senderId === memberId || !card.origins.some(quotesIt)) continue;
        const replacements = await replacementsFor(ctx, match, cards, card);
        const merged = (field) =>
          card.origins.map((origin, slot) => (quotesIt(origin) ? replacements : card)[field][slot]);
        await card.update({ questions: merged('questions'), origins: merged('origins') });
        await announce(ctx, match, 'card:updated');
      }
    });
  }
}
