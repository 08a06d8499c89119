import { cardsIn } from '../cards/cards.js';
import { loadAnswers } from '../profiles/answers.js';
import { loadMembers } from '../profiles/members.js';
import { photoFile } from '../profiles/photos.js';
import { presentProfile } from '../profiles/presenters.js';
import { QUESTIONS } from '../profiles/questions.js';

const MESSAGES_KEPT = 500;
export const TYPED_KEYS = QUESTIONS.filter(({ kind }) => kind === 'text').map(({ key }) => key);

export const evidencePhotoFile = (reportId, photoId) => `reports/${reportId}/${photoId}.jpg`;

async function profileEvidence(ctx, reportId, targetId) {
  const member = (await loadMembers(ctx, [targetId])).get(targetId);
  if (!member) return { profile: null, photoIds: [], typedAnswers: [] };

  const [answers] = await loadAnswers(ctx, [targetId]);
  await Promise.all(
    member.photos.map((id) =>
      ctx.files.copy(photoFile(targetId, id), evidencePhotoFile(reportId, id)),
    ),
  );
  return {
    profile: {
      ...presentProfile(member, { now: ctx.clock.now() }),
      photos: member.photos.map((id) => `/staff/reports/${reportId}/photos/${id}`),
    },
    photoIds: member.photos,
    typedAnswers: TYPED_KEYS.filter((key) => answers[key]).map((key) => ({
      key,
      text: answers[key],
    })),
  };
}

async function exchangeEvidence(ctx, matchId, targetId) {
  if (!matchId) return { cards: [], messages: [], dates: [] };
  const { Message, DateProposal } = ctx.db;
  const party = (userId) => userId && (userId === targetId ? 'target' : 'reporter');

  const cards = await cardsIn(ctx, matchId);
  const messages = await Message.findAll({
    where: { matchId, removed: false },
    order: [['seq', 'DESC']],
    limit: MESSAGES_KEPT,
    raw: true,
  });
  const dates = await DateProposal.findAll({ where: { matchId }, order: ['position'], raw: true });

  return {
    cards: cards
      .filter(({ state }) => state !== 'draft')
      .map(({ id, senderId, questions, answers, sentAt }) => ({
        id,
        from: party(senderId),
        questions,
        answers,
        sentAt,
      })),
    messages: messages
      .reverse()
      .map(({ id, senderId, body, createdAt }) => ({ id, from: party(senderId), body, createdAt })),
    dates: dates.map((date) => ({
      id: date.id,
      from: party(date.proposerId),
      restaurant: date.restaurant.name,
      startAt: date.startAt,
      state: date.state,
      acceptedAt: date.acceptedAt,
      cancelledAt: date.cancelledAt,
      cancelledBy: party(date.cancelledBy),
    })),
  };
}

/** A copy of what the reporter saw, which later edits and erasure cannot change. */
export const gatherEvidence = async (ctx, { id, targetId, matchId }) => ({
  ...(await profileEvidence(ctx, id, targetId)),
  ...(await exchangeEvidence(ctx, matchId, targetId)),
});
