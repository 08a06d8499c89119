import { fireEvent, screen } from '@testing-library/react-native';

import { SESSION_ENDED } from '@/src/api/socket';
import { draftStore } from '@/src/services/draftStore';
import { refuse } from '@/test/screens/fakeServer';
import {
  buildCard,
  button,
  MATCH,
  MATCH_SCREEN,
  openMatch,
  press,
} from '@/test/screens/matchFixtures';
import { passTime } from '@/test/screens/renderApp';

const DRAFT = `POST ${MATCH}/questions`;
const SEND = `${DRAFT}/card-1/send`;
const ANSWER = `${DRAFT}/card-1/answers`;
const ANSWERS = ['Takao', 'Glazing', 'Carbonara'];
const WAITING = { cardTurn: 'wait', can: { sendCard: false } };

const field = () => screen.getByLabelText('Your answer');
const openToAnswer = (routes) => openMatch('/answer', { cards: [buildCard()], routes });

async function answerWith(answers) {
  for (const answer of answers) {
    fireEvent.changeText(field(), answer);
    await press(/Next|Send answers/);
  }
}

test('a draft shows what prompted each question, and is still there after a failed send', async () => {
  const draft = buildCard({ mine: true, state: 'draft' });
  const { server, app, held } = await openMatch('/card', {
    routes: { [DRAFT]: draft, [SEND]: refuse(500, 'internal', 'Our fault.') },
  });
  await press('Send');
  for (const text of ['Our fault.', ...draft.tags, ...draft.questions]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }

  const draftsAskedFor = server.callsTo(DRAFT).length;
  server.routes[SEND] = () =>
    Object.assign(held, { match: WAITING, cards: [buildCard({ mine: true })] }).cards[0];
  await press('Send');
  await passTime(1000);
  expect(app.getPathname()).toBe(MATCH_SCREEN);
  expect(server.callsTo(DRAFT)).toHaveLength(draftsAskedFor);
});

test('no draft is asked for while the last card is unanswered', async () => {
  const { server } = await openMatch('/card', { match: WAITING });
  expect(screen.getByText('Your card is with Hana')).toBeOnTheScreen();
  expect(server.callsTo(DRAFT)).toEqual([]);
});

test.each([
  ['only spaces', '   ', 0, false],
  ['200 emoji between spaces', ` ${'🍜'.repeat(200)} `, 200, true],
  ['200 letters with separate accents', 'e\u0301'.repeat(200), 200, true],
  ['201 letters', 'a'.repeat(201), 201, false],
])('the counter counts %s as the server does', async (_name, text, count, isAllowed) => {
  await openToAnswer();
  await answerWith([text]);
  expect(screen.getByText(`Question ${isAllowed ? 2 : 1} of 3`)).toBeOnTheScreen();
  if (isAllowed) await press('Previous');
  expect(screen.getByText(`${count}/200`)).toBeOnTheScreen();
});

test('half-written answers survive closing the app, but not the end of the session', async () => {
  const first = await openToAnswer();
  await answerWith(['Takao']);
  fireEvent.changeText(field(), 'Glaz');
  first.app.unmount();

  const second = await openToAnswer();
  expect(field()).toHaveDisplayValue('Glaz');
  await press('Previous');
  expect(field()).toHaveDisplayValue('Takao');
  await second.server.closeSocket(SESSION_ENDED);
  await passTime(50);
  second.app.unmount();

  await openToAnswer();
  expect(field()).toHaveDisplayValue('');
});

test('answers survive a failed send; once sent they are forgotten, and a card back is offered', async () => {
  const { server, held } = await openToAnswer({ [ANSWER]: refuse(500, 'internal', 'Our fault.') });
  await answerWith(ANSWERS);
  expect(screen.getByText('Our fault.')).toBeOnTheScreen();
  expect(await draftStore.read('answers.card-1')).toMatchObject({ answers: ANSWERS });

  server.routes[ANSWER] = ({ body }) => {
    held.cards = [buildCard({ state: 'answered', ...body })];
  };
  await press('Send answers');
  expect(held.cards[0].answers).toEqual(ANSWERS);
  expect(button('Send a card back')).toBeEnabled();
  expect(await draftStore.read('answers.card-1')).toBeNull();
});

test('a refusal jumps to the answer at fault, and holds until that answer changes', async () => {
  await openToAnswer({ [ANSWER]: refuse(422, 'contact_details', 'That is a link.', 'answers.0') });
  await answerWith(['example.com', 'Glazing', 'Carbonara']);
  expect(field()).toHaveDisplayValue('example.com');
  expect(screen.getByText('That is a link.')).toBeOnTheScreen();
  expect(button('Next')).toBeDisabled();

  fireEvent.changeText(field(), 'Takao');
  expect(screen.queryByText('That is a link.')).toBeNull();
  await press('Next');
  expect(field()).toHaveDisplayValue('Glazing');
});

test('cards arrive live with the latest on top, and removed answers leave the topics too', async () => {
  const answered = buildCard({ mine: true, state: 'answered', answers: ANSWERS });
  const { change } = await openMatch('', { cards: [answered] });
  expect(screen.getByText('3 answers for your date')).toBeOnTheScreen();

  await change({ cards: [{ ...answered, answers: null }, buildCard({ id: 'card-2' })] });
  const captions = screen.getAllByText(/^Card \d/).map(({ props }) => props.children);
  expect(captions).toEqual(['Card 2 · Your turn', 'Card 1 · They answered']);
  expect(screen.getByText('A reviewer removed these answers.')).toBeOnTheScreen();
  expect(screen.queryByText(/Takao|To talk about/)).toBeNull();
});
