import { later, HOUR } from '../../server/src/platform/time.js';
import {
  agreeOnDate,
  ANY_TIME_PLACE,
  CARD_ANSWERS,
  proposeDate,
  report,
  sendCard,
} from './actions.js';
import { upload } from './client.js';
import { portrait } from './factories.js';

// For each signed-in route, how to set the scene for one call that succeeds. The access test, the
// malformed-input test and the API benchmark all start from these. `stage` is a test server, or
// anything with its factories.

const PAID = { her: { paid: true }, him: { paid: true } };

const by = (role, body) => async (stage) => ({ as: await stage[role](), body });
const byNewApplicant = (makeBody) => async (stage) => ({
  as: await stage.starter(),
  body: await makeBody(),
});

const inMatch = (prepare) => async (stage) => {
  const couple = await stage.couple(PAID);
  const call = await prepare?.(couple, stage);
  return { as: couple.her, ...call, params: { id: couple.matchId, ...call?.params } };
};

const onDraft = inMatch(async ({ her, path }) => ({
  params: { cardId: (await her.post(`${path}/questions`)).id },
}));

const onProposal = inMatch(async ({ him, path }, stage) => ({
  params: { proposalId: (await proposeDate(stage, him, path)).id },
}));

async function onPick(stage) {
  const as = await stage.member();
  const [{ id }] = (await as.get('/picks/today')).picks;
  await stage.db.DailyPick.update({ action: 'none' }, { where: { id } });
  return { as, params: { id } };
}

const withTwoPhotos = (describe) => async (stage) => {
  const as = await stage.member();
  const { photos } = await as.post('/profile/photos', upload({ photo: await portrait() }));
  return { as, ...describe(photos.map(({ id }) => id)) };
};

const onApplication = (body) => async (stage) => ({
  as: await stage.reviewer(),
  params: { id: (await stage.applicant()).applicationId, side: 'front' },
  body,
});

const onReport = (body) =>
  inMatch(async ({ her, him }, stage) => {
    const [photo] = (await him.get('/profile')).photos;
    const { id } = await report(stage, her, him, 'other');
    return { as: await stage.reviewer(), params: { id, photoId: photo.id }, body };
  });

async function afterLeaving(stage) {
  const as = await stage.member();
  await as.post('/me/leave');
  return { as };
}

async function readyToSubmit(stage) {
  const as = await stage.applicant();
  await stage.db.Verification.update({ state: 'draft' }, { where: { id: as.applicationId } });
  return { as };
}

const inThreeDays = ({ clock }) => later(clock.now(), 72 * HOUR).toISOString();

