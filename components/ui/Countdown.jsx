import { useSyncExternalStore } from 'react';
import { Text } from 'react-native';

import { formatTimeLeft } from '@/src/utils/dates';
import { serverClock } from '@/src/utils/serverClock';

/**
 * The time left `until` an ISO instant, by the server's clock. Put it inside a Text or a Badge's
 * label, whose style it takes; a tick redraws nothing else.
 */
export default function Countdown({ until }) {
  const timeLeft = useSyncExternalStore(serverClock.subscribe, () => {
    const seconds = Math.floor((Date.parse(until) - serverClock.now()) / 1000);
    return formatTimeLeft(Math.max(0, seconds));
  });
  return <Text role="timer">{timeLeft}</Text>;
}
