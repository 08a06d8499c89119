import { api } from './client';
import { uploadPhotos } from './uploadPhotos';

/** Every call resolves to the application as it then stands. */
export const verificationApi = {
  get: () => api.get('/verification'),
  linkSocial: (url) => api.post('/verification/social', { url }),
  uploadId: (sides) => uploadPhotos('/verification/id', sides),
  submit: () => api.post('/verification/submit'),
  applyAgain: () => api.post('/verification/again'),
};