export const EXAMPLE_CALLS = {
  'POST /auth/sign-out': by('member'),
  'POST /eligibility': by('newcomer', {
    birthDate: '1994-09-03',
    relationshipStatus: 'single',
    timeZone: 'Asia/Tokyo',
  }),
  'GET /me': by('member'),
  'PUT /me/time-zone': by('member', { timeZone: 'Asia/Seoul' }),
  'PUT /me/push-token': by('member', { token: 'a-device' }),
  'GET /me/notifications': by('member'),
  'PUT /me/notifications/:topic': async (stage) => ({
    as: await stage.member(),
    params: { topic: 'matches' },
    body: { enabled: false },
  }),
  'GET /membership': by('member'),
  'POST /membership/refresh': by('member'),
  'GET /notices': inMatch(),
  'POST /notices/read': inMatch(async ({ her }) => ({
    body: { ids: (await her.get('/notices')).notices.map(({ id }) => id) },
  })),

  'GET /profile/questions': by('member'),
  'GET /profile': by('member'),
  async 'POST /profile'(stage) {
    const [as, model] = [await stage.starter(), await stage.member()];
    await as.patch('/profile/answers', { answers: (await model.get('/profile')).answers });
    await as.post('/profile/photos', upload({ photo: await portrait() }));
    return { as };
  },
  'PATCH /profile/answers': by('member', {
    answers: { area: 'ueno', nickname: 'Kei', wish: 'Glassblowing' },
  }),
  'POST /profile/bio/rewrite': by('member', { replaceEditedBio: true }),
  'PUT /profile/bio': by('member', { bio: 'In my own words.' }),
  'POST /profile/photos': async (stage) => ({
    as: await stage.member(),
    body: upload({ photo: await portrait() }),
  }),
  'PUT /profile/photos/order': withTwoPhotos((ids) => ({ body: { ids: ids.toReversed() } })),
  'DELETE /profile/photos/:id': withTwoPhotos((ids) => ({ params: { id: ids.at(-1) } })),
  'GET /photos/:userId/:photoId': inMatch(async ({ him }) => ({
    params: { userId: him.id, photoId: (await him.get('/profile')).photos[0].id },
  })),

  'GET /verification': by('applicant'),
  'POST /verification/social': byNewApplicant(() => ({ url: 'social.example/kei' })),
  'POST /verification/id': byNewApplicant(async () => upload({ front: await portrait() })),
  'POST /verification/submit': readyToSubmit,
  'POST /verification/again': by('starter'),

  'GET /picks/today': by('member'),
  'POST /picks/:id/want': onPick,
  'POST /picks/:id/skip': onPick,

  'GET /matches': inMatch(),
  'GET /matches/ended': inMatch(async ({ him, path }) => void (await him.post(`${path}/unmatch`))),
  'GET /matches/:id': inMatch(),
  'POST /matches/:id/seen': inMatch(),
  'POST /matches/:id/unmatch': inMatch(),

  'GET /matches/:id/questions': inMatch(async ({ him, path }) => void (await sendCard(him, path))),
  'POST /matches/:id/questions': inMatch(),
  'POST /matches/:id/questions/:cardId/regenerate': onDraft,
  'POST /matches/:id/questions/:cardId/send': onDraft,
  'POST /matches/:id/questions/:cardId/answers': inMatch(async ({ him, path }) => ({
    params: { cardId: (await sendCard(him, path)).id },
    body: { answers: CARD_ANSWERS },
  })),

  'GET /matches/:id/messages': inMatch(() => ({ query: { after: 0 } })),
  'POST /matches/:id/messages/read': inMatch(() => ({ body: { seq: 1000 } })),

  'GET /dates/options': by('member'),
  'GET /restaurants': inMatch(({ matchId }, stage) => ({
    query: { area: 'ebisu', startAt: inThreeDays(stage), matchId },
  })),
  'GET /restaurants/:placeId/photo': async (stage) => ({
    as: await stage.member(),
    params: { placeId: ANY_TIME_PLACE },
  }),
  'POST /matches/:id/proposals': inMatch((_couple, stage) => ({
    body: { placeId: ANY_TIME_PLACE, startAt: inThreeDays(stage) },
  })),
  'POST /matches/:id/proposals/:proposalId/accept': onProposal,
  'POST /matches/:id/proposals/:proposalId/decline': onProposal,
  'POST /matches/:id/proposals/:proposalId/cancel': inMatch(async (couple, stage) => ({
    params: { proposalId: (await agreeOnDate(stage, couple)).id },
  })),

  'POST /reports': inMatch(({ him }) => ({
    body: { targetId: him.id, reason: 'other', note: 'A note.' },
  })),
  'POST /me/leave': inMatch(),
  'POST /me/rejoin': afterLeaving,

  'GET /staff/applications': onApplication(),
  'GET /staff/applications/:id/id/:side': onApplication(),
  'POST /staff/applications/:id/approve': onApplication({
    idConfirmed: true,
    socialConfirmed: true,
  }),
  'POST /staff/applications/:id/reject': onApplication({ reason: 'The ID is blurred.' }),
  'GET /staff/reports': async (stage) => ({
    ...(await onReport()(stage)),
    query: { view: 'open', offset: 0 },
  }),
  'GET /staff/reports/:id': onReport(),
  'GET /staff/reports/:id/photos/:photoId': onReport(),
  'POST /staff/reports/:id/decisions': onReport({ action: 'expel', version: 0 }),
};

export const routeName = ({ method, path }) => `${method} ${path}`;

/** Makes an example call, as its own caller or as someone else. */
export function makeCall({ method, path }, { as, params, query, body }, caller = as) {
  const address = path.replace(/:(\w+)/g, (_match, name) => params[name]);
  return caller.call(method, query ? `${address}?${new URLSearchParams(query)}` : address, body);
}
