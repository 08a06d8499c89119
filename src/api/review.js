import { api } from './client';

export const reviewApi = {
  applications: () => api.get('/staff/applications'),
  /** `verdict` is 'approve' or 'reject'. */
  decideApplication: (id, { verdict, ...grounds }) =>
    api.post(`/staff/applications/${id}/${verdict}`, grounds),
  reports: (view, offset) => api.get('/staff/reports', { params: { view, offset } }),
  report: (id) => api.get(`/staff/reports/${encodeURIComponent(id)}`),
  decideReport: (id, decision) => api.post(`/staff/reports/${id}/decisions`, decision),
};

export const reviewKey = (...parts) => ['review', ...parts];

/** Reviewers have no socket, so whatever the console shows is asked for again this often. */
export const REVIEW_POLL_MS = 10_000;
