import { fireEvent, screen, within } from '@testing-library/react-native';

import { REVIEW_POLL_MS } from '@/src/api/review';
import { refuse } from '@/test/screens/fakeServer';
import { buildProfile } from '@/test/screens/fixtures';
import { passTime, renderApp } from '@/test/screens/renderApp';

const DETAIL = 'GET /staff/reports/one';
const DECIDE = 'POST /staff/reports/one/decisions';
const AT = '2027-02-01T10:00:00Z';

const card = (id, from) => ({ id, from, questions: ['Why?'], answers: ['Because.'], sentAt: AT });
const decided = (action, content) => ({
  action,
  content,
  reviewer: 'mio@staff.example',
  createdAt: AT,
});

const EVIDENCE = {
  profile: buildProfile('Ren'),
  photoIds: ['photo-1', 'photo-2'],
  typedAnswers: [{ key: 'wish', text: 'Sailing' }],
  cards: [card('his-card', 'target'), card('her-card', 'reporter')],
  messages: [
    { id: 'hers', from: 'reporter', body: 'Hello', createdAt: AT },
    { id: 'his', from: 'target', body: 'Go away', createdAt: AT },
  ],
  dates: [],
};

const buildReport = (overrides) => ({
  id: 'one',
  reason: 'abuse',
  note: 'He was rude.',
  state: 'open',
  autoSuspended: false,
  createdAt: AT,
  target: { id: 'ren', status: 'approved', sanction: null },
  evidence: EVIDENCE,
  otherReports: [],
  decisions: [],
  version: 0,
  actions: ['dismiss', 'remove_content', 'suspend', 'expel'],
  ...overrides,
});

async function openReport(overrides) {
  const routes = { [DETAIL]: buildReport(overrides), [DECIDE]: {} };
  const { server } = await renderApp({ url: '/review/reports?id=one', step: 'review', routes });
  await screen.findByText('He was rude.');
  return server;
}

const press = (name, scope = screen) => fireEvent.press(scope.getByRole('button', { name }));

test.each([
  ['the message “Go away”', { kind: 'message', id: 'his' }],
  ['the answers on card 2', { kind: 'card_answers', id: 'her-card' }],
  ['photo 2', { kind: 'photo', id: 'photo-2' }],
  ['the nickname', { kind: 'nickname' }],
  ['the bio', { kind: 'bio' }],
  ['the answer “Sailing”', { kind: 'typed_answer', id: 'wish' }],
])('removing %s marks it, and nothing else, as removed', async (what, content) => {
  const server = await openReport();
  press(`Remove ${what}`);
  server.routes[DETAIL] = buildReport({
    version: 1,
    decisions: [decided('remove_content', content)],
  });
  press('Remove');

  expect(await screen.findAllByText('Removed')).toHaveLength(1);
  expect(screen.queryByLabelText(`Remove ${what}`)).toBeNull();
  expect(server.callsTo(DECIDE)[0].body).toEqual({ action: 'remove_content', content, version: 0 });
});

test('what the reporter wrote cannot be removed', async () => {
  await openReport();
  expect(screen.getByText('Hello')).toBeVisible();
  expect(screen.queryByLabelText(/Remove .*(Hello|card 1)/)).toBeNull();
});

test('only the actions that the server allows are offered', async () => {
  await openReport({ state: 'dismissed', actions: ['reinstate'] });
  expect(screen.getByLabelText('Reinstate')).toBeVisible();
  expect(screen.queryByLabelText(/^(Dismiss|Suspend|Expel|Remove)/)).toBeNull();
});

test('a decision carries the version that was on screen when it was chosen', async () => {
  const server = await openReport();
  press('Expel');
  server.routes[DETAIL] = buildReport({ version: 1, decisions: [decided('suspend')] });
  server.routes[DECIDE] = refuse(409, 'already_decided', 'Another reviewer has just acted.');
  await passTime(REVIEW_POLL_MS);
  await screen.findByText('Suspended the member');
  press('Expel', within(screen.getByLabelText('Expel Ren?')));

  expect(await screen.findByText(/Another reviewer has just acted/)).toBeVisible();
  expect(server.callsTo(DECIDE)[0].body).toEqual({ action: 'expel', version: 0 });
});

test.each([
  ['Cancelled by Ren', { cancelledBy: 'target', acceptedAt: AT }],
  ['Cancelled by Sumire', { cancelledBy: null, acceptedAt: AT }],
  ['Withdrawn by the reporter', { cancelledBy: 'reporter', acceptedAt: null }],
])('a date reads “%s”, with how long before', async (words, ending) => {
  const date = {
    id: 'date',
    from: 'reporter',
    restaurant: 'Trattoria Sole',
    state: 'cancelled',
    cancelledAt: AT,
    startAt: '2027-02-01T10:40:00Z',
    ...ending,
  };
  await openReport({ evidence: { ...EVIDENCE, dates: [date] } });
  expect(screen.getByText(`${words}, 40 minutes before the date`)).toBeVisible();
});

test('each view has its own list, a page at a time', async () => {
  const page = ({ params: { view, offset } }) => ({
    reports:
      view === 'open' ? [] : [buildReport({ id: `${offset}`, targetNickname: `Ren ${offset}` })],
    hasMore: view !== 'open' && offset === 0,
  });
  await renderApp({
    url: '/review/reports',
    step: 'review',
    routes: { 'GET /staff/reports': page },
  });
  expect(await screen.findByText('No open reports')).toBeVisible();

  fireEvent.press(screen.getByRole('tab', { name: 'Decided' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Show more' }));
  expect(await screen.findByText('Ren 1')).toBeVisible();
  expect(screen.getByText('Ren 0')).toBeVisible();
  expect(screen.queryByText('Show more')).toBeNull();
});
