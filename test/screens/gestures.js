import { fireEvent, screen } from '@testing-library/react-native';

import { passTime } from './renderApp';

// Long enough for a reply to arrive and a transition to end.
const SETTLE_MS = 300;

async function tap(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await passTime(SETTLE_MS);
}

export const press = (name) => tap('button', name);
export const choose = (name) => tap('radio', name);

export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
