import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { REVIEW_POLL_MS } from '@/src/api/review';
import { refuse } from '@/test/screens/fakeServer';
import { buildProfile, hoursFromNow } from '@/test/screens/fixtures';
import { passTime, renderApp } from '@/test/screens/renderApp';

const QUEUE = 'GET /staff/applications';
const APPROVE = 'POST /staff/applications/first/approve';
const REJECT = 'POST /staff/applications/first/reject';

const NOBODY = { total: 0, applications: [] };
const FAILURE = refuse(500, 'internal', 'That failed.');
const application = {
  id: 'first',
  submittedAt: hoursFromNow(-2),
  birthDate: '1996-04-12',
  socialUrl: 'https://social.example/hana',
  socialCode: 'SUMIRE-7K2P',
  idImages: [{ side: 'front', url: '/staff/applications/first/id/front' }],
  profile: buildProfile('Hana'),
};

const openConsole = (url, routes) =>
  renderApp({
    url,
    step: 'review',
    routes: { [QUEUE]: { total: 1, applications: [application] }, ...routes },
  });

const button = (name) => screen.getByRole('button', { name });

test('approval needs both checks, and leads back to the queue', async () => {
  const { server } = await openConsole('/review', { [APPROVE]: {} });
  fireEvent.press(await screen.findByRole('button', { name: /Hana/ }));
  expect(screen.getByText('12 April 1996')).toBeVisible();

  fireEvent.press(screen.getByRole('checkbox', { name: /The ID matches/ }));
  expect(button('Approve')).toBeDisabled();
  fireEvent.press(screen.getByRole('checkbox', { name: /The code/ }));
  server.routes[QUEUE] = NOBODY;
  fireEvent.press(button('Approve'));

  expect(await screen.findByText('Nobody is waiting')).toBeVisible();
  expect(server.callsTo(APPROVE)[0].body).toEqual({ idConfirmed: true, socialConfirmed: true });
});

test('the ID is never cached, and the social address opens', async () => {
  await openConsole('/review?id=first');
  fireEvent.press(await screen.findByRole('link', { name: /social.example/ }));
  expect(Linking.openURL).toHaveBeenCalledWith(application.socialUrl);

  fireEvent.press(button('ID, front, open at full size'));
  const copies = screen
    .UNSAFE_getAllByType('ExpoImage')
    .filter(({ props }) => props.source.uri.endsWith('/id/front'));
  expect(copies.map(({ props }) => props.cachePolicy)).toEqual(['none', 'none']);
});

test('a reason outlasts a failed rejection and closing the dialog', async () => {
  await openConsole('/review?id=first', { [REJECT]: FAILURE });
  fireEvent.press(await screen.findByRole('button', { name: 'Reject' }));
  expect(button('Reject application')).toBeDisabled();
  fireEvent.changeText(screen.getByLabelText('Reason'), 'The ID has expired.');
  fireEvent.press(button('Reject application'));
  expect(await screen.findByText('That failed.')).toBeVisible();

  fireEvent.press(button('Cancel'));
  fireEvent.press(button('Reject'));
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('The ID has expired.');
});

test('an open application that someone else decides says so', async () => {
  const { server } = await openConsole('/review?id=first');
  server.routes[QUEUE] = NOBODY;
  await passTime(REVIEW_POLL_MS);
  expect(await screen.findByText('No longer waiting')).toBeVisible();
});

test('a queue that fails to load can be tried again', async () => {
  const { server } = await openConsole('/review', { [QUEUE]: FAILURE });
  server.routes[QUEUE] = { total: 3, applications: [application] };
  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));
  expect(await screen.findByText('2 more will follow as these are decided.')).toBeVisible();
});
