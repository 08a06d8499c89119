import { api } from './client';
import { socket } from './socket';

export const chatApi = {
  /** The newest page, or the one `before` or `after` a sequence number. */
  page: (matchId, params) => api.get(`/matches/${matchId}/messages`, { params }),
  markRead: (matchId, seq) => api.post(`/matches/${matchId}/messages/read`, { seq }),
  send: (matchId, { clientId, body }) =>
    socket.request('message:send', { matchId, clientId, body }),
};
