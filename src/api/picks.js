import { api } from './client';

export const picksApi = {
  today: () => api.get('/picks/today'),
  /** `action` is "want" or "skip". Either is final, and safe to send twice. */
  decide: (id, action) => api.post(`/picks/${id}/${action}`),
};
