import { api } from './client';

const cardsOf = (matchId) => `/matches/${matchId}/questions`;

export const cardsApi = {
  list: (matchId) => api.get(cardsOf(matchId)),
  /** Safe to repeat: it returns the draft that already exists. */
  openDraft: (matchId) => api.post(cardsOf(matchId)),
  regenerate: (matchId, cardId) => api.post(`${cardsOf(matchId)}/${cardId}/regenerate`),
  send: (matchId, cardId) => api.post(`${cardsOf(matchId)}/${cardId}/send`),
  answer: (matchId, cardId, answers) =>
    api.post(`${cardsOf(matchId)}/${cardId}/answers`, { answers }),
};
