import { StyleSheet, View } from 'react-native';

import { Icon, Row, Text } from '@/components/ui';
import { fonts, space } from '@/constants/theme';

const BADGES = {
  age_verified: { label: 'Age verified', icon: 'shield-checkmark' },
  social_verified: { label: 'Social verified', icon: 'checkmark-circle' },
};

/** Name, age, date area and badges, for the shade of a photo. `lines` limits a long name. */
export default function ProfileHeadline({ profile, lines }) {
  const { nickname, age, area, badges } = profile;
  const facts = [{ label: area.label, icon: 'location' }, ...badges.map((key) => BADGES[key])];

  return (
    <View>
      <Row accessible role="heading" aria-label={`${nickname}, ${age}`} style={styles.name}>
        <Text variant="title" color="onDark" numberOfLines={lines} style={styles.nickname}>
          {nickname}
        </Text>
        <Text variant="title" color="onDarkSoft" style={styles.age}>
          {age}
        </Text>
      </Row>
      <Row wrap style={styles.facts}>
        {facts.map(({ label, icon }) => (
          <Row key={label} gap={space.xs}>
            <Icon name={icon} size={14} color="onDarkSoft" />
            <Text variant="caption" color="onDark">
              {label}
            </Text>
          </Row>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  name: { alignItems: 'flex-end' },
  nickname: { flexShrink: 1, minWidth: 0 },
  age: { flexShrink: 0, fontFamily: fonts.regular },
  facts: { columnGap: space.md, rowGap: 2 },
});
