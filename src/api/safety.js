import { api } from './client';

export const safetyApi = {
  report: (report) => api.post('/reports', report),
  endedMatches: async () => (await api.get('/matches/ended')).matches,
};
