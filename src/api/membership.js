import { api } from './client';

export const membershipApi = {
  get: () => api.get('/membership'),
  /** Has the server ask its own billing. It never takes the app's word for a purchase. */
  refresh: () => api.post('/membership/refresh'),
};
