import { api } from './client';

export const settingsApi = {
  topics: async () => (await api.get('/me/notifications')).topics,
  switchTopic: (key, enabled) => api.put(`/me/notifications/${key}`, { enabled }),
  leave: () => api.post('/me/leave'),
  rejoin: () => api.post('/me/rejoin'),
};
