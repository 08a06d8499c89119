import { View } from 'react-native';

import { Mark } from '@/components/ui';

/** The day's progress: a petal for each pick, filled once it is decided. */
export default function Petals({ picks, size }) {
  const decided = picks.filter(({ action }) => action !== 'none').length;
  return (
    <View accessible role="img" aria-label={`${decided} of ${picks.length} decided`}>
      <Mark
        size={size}
        color="hairline"
        petals={picks.map((_pick, index) => (index < decided ? 'accent' : 'accentLine'))}
      />
    </View>
  );
}
