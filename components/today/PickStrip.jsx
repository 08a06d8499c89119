import { StyleSheet, View } from 'react-native';

import { Avatar, Icon, Row, Touchable } from '@/components/ui';
import { radius, sizes, space } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { DECISION_LOOKS } from './decisions';

const RING = 4;

/** Everyone in today's picks, with the one on top ringed and the decided ones marked. */
export default function PickStrip({ picks, top, compact, style, onPress }) {
  const { colors } = useTheme();
  return (
    <Row role="toolbar" aria-label="Today’s picks" gap={compact ? 0 : space.xs} style={style}>
      {picks.map((pick) => {
        const look = DECISION_LOOKS[pick.action];
        const isTop = pick === top;
        const status = look?.outcome ?? (isTop ? 'Showing' : 'Undecided');
        return (
          <Touchable
            key={pick.id}
            aria-label={`${pick.profile.nickname}: ${status}`}
            onPress={() => onPress(pick)}
            style={[styles.ring, isTop && { borderColor: colors.accent }]}
          >
            <Avatar
              profile={pick.profile}
              size={compact ? sizes.touch - 2 * RING : sizes.touch}
              style={pick.action === 'skip' && styles.skipped}
            />
            {look && (
              <View
                style={[
                  styles.outcome,
                  { backgroundColor: colors[look.fill], borderColor: colors.page },
                ]}
              >
                <Icon name={look.icon} size={11} color="onAccent" />
              </View>
            )}
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  ring: {
    padding: RING / 2,
    borderWidth: RING / 2,
    borderColor: 'transparent',
    borderRadius: radius.pill,
  },
  skipped: { opacity: 0.4 },
  outcome: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
  },
});
