import { api } from './client';
import { uploadPhotos } from './uploadPhotos';

/** Every change resolves to the whole of one's own profile as it then stands. */
export const profileApi = {
  get: () => api.get('/profile'),
  questionnaire: () => api.get('/profile/questions'),
  saveAnswers: (body) => api.patch('/profile/answers', body),
  finish: () => api.post('/profile'),
  editBio: (bio) => api.put('/profile/bio', { bio }),
  rewriteBio: (body) => api.post('/profile/bio/rewrite', body),
  addPhoto: (uri) => uploadPhotos('/profile/photos', { photo: uri }),
  orderPhotos: (ids) => api.put('/profile/photos/order', { ids }),
  removePhoto: (id) => api.delete(`/profile/photos/${id}`),
};
