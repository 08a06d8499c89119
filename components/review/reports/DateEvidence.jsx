import { StyleSheet, View } from 'react-native';

import { Card, ListRow, Note } from '@/components/ui';
import { space } from '@/constants/theme';

import { formatGap, formatMoment } from '../times';

const STATES = {
  proposed: 'Awaiting a reply',
  declined: 'Declined',
  accepted: 'Agreed, with no table reserved',
  booking: 'The table was being booked',
  confirmed: 'The table was booked',
  booking_failed: 'The booking failed',
};

function Outcome({ date, names }) {
  const { from, state, startAt, acceptedAt, cancelledAt, cancelledBy } = date;
  const accepted = acceptedAt ? ` and accepted on ${formatMoment(acceptedAt)}` : '';
  const history = `Proposed by ${names[from]}${accepted}.`;
  if (state !== 'cancelled') return <Note title={STATES[state]}>{history}</Note>;

  // Taking back a proposal that nobody accepted lets nobody down.
  const verb = acceptedAt ? 'Cancelled' : 'Withdrawn';
  return (
    <Note
      tone={acceptedAt ? 'warning' : 'accent'}
      title={`${verb} by ${names[cancelledBy] ?? 'Sumire'}, ${formatGap(cancelledAt, startAt)} before the date`}
    >
      {history} {verb} on {formatMoment(cancelledAt)}.
    </Note>
  );
}

export default function DateEvidence({ dates, names }) {
  return (
    <Card title="Dates">
      {dates.map((date) => (
        <View key={date.id} style={styles.date}>
          <ListRow
            icon="restaurant-outline"
            label={date.restaurant}
            detail={formatMoment(date.startAt)}
          />
          <Outcome date={date} names={names} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  date: { gap: space.xs },
});
