import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui';

import NextRefresh from './NextRefresh';
import Petals from './Petals';
import PickStrip from './PickStrip';

/** After the last decision. */
export default function DayDone({ picks, refreshAt, compact, onOpen }) {
  const hasHopes = picks.some(({ action }) => action === 'want');
  return (
    <EmptyState
      picture={<Petals picks={picks} size={compact ? 72 : 128} />}
      title="That’s everyone for today"
      message={
        hasHopes
          ? 'Whenever it’s mutual, you’ll find them in Matches. Go and enjoy your day.'
          : 'Nobody felt right, and that’s fine. Go and enjoy your day.'
      }
    >
      <PickStrip picks={picks} onPress={onOpen} style={styles.faces} />
      <NextRefresh refreshAt={refreshAt} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  faces: { justifyContent: 'center' },
});
