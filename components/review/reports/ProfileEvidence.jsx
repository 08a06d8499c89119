import { StyleSheet, View } from 'react-native';

import TraitList from '@/components/profile/TraitList';
import { Card, Row } from '@/components/ui';
import { space } from '@/constants/theme';

import Fact from '../Fact';
import ReviewPhoto from '../ReviewPhoto';
import Removable, { RemovalControl } from './Removable';

const TYPED_ANSWER_LABELS = {
  favourite: 'A favourite',
  workHighlight: 'The best part of a working day',
  wish: 'Would love to try',
};

export default function ProfileEvidence({ evidence: { profile, photoIds, typedAnswers } }) {
  return (
    <Card title="Profile">
      <Row wrap>
        {photoIds.map((id, index) => (
          <View key={id} style={styles.tile}>
            <ReviewPhoto
              path={profile.photos[index]}
              label={`Photo ${index + 1}`}
              style={styles.photo}
            />
            <View style={styles.onPhoto}>
              <RemovalControl kind="photo" id={id} what={`photo ${index + 1}`} />
            </View>
          </View>
        ))}
      </Row>
      <Removable kind="nickname" what="the nickname">
        <Fact label="Nickname">{profile.nickname}</Fact>
      </Removable>
      <Removable kind="bio" what="the bio">
        <Fact label="Bio">{profile.bio}</Fact>
      </Removable>
      {typedAnswers.map(({ key, text }) => (
        <Removable key={key} kind="typed_answer" id={key} what={`the answer “${text}”`}>
          <Fact label={TYPED_ANSWER_LABELS[key]}>{text}</Fact>
        </Removable>
      ))}
      <Fact label="Age and date area">
        {profile.age} · {profile.area.label}
      </Fact>
      <TraitList traits={[...profile.hobbies, profile.workAttitude, ...profile.cuisines]} />
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { width: '48%', maxWidth: 160 },
  photo: { width: '100%', aspectRatio: 0.8 },
  onPhoto: { position: 'absolute', top: space.sm, right: space.sm },
});
