import { hash, randomToken } from '../../server/src/platform/secrets.js';

/** Fills in the sign-in page's forms as a browser would, a step at a time. */
export function signInForms(stranger, email) {
  const codeVerifier = randomToken();
  const request = {
    redirect_uri: 'sumire://signed-in',
    code_challenge: hash(codeVerifier),
    state: 'some-state',
  };
  const submit = (path, fields) =>
    stranger.call('POST', path, new URLSearchParams({ ...request, email, ...fields }));
  let attemptId;

  return {
    request,
    async askForCode() {
      const reply = await submit('/auth/sign-in/code');
      attemptId = reply.body.match(/name="attemptId" value="([^"]+)"/)?.[1];
      return reply;
    },
    enterCode: (code) => submit('/auth/sign-in/verify', { attemptId, code }),
    redeem(redirect, verifier = codeVerifier) {
      const code = new URL(redirect.headers.get('Location')).searchParams.get('code');
      return stranger.post('/auth/token', { code, codeVerifier: verifier });
    },
  };
}

/** Signs in by the mailed code and returns the session token or sign-up ticket. */
export async function signInByMail(stranger, inbox, email) {
  const forms = signInForms(stranger, email);
  await forms.askForCode();
  const redirect = await forms.enterCode(await inbox.takeCode(email));
  return (await forms.redeem(redirect)).token;
}
