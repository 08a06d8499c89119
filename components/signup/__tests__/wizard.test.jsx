import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { refuse } from '@/test/screens/fakeServer';
import { choose, press, type } from '@/test/screens/gestures';
import { ANSWERS, answersBefore, buildOwn, profileRoutes } from '@/test/screens/profileFixtures';
import { passTime, renderApp } from '@/test/screens/renderApp';

const SAVE = 'PATCH /profile/answers';
const BROKEN = refuse(500, 'internal', 'Something went wrong.');

async function resume(answers, routes) {
  const own = buildOwn({ answers, profile: null });
  const started = await renderApp({
    step: 'questions',
    routes: { ...profileRoutes(own), ...routes },
  });
  await passTime(100);
  return { own, ...started };
}

const expectStep = (number) => expect(screen.getByText(`Step ${number} of 16`)).toBeOnTheScreen();

test('taps move on while a slow save is under way, and are saved in order', async () => {
  const { own, server } = await resume(answersBefore('dayOut'));
  const save = server.routes[SAVE];
  let reply;
  server.routes[SAVE] = (request) =>
    new Promise((resolve) => (reply = () => resolve(save(request))));

  await choose('Hiking');
  await press('Back');
  await choose('Museums');
  await choose('Yoga');
  expectStep(6);
  expect(server.callsTo(SAVE)).toHaveLength(1);

  server.routes[SAVE] = save;
  reply();
  await passTime(100);
  expect(own.answers).toMatchObject({ dayOut: 'museums', move: 'yoga' });
});

test('a double tap answers one question', async () => {
  const { own } = await resume({});
  await press('I agree');
  fireEvent.press(screen.getByRole('radio', { name: 'Woman' }));
  await passTime(120);
  await choose('Woman');

  expectStep(2);
  expect(own.answers).toEqual({ gender: 'woman' });
});

test('a failed save is shown, and trying again saves all that waited', async () => {
  const { own, server } = await resume(answersBefore('dayOut'), { [SAVE]: BROKEN });
  await choose('Hiking');
  await choose('Yoga');
  expect(screen.getByText('Something went wrong.')).toBeOnTheScreen();

  server.routes[SAVE] = profileRoutes(own)[SAVE];
  await press('Try again');
  expect(own.answers).toMatchObject({ dayOut: 'hiking', move: 'yoga' });
  expect(screen.queryByText('Something went wrong.')).toBeNull();
});

test('refused text stays in its field with the reason, also after going back', async () => {
  const refusal = refuse(422, 'contact_details', 'That looks like a link.', 'answers.nickname');
  await resume(answersBefore('nickname'), { [SAVE]: refusal });
  await type('Nickname', 'aoi.app');
  await press('Continue');
  await press('Back');
  await press('Continue');

  expect(screen.getByDisplayValue('aoi.app')).toBeOnTheScreen();
  expect(screen.getByText('That looks like a link.')).toBeOnTheScreen();
});

test('the favourite is asked about the chosen hobby, and again if that hobby goes', async () => {
  const { own } = await resume(answersBefore('favourite'));
  await choose('Pottery');
  await type('Your answer', 'A blue mug');
  await press('Continue');
  expect(own.answers).toMatchObject({ favourite: 'A blue mug', favouriteOf: 'pottery' });

  await press('Back');
  await press('Back');
  await choose('Baking');
  expect(screen.getByText('What’s your favourite novel?')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('');
});

test('the second cuisine is never the first', async () => {
  const { own } = await resume(answersBefore('wish'));
  await press('Back');
  await press('Back');
  await choose('Sushi');

  expect(screen.queryByRole('radio', { name: 'Sushi' })).toBeNull();
  expect(own.answers).toMatchObject({ cuisineFirst: 'sushi', cuisineSecond: 'italian' });
});

test('finishing returns to a question that the server finds open', async () => {
  await resume(ANSWERS, { 'POST /profile': refuse(422, 'unanswered', 'Open.', 'answers.area') });
  await press('Write my profile');
  expectStep(12);
});

test('Settings is within reach even when the questions fail to load', async () => {
  const { app } = await resume({}, { 'GET /profile/questions': BROKEN });
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  await press('Settings');
  expect(app.getPathname()).toBe('/account/settings');
});

if (Platform.OS === 'android') {
  test('the system’s back button goes back one step', async () => {
    await resume(answersBefore('move'));
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    expect(screen.getByRole('radio', { name: 'Hiking' })).toBeChecked();
  });
}
