import { onlineManager } from '@tanstack/react-query';
import axios from 'axios';

import { serverClock } from '@/src/utils/serverClock';

import { apiUrl } from './apiUrl';

const TIMEOUT_MS = 15_000;
const HEALTH_TIMEOUT_MS = 5000;

const TIMED_OUT = { code: 'timeout', message: 'Sumire is taking too long to answer.' };
const UNREACHABLE = {
  code: 'unreachable',
  message: 'We can’t reach Sumire. Check your connection and try again.',
};
const UNEXPECTED = { code: 'unexpected', message: 'Something went wrong. Please try again.' };

/** Every failed call rejects with one of these. Its message is fit to show. */
class ApiError extends Error {
  constructor({ message, ...details }, status) {
    super(message);
    Object.assign(this, details, { name: 'ApiError', status });
  }
}

let session = null;

/**
 * Signs later calls with `token`, and reports when the server says that the session is over
 * (`onEnded`) or that the account's status has changed (`onStatusChanged`). Null signs out.
 */
export function authorise(next) {
  session = next;
}

export const bearerHeader = (token) => ({ Authorization: `Bearer ${token}` });

/** Resolves to the reply's body. */
export const api = axios.create({
  baseURL: apiUrl,
  timeout: TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

/** Asks whether the server answers, which is the only meaning of "online" in this app. */
export const checkReachable = () =>
  api.get('/health', { timeout: HEALTH_TIMEOUT_MS }).catch(() => onlineManager.setOnline(false));

function noteReply({ headers }) {
  // A proxy's or a captive portal's reply has no such header.
  if (!headers['x-server-time']) return;
  serverClock.set(headers['x-server-time']);
  onlineManager.setOnline(true);
}

function explainRefusal(response) {
  noteReply(response);
  const error = new ApiError(response.data?.error ?? UNEXPECTED, response.status);
  // A late reply to an earlier session says nothing about this one.
  if (session && response.config.signedWith === session.token) {
    if (error.status === 401) session.onEnded();
    if (error.code === 'not_approved') session.onStatusChanged();
  }
  return error;
}

function explainFailure({ code, config, response }) {
  const isGatewayError = response?.status >= 502 && !response.data?.error;
  if (response && !isGatewayError) return explainRefusal(response);
  if (code === 'ETIMEDOUT') {
    // One slow call is not yet an outage.
    if (config.url !== '/health') checkReachable();
    return new ApiError(TIMED_OUT);
  }
  onlineManager.setOnline(false);
  return new ApiError(UNREACHABLE);
}

api.interceptors.request.use((config) => {
  if (session) {
    config.headers.set(bearerHeader(session.token));
    config.signedWith = session.token;
  }
  return config;
});

api.interceptors.response.use(
  (response) => {
    noteReply(response);
    return response.data;
  },
  (failure) => Promise.reject(axios.isCancel(failure) ? failure : explainFailure(failure)),
);
