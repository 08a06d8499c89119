import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { refuse, staySilent } from '@/test/screens/fakeServer';
import { buildMe } from '@/test/screens/fixtures';
import { passTime, renderApp, storedToken } from '@/test/screens/renderApp';

const SWITCH = 'PUT /me/notifications/cards';
const topics = [{ key: 'cards', label: 'Question cards', hint: 'Cards for you', enabled: true }];
const membership = { tier: 'paid', autoRenew: true, currentPeriodEnd: '2027-03-01T12:00:00' };

const departed = (step) =>
  buildMe(step, { membership, user: { id: 'me', status: 'left', eraseAt: '2027-03-03T12:00:00' } });

const openSettings = (routes) =>
  renderApp({
    url: '/account/settings',
    routes: { 'GET /me/notifications': { topics }, ...routes },
  });

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

test('a switch moves at once, and moves back with a message if it is not saved', async () => {
  const { server } = await openSettings({ [SWITCH]: staySilent });
  fireEvent.press(await screen.findByRole('switch', { checked: true }));
  await screen.findByRole('switch', { checked: false });
  expect(server.callsTo(SWITCH)[0].body).toEqual({ enabled: false });

  await passTime(15_000);
  expect(await screen.findByText('“Question cards” wasn’t changed')).toBeOnTheScreen();
  await waitFor(() => expect(screen.getByRole('switch')).toBeChecked());
});

test('leaving says before and after that the renewal goes on, and what is erased', async () => {
  const { server } = await openSettings({
    'GET /me': buildMe('member', { membership }),
    'POST /me/leave': {},
  });
  await press(/Leave Sumire/);
  expect(screen.getByText('Leaving does not cancel a renewal')).toBeVisible();
  expect(screen.getByText(/After 30 days we erase your profile/)).toBeVisible();

  server.routes['GET /me'] = departed('left');
  await press('Leave');
  expect(await screen.findByText('You’ve left Sumire')).toBeVisible();
  expect(screen.getByText(/renews on 1 March 2027 unless you cancel/)).toBeVisible();
  expect(screen.getByText(/On 3 March 2027 we erase your profile/)).toBeVisible();
});

test('a failure to leave is shown', async () => {
  await openSettings({ 'POST /me/leave': refuse(500, 'internal', 'That failed.') });
  await press(/Leave Sumire/);
  await press('Leave');
  expect(await screen.findByText('That failed.')).toBeVisible();
});

test.each([
  ['suspended', 'Your account is suspended'],
  ['expelled', 'You’ve been removed from Sumire'],
])('someone %s who has left cannot apply again, but can sign out', async (step, title) => {
  await renderApp({ step, routes: { 'GET /me': departed(step), 'POST /auth/sign-out': {} } });
  expect(await screen.findByText(title)).toBeVisible();
  expect(screen.getByRole('button', { name: /Membership/ })).toBeVisible();
  expect(screen.queryByText('Apply again')).toBeNull();

  await press(/Sign out/);
  await screen.findByRole('button', { name: 'Sign in' });
  expect(await storedToken()).toBeNull();
});

test('a suspension that is lifted leads to Today by itself', async () => {
  const { server, app } = await renderApp({ step: 'suspended' });
  await screen.findByText('Your account is suspended');
  server.routes['GET /me'] = buildMe('member');
  await passTime(30_000);
  await waitFor(() => expect(app.getPathname()).toBe('/member/today'));
});
