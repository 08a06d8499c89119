import { api } from './client';

export const datesApi = {
  options: () => api.get('/dates/options'),
  restaurants: async (params) => (await api.get('/restaurants', { params })).restaurants,
  propose: (matchId, plan) => api.post(`/matches/${matchId}/proposals`, plan),
  /** `decision` is accept, decline or cancel. */
  decide: (matchId, proposalId, decision) =>
    api.post(`/matches/${matchId}/proposals/${proposalId}/${decision}`),
};
