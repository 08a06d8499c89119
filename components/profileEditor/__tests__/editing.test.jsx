import { screen } from '@testing-library/react-native';

import { refuse } from '@/test/screens/fakeServer';
import { buildProfile } from '@/test/screens/fixtures';
import { choose, press, type } from '@/test/screens/gestures';
import { answersBefore, buildOwn, profileRoutes } from '@/test/screens/profileFixtures';
import { renderApp } from '@/test/screens/renderApp';

const openProfile = (overrides, routes) =>
  renderApp({
    url: '/member/profile',
    routes: { ...profileRoutes(buildOwn(overrides)), ...routes },
  });

const bodiesOf = (server, route) => server.callsTo(route).map(({ body }) => body);

test('a bio is counted in characters, kept when refused, and discarded only on request', async () => {
  const { app } = await openProfile(
    {},
    { 'PUT /profile/bio': refuse(422, 'no', 'Refused.', 'bio') },
  );
  await press('Edit bio');
  await type('Your bio', '🌸'.repeat(501));
  expect(screen.getByText('501/500')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();

  await type('Your bio', '🌸'.repeat(500));
  await press('Save');
  expect(screen.getByText('Refused.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('🌸'.repeat(500))).toBeOnTheScreen();

  await press('Back');
  expect(app.getPathname()).toBe('/account/profile/bio');
  await press('Discard');
  expect(app.getPathname()).toBe('/member/profile');
});

test('a bio edited on another device is not rewritten without asking', async () => {
  const rewritten = buildOwn({ profile: buildProfile('Aoi', { bio: 'Another way.' }) });
  await openProfile(
    {},
    {
      'POST /profile/bio/rewrite': ({ body }) =>
        body.replaceEditedBio ? rewritten : refuse(409, 'bio_edited', 'It was edited.'),
    },
  );
  await press('Write it another way');
  await press('Write a new bio');
  expect(screen.getByText('Another way.')).toBeOnTheScreen();
});

test('a new hobby, its favourite and the choice about an edited bio are saved together', async () => {
  const { server, app } = await openProfile({ bioEdited: true });
  await press('Change answers');
  await press(/Novels/);
  await choose('Cooking');
  await type('Your answer', 'Gyoza');
  await press('Save');
  await press('Write a new bio');

  expect(bodiesOf(server, 'PATCH /profile/answers')).toEqual([
    {
      answers: { evening: 'cooking', favouriteOf: 'cooking', favourite: 'Gyoza' },
      replaceEditedBio: true,
    },
  ]);
  expect(app.getPathname()).toBe('/account/profile/answers');
});

test('a choice that fails to save says so and can be tried again', async () => {
  const route = 'PATCH /profile/answers';
  const { server } = await openProfile(
    { bioEdited: true },
    { [route]: refuse(500, 'internal', 'Broken.') },
  );
  await press('Change answers');
  await press(/Who would you like to meet/);
  await choose('Woman');
  expect(screen.getByText('Broken.')).toBeOnTheScreen();

  await press('Try again');
  expect(bodiesOf(server, route)).toEqual(Array(2).fill({ answers: { seekingGender: 'woman' } }));
});

test('photos and an answer that a reviewer removed are asked for again', async () => {
  await openProfile({
    answers: answersBefore('wish'),
    photos: [],
    profile: buildProfile('Aoi', { photos: [] }),
  });
  expect(await screen.findByText('Your profile has no photo')).toBeOnTheScreen();

  await press('Change answers');
  await press(/Add an answer/);
  await type('Your answer', 'Glass blowing');
  await press('Save');
  expect(await screen.findByRole('button', { name: /Glass blowing/ })).toBeOnTheScreen();
});

test('offline, the profile stays readable and cannot be rewritten', async () => {
  const { server } = await openProfile();
  await screen.findByText(buildOwn().profile.bio);
  server.reachable = false;
  await press('Write it another way');

  expect(screen.getByText(buildOwn().profile.bio)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Write it another way' })).toBeDisabled();
});
