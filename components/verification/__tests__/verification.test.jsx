import { screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { refuse } from '@/test/screens/fakeServer';
import { buildMe } from '@/test/screens/fixtures';
import { press, type } from '@/test/screens/gestures';
import { renderApp } from '@/test/screens/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const BLANK = { state: 'draft', socialUrl: null, socialCode: null };
const LINKED = { ...BLANK, socialUrl: 'https://social.example/aoi', socialCode: 'SUMIRE-AB234' };

const openAt = (step, application, routes) =>
  renderApp({ step, routes: { 'GET /verification': application, ...routes } });

test('a refused address stays in its field, and nothing is submitted without one', async () => {
  const { server } = await openAt('verification', BLANK, {
    'POST /verification/social': refuse(422, 'invalid_url', 'Enter an address.', 'url'),
  });
  await type('Profile address', '@aoi');
  await press('Link account');
  expect(screen.getByText('Enter an address.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('@aoi')).toBeOnTheScreen();

  await press('Submit for review');
  expect(screen.getByText('Link your social account first.')).toBeOnTheScreen();
  expect(server.callsTo('POST /verification/submit')).toEqual([]);
});

test('a linked account shows its code to copy, and the ID is still needed', async () => {
  await openAt('verification', LINKED);
  await press('Copy code');
  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('SUMIRE-AB234');

  await press('Submit for review');
  expect(screen.getByText('Add a photo of the front of your ID first.')).toBeOnTheScreen();
});

test('a pending application turns to rejected live, and applying again keeps the code', async () => {
  const { server, app } = await openAt('screening', { ...LINKED, state: 'pending' });
  expect(await screen.findByText('Your application is pending')).toBeOnTheScreen();

  server.routes['GET /verification'] = { ...LINKED, state: 'rejected', reason: 'Too dark.' };
  await server.emit('account:updated');
  expect(await screen.findByText('Too dark.')).toBeOnTheScreen();

  Object.assign(server.routes, {
    'POST /verification/again': LINKED,
    'GET /verification': LINKED,
    'GET /me': buildMe('verification'),
  });
  await press('Apply again');
  await waitFor(() => expect(app.getPathname()).toBe('/join/verification'));
  expect(screen.getByText('SUMIRE-AB234')).toBeOnTheScreen();
});
