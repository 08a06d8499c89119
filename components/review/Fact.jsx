import { View } from 'react-native';

import { Text } from '@/components/ui';

/** A small label over a value that can be selected and copied. */
export default function Fact({ label, ...value }) {
  return (
    <View>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      <Text selectable {...value} />
    </View>
  );
}
