import path from 'node:path';
import { fileURLToPath } from 'node:url';
import ejs from 'ejs';
import { z } from 'zod';
import { AppError, invalid } from '../../platform/errors.js';
import { fileReply, pageReply, redirectReply } from '../../platform/http/replies.js';
import { parse } from '../../platform/validation.js';
import { codeForm, emailAddress, emailForm, mailedCode, signInRequest } from '../schemas.js';
import { CODE_MINUTES, sendCode, verifyCode } from '../signIn.js';

const font = (weight) =>
  fileURLToPath(
    import.meta.resolve(`@fontsource/poppins/files/poppins-latin-${weight}-normal.woff2`),
  );
const ASSETS = {
  'style.css': path.join(import.meta.dirname, 'style.css'),
  'mark.svg': path.join(import.meta.dirname, 'mark.svg'),
  'regular.woff2': font(400),
  'bold.woff2': font(700),
};

function page(view, { failure = null, ...values }) {
  const layout = path.join(import.meta.dirname, 'layout.ejs');
  return async (res) => {
    const data = { view, failure, minutes: CODE_MINUTES, ...values };
    pageReply(await ejs.renderFile(layout, data, { cache: true }), failure?.status)(res);
  };
}

const failurePage = (failure) => page('failure', { failure });

/** A refusal shows the same form again, with its reason and with what was typed. */
async function orShowAgain(view, values, step) {
  try {
    return await step();
  } catch (failure) {
    if (!(failure instanceof AppError)) throw failure;
    return page(view, { ...values, failure });
  }
}

function listedRequest({ settings }, fields) {
  if (!settings.returnUrls.includes(fields.redirect_uri)) {
    throw invalid('unlisted_return', 'This page wasn’t opened by the Sumire app.');
  }
  return signInRequest.parse(fields);
}

function submitEmail(ctx, { body, ip }) {
  const request = listedRequest(ctx, body);
  return orShowAgain('email', { request, email: body.email }, async () => {
    const email = parse(emailAddress, body.email);
    const attemptId = await sendCode(ctx, { email, codeChallenge: request.code_challenge, ip });
    return page('code', { request, email, attemptId, code: '' });
  });
}

function submitCode(ctx, { body }) {
  const request = listedRequest(ctx, body);
  const { email, attemptId, code } = body;
  return orShowAgain('code', { request, email, attemptId, code }, async () => {
    const grant = await verifyCode(ctx, { attemptId, code: parse(mailedCode, code) });
    const query = new URLSearchParams({ code: grant, state: request.state });
    return redirectReply(`${request.redirect_uri}?${query}`);
  });
}

export const signInPageRoutes = [
  {
    method: 'GET',
    path: '/auth/sign-in',
    access: 'public',
    query: signInRequest,
    failurePage,
    handle: (ctx, { query }) => page('email', { request: listedRequest(ctx, query), email: '' }),
  },
  {
    method: 'POST',
    path: '/auth/sign-in/code',
    access: 'public',
    form: emailForm,
    failurePage,
    handle: submitEmail,
  },
  {
    method: 'POST',
    path: '/auth/sign-in/verify',
    access: 'public',
    form: codeForm,
    failurePage,
    handle: submitCode,
  },
  {
    method: 'GET',
    path: '/auth/assets/:name',
    access: 'unmetered',
    params: z.object({ name: z.enum(Object.keys(ASSETS)) }),
    handle: (_ctx, { params }) => fileReply(ASSETS[params.name], 'public, max-age=3600'),
  },
];
