import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon, Row, Text } from '@/components/ui';
import { fonts, space } from '@/constants/theme';
import { countCharacters } from '@/src/utils/characters';

const BADGES = {
  age_verified: { label: 'Age verified', icon: 'shield-checkmark' },
  social_verified: { label: 'Social verified', icon: 'checkmark-circle' },
};

const NARROW_SCREEN = 390;
const LONG_NICKNAME = 10;

function Fact({ icons, label, spoken }) {
  return (
    <Row gap={space.xs} {...(spoken && { accessible: true, role: 'img', 'aria-label': spoken })}>
      {icons.map((icon) => (
        <Icon key={icon} name={icon} size={14} color="onDarkSoft" />
      ))}
      <Text variant="caption" color="onDark">
        {label}
      </Text>
    </Row>
  );
}

/** Name, age, date area and badges, kept low so that they cover little of the photo behind. */
export default function ProfileHeadline({ profile, lines }) {
  const { nickname, age, area } = profile;
  const badges = profile.badges.map((key) => BADGES[key]);
  const isCrowded = useWindowDimensions().width < NARROW_SCREEN && badges.length > 1;
  const variant = countCharacters(nickname) > LONG_NICKNAME ? 'section' : 'title';

  return (
    <View>
      <Row accessible role="heading" aria-label={`${nickname}, ${age}`} style={styles.name}>
        <Text variant={variant} color="onDark" numberOfLines={lines} style={styles.nickname}>
          {nickname}
        </Text>
        <Text variant={variant} color="onDarkSoft" style={styles.age}>
          {age}
        </Text>
      </Row>
      <Row wrap style={styles.facts}>
        <Fact icons={['location']} label={area.label} />
        {isCrowded ? (
          <Fact
            icons={badges.map(({ icon }) => icon)}
            label="Verified"
            spoken={badges.map(({ label }) => label).join(', ')}
          />
        ) : (
          badges.map(({ icon, label }) => <Fact key={label} icons={[icon]} label={label} />)
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  name: { alignItems: 'flex-end' },
  nickname: { flexShrink: 1, minWidth: 0 },
  age: { flexShrink: 0, fontFamily: fonts.regular },
  facts: { columnGap: 10, rowGap: 2 },
});
