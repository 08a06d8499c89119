import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { Avatar, Card, Mark, Row, Text } from '@/components/ui';
import { fonts, gradients, radius, shadows, space } from '@/constants/theme';

import SlideIn from './SlideIn';

/** The bio on the celebration gradient, above `children`. Each new wording eases in. */
export default function BioSpotlight({ profile, children }) {
  return (
    <Card style={styles.card}>
      <LinearGradient
        colors={gradients.header}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.stage}
      >
        <Row gap={space.md}>
          <Avatar profile={profile} size={40} />
          <Text variant="strong" color="onDark" numberOfLines={1} style={styles.name}>
            {profile.nickname}
          </Text>
          <Mark size={28} color="onDark" />
        </Row>
        <View aria-live="polite">
          <SlideIn key={profile.bio}>
            <Text color="onDark" style={styles.bio}>
              {profile.bio}
            </Text>
          </SlideIn>
        </View>
      </LinearGradient>
      <View style={styles.actions}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 0,
    padding: 0,
    borderWidth: 0,
    borderRadius: radius.sheet,
    boxShadow: shadows.raised,
  },
  stage: {
    gap: space.lg,
    padding: space.gutter,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  name: { flex: 1 },
  bio: { fontFamily: fonts.medium, fontSize: 17, lineHeight: 27 },
  actions: { padding: space.md },
});
