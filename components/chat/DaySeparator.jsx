import { useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { formatDay, fromCalendarDate, toCalendarDate } from '@/src/utils/dates';
import { serverClock } from '@/src/utils/serverClock';

const readToday = () => toCalendarDate(new Date(serverClock.now()));

function nameDay(instant, today) {
  const yesterday = fromCalendarDate(today);
  yesterday.setDate(yesterday.getDate() - 1);
  const names = { [today]: 'Today', [toCalendarDate(yesterday)]: 'Yesterday' };
  return names[toCalendarDate(new Date(instant))] ?? formatDay(instant);
}

export default function DaySeparator({ instant }) {
  const today = useSyncExternalStore(serverClock.subscribe, readToday);
  return (
    <Text variant="caption" color="secondary" style={styles.day}>
      {nameDay(instant, today)}
    </Text>
  );
}

const styles = StyleSheet.create({
  day: { alignSelf: 'center', paddingVertical: space.md },
});
