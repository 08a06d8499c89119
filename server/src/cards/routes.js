import { z } from 'zod';
import { sharedText } from '../platform/text.js';
import { id, idParams } from '../platform/validation.js';
import { answerCard, listCards, openDraft, regenerateDraft, sendCard } from './cards.js';

const MAX_ANSWER_LENGTH = 200;

const cardParams = z.object({ id, cardId: id });
const answer = sharedText('An answer', MAX_ANSWER_LENGTH, { multiline: true });
const answersBody = z.object({ answers: z.tuple([answer, answer, answer]) });

const presentCard = (card, viewer) => ({
  id: card.id,
  state: card.state,
  mine: card.senderId === viewer.id,
  questions: card.questions,
  tags: card.origins.map(({ tag }) => tag),
  answers: card.answers ?? null,
  // That a card was a second try is the sender's own business.
  regenerated: card.senderId === viewer.id && card.regenerated,
  sentAt: card.sentAt ?? null,
  answeredAt: card.answeredAt ?? null,
});

const cardRoute = ({ act, ...route }) => ({
  method: 'POST',
  access: 'member',
  params: cardParams,
  ...route,
  handle: async (ctx, { user, params, body }) =>
    presentCard(await act(ctx, user.id, params, body), user),
});

export const cardRoutes = [
  {
    method: 'GET',
    path: '/matches/:id/questions',
    access: 'member',
    params: idParams,
    handle: async (ctx, { user, params }) => ({
      cards: (await listCards(ctx, user.id, params.id)).map((card) => presentCard(card, user)),
      maxAnswerLength: MAX_ANSWER_LENGTH,
    }),
  },
  cardRoute({
    path: '/matches/:id/questions',
    params: idParams,
    act: (ctx, userId, params) => openDraft(ctx, userId, params.id),
  }),
  cardRoute({ path: '/matches/:id/questions/:cardId/regenerate', act: regenerateDraft }),
  cardRoute({ path: '/matches/:id/questions/:cardId/send', act: sendCard }),
  cardRoute({
    path: '/matches/:id/questions/:cardId/answers',
    body: answersBody,
    act: (ctx, userId, params, body) => answerCard(ctx, userId, params, body.answers),
  }),
];
