import { api } from './client';

export const noticesApi = {
  unread: async () => (await api.get('/notices')).notices,
  markRead: (ids) => api.post('/notices/read', { ids }),
  registerPushToken: (token) => api.put('/me/push-token', { token }),
};
