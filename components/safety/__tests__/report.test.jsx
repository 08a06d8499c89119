import { fireEvent, screen } from '@testing-library/react-native';

import { refuse } from '@/test/screens/fakeServer';
import { hoursFromNow } from '@/test/screens/fixtures';
import { passTime, renderApp } from '@/test/screens/renderApp';

const SEND = 'POST /reports';

const openForm = (routes) => renderApp({ url: '/member/report?targetId=ren&name=Ren', routes });
const openEnded = (matches) =>
  renderApp({ url: '/member/ended', routes: { 'GET /matches/ended': { matches }, [SEND]: {} } });

const noteField = () => screen.getByLabelText('Note (optional)');
const choose = (name) => fireEvent.press(screen.getByRole('radio', { name }));

async function press(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await passTime(10);
}

test('nothing is sent without a reason, or with a note past its limit', async () => {
  const { server } = await openForm();
  await press('Send report');
  expect(screen.getByText('Please choose what happened.')).toBeVisible();

  choose(/Abuse/);
  fireEvent.changeText(noteField(), '😠'.repeat(501));
  await press('Send report');
  expect(screen.getByText('501/500')).toBeVisible();
  expect(server.callsTo(SEND)).toEqual([]);
});

test('the note outlasts a refusal, a lost connection and a slip on Back', async () => {
  const { server, app } = await openForm({ [SEND]: refuse(429, 'rate_limited', 'Too many.') });
  choose(/Abuse/);
  fireEvent.changeText(noteField(), 'He shouted.');
  await press('Send report');
  expect(screen.getByText('Too many.')).toBeVisible();

  server.reachable = false;
  await press('Send report');
  expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();

  await press('Back');
  expect(app.getPathname()).toBe('/member/report');
  expect(noteField()).toHaveDisplayValue('He shouted.');
});

test('someone who has since left can be reported from the ended matches', async () => {
  const { server, app } = await openEnded([
    { id: 'match', endedAt: hoursFromNow(-30), partner: { id: 'ren', nickname: null } },
  ]);
  await press('Report Former member');
  choose(/No-show/);
  fireEvent.changeText(noteField(), 'I waited an hour.');
  await press('Send report');

  expect(await screen.findByText('Thank you for telling us')).toBeVisible();
  expect(server.callsTo(SEND).map(({ body }) => body)).toEqual([
    { targetId: 'ren', reason: 'no_show', note: 'I waited an hour.' },
  ]);
  await press('Done');
  expect(app.getPathname()).toBe('/member/matches');
});

test('with no ended matches, the screen says what it is for', async () => {
  await openEnded([]);
  expect(await screen.findByText(/listed here for 30 days/)).toBeVisible();
});
