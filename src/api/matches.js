import { api } from './client';

export const matchesApi = {
  list: async () => (await api.get('/matches')).matches,
  get: (id) => api.get(`/matches/${id}`),
  unmatch: (id) => api.post(`/matches/${id}/unmatch`),
  markSeen: (id) => api.post(`/matches/${id}/seen`),
};
