import { apiUrl } from './apiUrl';
import { createSocket } from './createSocket';

export { SESSION_ENDED, SOCKET_CLOSED, SOCKET_OPENED } from './createSocket';

export const socket = createSocket(`${apiUrl.replace(/^http/, 'ws')}/ws`);
