import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import PhotoPager from '@/components/profile/PhotoPager';
import ProfileHeadline from '@/components/profile/ProfileHeadline';
import TraitList from '@/components/profile/TraitList';
import { Icon, Row, Text, Touchable } from '@/components/ui';
import { fonts, radius, space } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import TimeLeftBadge from './TimeLeftBadge';

const FEWEST_HOBBIES = 3;
const MOST_WHEN_COMPACT = 2;

/** Every shared hobby, topped up with others so that the row is never bare. */
function hobbiesToShow(hobbies) {
  const shared = hobbies.filter((hobby) => hobby.shared);
  const others = hobbies.filter((hobby) => !hobby.shared);
  return [...shared, ...others].slice(0, Math.max(FEWEST_HOBBIES, shared.length));
}

/** An `inert` card is only looked at: it is underneath, leaving, or being dragged. */
function PickCard({ pick, refreshAt, compact, inert, onOpen }) {
  const { colors } = useTheme();
  const { profile, reason } = pick;
  const open = () => onOpen(pick);

  return (
    <View style={[styles.card, { backgroundColor: colors.card }]}>
      <PhotoPager profile={profile} inert={inert} onPress={open} style={styles.photos}>
        <ProfileHeadline profile={profile} lines={1} />
      </PhotoPager>
      <TimeLeftBadge until={refreshAt} tone="onPhoto" style={styles.timeLeft} />
      <View style={[styles.why, compact && styles.compactWhy, { borderColor: colors.hairline }]}>
        <Row>
          <Text variant={compact ? 'caption' : 'small'} style={styles.reason}>
            {reason}
          </Text>
          <Icon name="chevron-forward-circle" size={26} color="accent" />
        </Row>
        <TraitList
          traits={hobbiesToShow(profile.hobbies).slice(0, compact ? MOST_WHEN_COMPACT : undefined)}
        />
        <Touchable
          aria-label={`See ${profile.nickname}’s profile`}
          inert={inert}
          onPress={open}
          style={StyleSheet.absoluteFill}
        >
          {({ pressed }) =>
            pressed && <View style={[styles.pressed, { backgroundColor: colors.accent }]} />
          }
        </Touchable>
      </View>
    </View>
  );
}

export default memo(PickCard);

const styles = StyleSheet.create({
  card: { flexGrow: 1, borderRadius: radius.sheet, overflow: 'hidden' },
  photos: { flexGrow: 1, minHeight: 200 },
  timeLeft: { position: 'absolute', top: space.md, left: space.md, pointerEvents: 'none' },
  why: {
    gap: 10,
    paddingHorizontal: space.lg,
    paddingVertical: 14,
    borderWidth: 1,
    borderTopWidth: 0,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
  },
  compactWhy: { gap: 6, paddingHorizontal: space.md, paddingVertical: 10 },
  reason: { flex: 1, fontFamily: fonts.medium },
  pressed: { flex: 1, opacity: 0.12 },
});
