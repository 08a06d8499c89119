import { StyleSheet, View } from 'react-native';

import {
  Avatar,
  Button,
  Card,
  DateTimeField,
  Note,
  QueryState,
  Screen,
  Text,
} from '@/components/ui';
import { sizes, space } from '@/constants/theme';
import { useDatePlan } from '@/hooks/useDatePlan';
import { matchPath } from '@/src/utils/matches';
import { describeInstant, toWallTime } from '@/src/utils/restaurantTime';

import AreaField from './AreaField';
import NoTableNote from './NoTableNote';
import RestaurantChoice from './RestaurantChoice';

export default function ProposalForm({ match, options }) {
  const { partner } = match;
  const plan = useDatePlan(match, options);
  const { area, chosen, sending, change } = plan;
  const start = describeInstant(plan.startAt ?? options.earliest, area.timeZone);
  const zoneSuffix = start.zoneName ? ` (${start.zoneName})` : '';

  const footer = (
    <>
      {sending.error && <Note tone="error">{sending.error.message}</Note>}
      <Text variant="caption" color="secondary" centered>
        {plan.isReady ? `${chosen.name} · ${start.text}` : 'Choose a time, then a restaurant.'}
      </Text>
      <Button
        label="Send proposal"
        icon="paper-plane"
        needsConnection
        disabled={!plan.isReady}
        busy={sending.isPending}
        onPress={() => sending.mutate()}
      />
    </>
  );

  return (
    <Screen
      back={matchPath(match)}
      title="Propose a date"
      subtitle={`with ${partner.nickname}`}
      trailing={<Avatar profile={partner} size={sizes.touch} label={partner.nickname} />}
      footer={footer}
    >
      <Card style={styles.fields}>
        <AreaField
          areas={options.areas}
          value={area}
          partner={partner}
          onChange={(next) => change({ area: next })}
        />
        <DateTimeField
          label={`Day${zoneSuffix}`}
          value={plan.date}
          min={toWallTime(options.earliest, area.timeZone).date}
          max={toWallTime(options.latest, area.timeZone).date}
          onChange={(date) => change({ date })}
        />
        <DateTimeField
          label={`Time${zoneSuffix}`}
          mode="time"
          value={plan.time}
          hint={start.hint}
          error={plan.timeError}
          onChange={(time) => change({ time })}
        />
      </Card>
      <Text heading variant="section">
        Recommended in {area.label}
      </Text>
      {!match.bookingAvailable && <NoTableNote isSample={plan.restaurants.data?.[0]?.sample} />}
      {plan.timeError ? (
        <Note icon="time-outline">Once the time is right, we’ll show what’s open.</Note>
      ) : (
        <QueryState query={plan.restaurants}>
          {(restaurants) => (
            <View role="radiogroup" aria-label="Restaurant" style={styles.restaurants}>
              {restaurants.map((restaurant) => (
                <RestaurantChoice
                  key={restaurant.placeId}
                  restaurant={restaurant}
                  partner={partner}
                  time={plan.time}
                  selected={restaurant === chosen}
                  onPress={() => change({ placeId: restaurant.placeId })}
                />
              ))}
            </View>
          )}
        </QueryState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { padding: space.lg },
  restaurants: { gap: space.sm },
});
