import { act, render, screen } from '@testing-library/react-native';

import { Countdown, Field, Text } from '..';

test('a ticking countdown redraws nothing around it, and stops at zero', () => {
  jest.useFakeTimers();
  const until = new Date(Date.now() + 90_000).toISOString();
  const Parent = jest.fn(() => (
    <Text>
      <Countdown until={until} /> left
    </Text>
  ));
  render(<Parent />);

  act(() => jest.advanceTimersByTime(31_000));
  expect(screen.getByText('0m 59s left')).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(120_000));
  expect(screen.getByText('0m 00s left')).toBeOnTheScreen();
  expect(Parent).toHaveBeenCalledTimes(1);
});

test('a field counts an emoji once, and past its limit complains without cutting', () => {
  render(<Field label="Nickname" limit={3} value="🌸🌸🌸" />);
  expect(screen.getByText('3/3')).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();

  screen.rerender(<Field label="Nickname" limit={3} value="🌸🌸🌸🌸" />);
  expect(screen.getByRole('alert')).toHaveTextContent('Please keep it to 3 characters.');
  expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('🌸🌸🌸🌸');
});
