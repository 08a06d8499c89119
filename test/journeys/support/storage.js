// Or the one-time question would cover the first screen of every journey.
const ASKED_ABOUT_NOTIFICATIONS = { name: 'sumire.push-asked', value: 'true' };

/** What a browser holds once it has signed in with `token`, or before that if there is none. */
export function signedInStorage(origin, token) {
  const localStorage = [ASKED_ABOUT_NOTIFICATIONS];
  if (token) localStorage.push({ name: 'sumire.token', value: token });
  return { cookies: [], origins: [{ origin, localStorage }] };
}
