import { api } from './client';

export const matchApi = {
  get: (id) => api.get(`/matches/${id}`),
  unmatch: (id) => api.post(`/matches/${id}/unmatch`),
};
