import { SESSION_KEY } from '@/contexts/SessionContext';
import { api } from '@/src/api/client';
import { tokenStore } from '@/src/services/tokenStore';

/** The test login that the dev page's link names. A phone signs in by mailed code instead. */
export const requestedLogin = new URLSearchParams(globalThis.location?.search).get('login');

export async function reopenAs(login) {
  const { token } = await api.post(`/dev/logins/${login}`);
  // The offline cache holds the last login's picks and matches.
  localStorage.clear();
  await tokenStore.write(SESSION_KEY, token);
  window.location.replace('/');
}
