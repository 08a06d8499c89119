import { api } from './client';

export const matchesApi = {
  list: async () => (await api.get('/matches')).matches,
  markSeen: (id) => api.post(`/matches/${id}/seen`),
};
