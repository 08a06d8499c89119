import { StyleSheet, View } from 'react-native';

import { Icon, Photo, Row, Text } from '@/components/ui';
import Choice from '@/components/ui/Choice';
import { radius, space } from '@/constants/theme';

import RestaurantFacts from './RestaurantFacts';

function describeHours(isOpen, time) {
  if (isOpen === null) return { color: 'warning', words: 'Hours unknown' };
  return isOpen
    ? { color: 'success', words: `Open at ${time}` }
    : { color: 'text', words: `Closed at ${time}` };
}

function describeFans({ likedBy, cuisine }, partner) {
  if (likedBy.length === 2) return `You both like ${cuisine.label}`;
  return `${likedBy[0] === 'me' ? 'You like' : `${partner.nickname} likes`} ${cuisine.label}`;
}

export default function RestaurantChoice({ restaurant, partner, time, selected, onPress }) {
  const hours = describeHours(restaurant.openNow, time);
  return (
    <Choice
      selected={selected}
      disabled={restaurant.openNow === false}
      onPress={onPress}
      style={styles.choice}
    >
      <Photo path={restaurant.photoUrl} placeholderIcon="restaurant" style={styles.photo} />
      <View style={styles.words}>
        <Row style={styles.top}>
          <Text variant="strong" style={styles.name}>
            {restaurant.name}
          </Text>
          <Icon
            name={selected ? 'checkmark-circle' : 'ellipse-outline'}
            size={22}
            color={selected ? 'accent' : 'outline'}
          />
        </Row>
        <RestaurantFacts restaurant={restaurant} />
        <Text variant="caption" color={hours.color}>
          {hours.words}
        </Text>
        {restaurant.likedBy.length > 0 && (
          <Text variant="caption" color="accent">
            {describeFans(restaurant, partner)}
          </Text>
        )}
      </View>
    </Choice>
  );
}

const styles = StyleSheet.create({
  choice: { flexDirection: 'row', gap: space.md, padding: 10, borderRadius: radius.card },
  photo: { width: '28%', minHeight: 88, borderRadius: radius.tile },
  words: { flex: 1, justifyContent: 'center', gap: 2 },
  top: { alignItems: 'flex-start' },
  name: { flex: 1 },
});
