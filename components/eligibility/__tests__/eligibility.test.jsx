import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { refuse } from '@/test/screens/fakeServer';
import { buildMe } from '@/test/screens/fixtures';
import { pickDateTime, renderApp, storedToken } from '@/test/screens/renderApp';

async function declare(answer, { born = new Date(1994, 1, 28), status = 'Single' } = {}) {
  const started = await renderApp({ step: 'eligibility', routes: { 'POST /eligibility': answer } });
  await screen.findByText('Two quick things');
  pickDateTime('Date of birth', born);
  fireEvent.press(screen.getByRole('radio', { name: status }));
  started.server.routes['GET /me'] = buildMe('questions');
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  return started;
}

test.each([
  ['just after midnight', new Date(1968, 1, 29, 0, 5)],
  ['just before midnight', new Date(1968, 1, 29, 23, 55)],
])('a date picked %s is sent as that calendar date', async (_when, born) => {
  const { server, app } = await declare({ token: 'member-token' }, { born });

  await waitFor(() => expect(app.getPathname()).toBe('/join/questions'));
  expect(server.callsTo('POST /eligibility')[0].body).toEqual({
    birthDate: '1968-02-29',
    relationshipStatus: 'single',
    timeZone: 'Asia/Tokyo',
  });
  expect(await storedToken()).toBe('member-token');
});

test.each([
  ['under_age', 'You must be 18 or over to join'],
  ['not_single', 'Sumire is for single people'],
])('the refusal %s explains itself and signs out', async (code, title) => {
  await declare(refuse(403, code, 'Refused.'));

  expect(await screen.findByText(title)).toBeOnTheScreen();
  expect(await storedToken()).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'Back to the start' }));
  expect(await screen.findByRole('button', { name: 'Sign up' })).toBeOnTheScreen();
});

test('a failure keeps both answers', async () => {
  await declare(refuse(422, 'invalid', 'That date is not possible.', 'birthDate'));

  expect(await screen.findByText('That date is not possible.')).toBeOnTheScreen();
  expect(screen.getByText('28 February 1994')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Single' })).toBeChecked();
});

test('missing answers are pointed out and nothing is sent', async () => {
  const { server } = await renderApp({ step: 'eligibility' });
  fireEvent.press(await screen.findByRole('button', { name: 'Continue' }));

  expect(screen.getByText('Please enter your date of birth.')).toBeOnTheScreen();
  expect(screen.getByText('Please choose one.')).toBeOnTheScreen();
  expect(server.callsTo('POST /eligibility')).toEqual([]);
});
