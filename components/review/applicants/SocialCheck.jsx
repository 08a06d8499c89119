import { Linking, StyleSheet, View } from 'react-native';

import { Card, Icon, Row, Touchable } from '@/components/ui';
import { sizes, space } from '@/constants/theme';

import Fact from '../Fact';

export default function SocialCheck({ application: { socialUrl, socialCode }, children }) {
  return (
    <Card title="Social account">
      <Row wrap gap={space.lg}>
        <Touchable role="link" onPress={() => Linking.openURL(socialUrl)} style={styles.link}>
          <Icon name="open-outline" color="accent" />
          <View style={styles.address}>
            <Fact label="The address they gave" color="accent" selectable={false}>
              {socialUrl}
            </Fact>
          </View>
        </Touchable>
        <View style={styles.code}>
          <Fact label="Code to look for" variant="section">
            {socialCode}
          </Fact>
        </View>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  link: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 300,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.touch,
  },
  address: { flex: 1 },
  code: { width: 232 },
});
