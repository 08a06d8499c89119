import { StyleSheet, View } from 'react-native';

import SettingsButton from '@/components/navigation/SettingsButton';
import { Badge, Column, Row } from '@/components/ui';
import Header from '@/components/ui/Header';
import { radius, space } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { chaptersOf } from './questions';

/** Where `place` is among `steps`, in words and as a bar with one segment for each chapter. */
export default function ProgressHeader({ steps, place, back }) {
  const { colors } = useTheme();
  const reached = steps.slice(0, place + 1);
  const shareReached = (some) => some.filter((step) => reached.includes(step)).length / some.length;

  return (
    <>
      <Header
        back={back}
        trailing={
          <Row>
            <Badge large label={`Step ${reached.length} of ${steps.length}`} />
            <SettingsButton />
          </Row>
        }
      />
      <Column aria-hidden style={styles.bar}>
        {chaptersOf(steps).map((chapter) => (
          <View
            key={chapter.name}
            style={[
              styles.segment,
              { flex: chapter.steps.length, backgroundColor: colors.accentLine },
            ]}
          >
            <View
              style={{
                width: `${100 * shareReached(chapter.steps)}%`,
                backgroundColor: colors.accent,
              }}
            />
          </View>
        ))}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: space.xs, paddingVertical: space.xs },
  segment: { flexDirection: 'row', height: 5, borderRadius: radius.pill, overflow: 'hidden' },
});
