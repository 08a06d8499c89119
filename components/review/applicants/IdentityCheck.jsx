import { StyleSheet, View } from 'react-native';

import { Card, Row } from '@/components/ui';
import { space } from '@/constants/theme';
import { formatDate, fromCalendarDate } from '@/src/utils/dates';

import Fact from '../Fact';
import ReviewPhoto from '../ReviewPhoto';

/** The ID beside everything that it has to agree with. */
export default function IdentityCheck({ application: { idImages, birthDate, profile }, children }) {
  return (
    <Card title="Identity">
      <Row wrap gap={space.lg} style={styles.sides}>
        <View style={styles.document}>
          {idImages.map(({ side, url }) => (
            <ReviewPhoto key={side} path={url} label={`ID, ${side}`} style={styles.idImage} />
          ))}
        </View>
        <View style={styles.declared}>
          <Fact label="Declared date of birth" variant="section">
            {formatDate(fromCalendarDate(birthDate))}
          </Fact>
          <Fact label="Age today" variant="section">
            {profile.age}
          </Fact>
          <Row wrap>
            {profile.photos.map((path, index) => (
              <ReviewPhoto
                key={path}
                path={path}
                label={`Photo ${index + 1}`}
                style={styles.photo}
              />
            ))}
          </Row>
        </View>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  sides: { alignItems: 'flex-start' },
  document: { flexGrow: 1, flexShrink: 1, flexBasis: 300, gap: space.sm },
  declared: { width: 232, gap: space.md },
  idImage: { width: '100%', aspectRatio: 1.58 },
  photo: { width: 112, height: 140 },
});
