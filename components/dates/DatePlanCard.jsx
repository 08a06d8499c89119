import { StyleSheet, View } from 'react-native';

import { Card, ListRow, Photo, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useShortScreen } from '@/hooks/useShortScreen';
import { describeStart } from '@/src/utils/restaurantTime';

import RestaurantFacts from './RestaurantFacts';

/** Where and when. */
export default function DatePlanCard({ match: { proposal, bookingAvailable } }) {
  const { restaurant } = proposal;
  const isShort = useShortScreen();
  const start = describeStart(proposal);
  // Nobody should set out for an invented address.
  const isYetToAgree = restaurant.sample && !bookingAvailable;

  return (
    <Card style={styles.card}>
      <Photo
        path={restaurant.photoUrl}
        placeholderIcon="restaurant"
        style={[styles.photo, { aspectRatio: isShort ? 4 : 2.4 }]}
      />
      <View style={styles.details}>
        <Text heading variant="section">
          {restaurant.name}
        </Text>
        <RestaurantFacts restaurant={restaurant} />
        <View>
          <ListRow icon="calendar-outline" label={start.text} detail={start.hint} />
          <ListRow
            icon="location-outline"
            label={restaurant.area.label}
            detail={isYetToAgree ? 'Place to be agreed' : restaurant.address}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  photo: { width: '100%' },
  details: { gap: space.xs, padding: space.lg, paddingBottom: space.sm },
});
