import { actInMatch, announce, findLiveMatch } from '../matches/matches.js';
import { notify, retractNotices } from '../notices/notify.js';
import { conflict, forbidden, notFound } from '../platform/errors.js';
import { partnerOf } from '../policies/matchState.js';
import { loadAnswers } from '../profiles/answers.js';
import { writeCard } from './writer/writeCard.js';

const idsOn = (card) => card.origins.map(({ id }) => id);

export const cardsIn = ({ db }, matchId) =>
  db.QuestionCard.findAll({ where: { matchId }, order: ['sentAt', 'position'] });

/** Three questions that this match has not seen, and that are none of those on `replacing`. */
export async function drawQuestions(ctx, { match, senderId, cards, replacing }) {
  const [sender, recipient] = await loadAnswers(ctx, [senderId, partnerOf(match, senderId)]);
  const usedIds = cards.flatMap((card) => [...card.discardedIds, ...idsOn(card)]);
  const drawn = writeCard({
    seed: `${match.id} ${senderId}`,
    sender,
    recipient,
    usedIds: replacing ? [...usedIds, ...idsOn(replacing)] : usedIds,
  });
  return {
    questions: drawn.map(({ text }) => text),
    origins: drawn.map(({ id, tag, quotes }) => ({ id, tag, quotes })),
  };
}

const isVisibleTo = (userId) => (card) => card.state !== 'draft' || card.senderId === userId;

export async function listCards(ctx, userId, matchId) {
  await findLiveMatch(ctx, userId, matchId);
  return (await cardsIn(ctx, matchId)).filter(isVisibleTo(userId));
}

/** The sender's draft: the one they already have, or a new one. */
export function openDraft(ctx, senderId, matchId) {
  return actInMatch(ctx, senderId, matchId, async (match) => {
    const cards = await cardsIn(ctx, matchId);
    const open = cards.find((card) => card.senderId === senderId && card.state !== 'answered');
    if (open?.state === 'sent') {
      throw conflict('card_unanswered', 'You can send another card once your last is answered.');
    }
    if (open) return open;
    const drawn = await drawQuestions(ctx, { match, senderId, cards });
    return ctx.db.QuestionCard.create({ matchId, senderId, state: 'draft', ...drawn });
  });
}

function actOnCard(ctx, userId, { id: matchId, cardId }, act) {
  return actInMatch(ctx, userId, matchId, async (match) => {
    const card = await ctx.db.QuestionCard.findOne({ where: { id: cardId, matchId } });
    if (!card || !isVisibleTo(userId)(card)) throw notFound('card');
    await act(card, match);
    return card;
  });
}

function requireSender(card, userId) {
  if (card.senderId !== userId) throw forbidden('not_your_card', 'That card isn’t yours.');
}

export const regenerateDraft = (ctx, senderId, ids) =>
  actOnCard(ctx, senderId, ids, async (card, match) => {
    requireSender(card, senderId);
    if (card.state !== 'draft') throw conflict('already_sent', 'This card is already sent.');
    if (card.regenerated) {
      throw conflict('already_regenerated', 'You can ask for new questions once per card.');
    }
    const cards = await cardsIn(ctx, match.id);
    const drawn = await drawQuestions(ctx, { match, senderId, cards, replacing: card });
    await card.update({ discardedIds: idsOn(card), regenerated: true, ...drawn });
  });

/** Safe to retry: sending a card that is already sent changes nothing. */
export const sendCard = (ctx, senderId, ids) =>
  actOnCard(ctx, senderId, ids, async (card, match) => {
    requireSender(card, senderId);
    if (card.state !== 'draft') return;
    await card.update({ state: 'sent', sentAt: ctx.clock.now() });
    await announce(ctx, match, 'card:updated');
    await notify(ctx, [partnerOf(match, senderId)], 'card_received', match.id);
  });

export const answerCard = (ctx, userId, ids, answers) =>
  actOnCard(ctx, userId, ids, async (card, match) => {
    if (card.senderId === userId) throw forbidden('own_card', 'You can’t answer your own card.');
    if (card.state === 'answered') {
      throw conflict('already_answered', 'You have already answered this card.');
    }
    await card.update({ state: 'answered', answers, answeredAt: ctx.clock.now() });
    await retractNotices(ctx, { userId, matchId: match.id, kind: 'card_received' });
    await announce(ctx, match, 'card:updated');
    await notify(ctx, [card.senderId], 'card_answered', match.id);
  });
