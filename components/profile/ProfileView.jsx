import { StyleSheet, View } from 'react-native';

import { Card, Row, Text } from '@/components/ui';
import { radius, space } from '@/constants/theme';

import PhotoPager from './PhotoPager';
import ProfileHeadline from './ProfileHeadline';
import TraitList from './TraitList';

function Traits({ title, traits }) {
  const inCommon = traits.filter(({ shared }) => shared).length;
  return (
    <View style={styles.traits}>
      <Row style={styles.traitsHeading}>
        <Text heading variant="eyebrow" color="accent">
          {title}
        </Text>
        {inCommon > 0 && (
          <Text variant="caption" color="quiet">
            {traits.length > 1 ? `${inCommon} in common` : 'Same as you'}
          </Text>
        )}
      </Row>
      <TraitList large traits={traits} />
    </View>
  );
}

/**
 * A whole profile as others see it, for the body of a scrolling Screen.
 * `children` go under the photos, and `bioActions` under the bio.
 */
export default function ProfileView({ profile, bioActions, children }) {
  return (
    <View style={styles.profile}>
      <PhotoPager profile={profile} style={styles.photos}>
        <ProfileHeadline profile={profile} />
      </PhotoPager>
      {children}
      {Boolean(profile.bio || bioActions) && (
        <Card title="About">
          <Text>{profile.bio}</Text>
          {bioActions}
        </Card>
      )}
      <Card style={styles.details}>
        <Traits title="Free time" traits={profile.hobbies} />
        <Traits title="Work is about" traits={[profile.workAttitude]} />
        <Traits title="At the table" traits={profile.cuisines} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  profile: { gap: space.lg },
  photos: { width: '100%', aspectRatio: 0.9, borderRadius: radius.sheet },
  details: { gap: space.xl },
  traits: { gap: space.md },
  traitsHeading: { justifyContent: 'space-between' },
});
