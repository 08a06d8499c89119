import { apiUrl } from './apiUrl';
import { createSocket } from './createSocket';

export { SESSION_ENDED, SOCKET_CLOSED, SOCKET_OPENED } from './createSocket';

export const socket = createSocket(`${apiUrl.replace(/^http/, 'ws')}/ws`);

/** Events cause any one request at most this often, or a partner could use up one's rate limit. */
export const BURST_INTERVAL_MS = 750;
