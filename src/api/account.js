import { api } from './client';

export const accountApi = {
  me: () => api.get('/me'),
  signInUrl: (params) => api.getUri({ url: '/auth/sign-in', params }),
  exchangeCode: (code, codeVerifier) => api.post('/auth/token', { code, codeVerifier }),
  signOut: () => api.post('/auth/sign-out'),
  checkEligibility: (declaration) => api.post('/eligibility', declaration),
  setTimeZone: (timeZone) => api.put('/me/time-zone', { timeZone }),
};
