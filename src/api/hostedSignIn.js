import * as Crypto from 'expo-crypto';
import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';

import { tokenStore } from '@/src/services/tokenStore';

import { accountApi } from './account';

// Stored, because a phone may close the app while its owner looks for the code in their mail.
const ATTEMPT = 'sumire.sign-in';

const randomSecret = () =>
  Array.from(Crypto.getRandomValues(new Uint8Array(32)), (byte) =>
    byte.toString(16).padStart(2, '0'),
  ).join('');

async function challengeFor(verifier) {
  const base64 = await Crypto.digestStringAsync(Crypto.CryptoDigestAlgorithm.SHA256, verifier, {
    encoding: Crypto.CryptoEncoding.BASE64,
  });
  return base64.replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '');
}

/** Opens the server's sign-in page. Resolves to its `{ code, state }`, or null if it was closed. */
export async function openSignInPage(intent) {
  const attempt = { state: randomSecret(), verifier: randomSecret() };
  await tokenStore.write(ATTEMPT, JSON.stringify(attempt));

  const returnAddress = Linking.createURL('signed-in');
  const page = accountApi.signInUrl({
    redirect_uri: returnAddress,
    code_challenge: await challengeFor(attempt.verifier),
    state: attempt.state,
    intent,
  });
  const result = await WebBrowser.openAuthSessionAsync(page, returnAddress).catch((cause) => {
    throw new Error('The sign-in page didn’t open. Allow pop-ups and try again.', { cause });
  });
  return result.type === 'success' ? Linking.parse(result.url).queryParams : null;
}

async function exchange({ code, state }) {
  const attempt = JSON.parse(await tokenStore.read(ATTEMPT));
  if (!attempt || attempt.state !== state) {
    throw new Error('That sign-in has expired. Please start again.');
  }
  const { token } = await accountApi.exchangeCode(code, attempt.verifier);
  await tokenStore.remove(ATTEMPT);
  return token;
}

let latest = null;

/**
 * Trades the page's one-time code for a session token. Android delivers the code twice, as the
 * browser's result and as a deep link, so both callers share one exchange.
 */
export function redeemSignIn(returned) {
  if (!latest || latest.code !== returned.code) {
    latest = { code: returned.code, token: exchange(returned) };
  }
  return latest.token;
}
