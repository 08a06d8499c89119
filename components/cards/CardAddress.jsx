import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';

import { addressOf } from './wording';

/** Whom a card is for or from, over a `caption`. */
export default function CardAddress({ card, partner, caption }) {
  return (
    <View style={styles.address}>
      <Text heading variant="strong" color="onDark" numberOfLines={1}>
        {addressOf(card, partner)}
      </Text>
      <Text variant="caption" color="onDarkSoft">
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  address: { flex: 1 },
});
