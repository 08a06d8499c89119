import { useState } from 'react';
import { StyleSheet } from 'react-native';

import PhotoPicker from '@/components/photos/PhotoPicker';
import PhotoTile from '@/components/photos/PhotoTile';
import { Button, Note } from '@/components/ui';
import TwoColumns from '@/components/ui/TwoColumns';

import CheckCard from './CheckCard';

/** Picks photos of an ID. `sides` holds the local address of its `front` and `back`. */
export default function IdCheck({ sides, isMissing, onChange }) {
  const [picking, setPicking] = useState(null);

  const tile = (side) => ({
    label: `${sides[side] ? 'Replace' : 'Add'} the ${side} of your ID`,
    uri: sides[side],
    style: styles.tile,
    onPress: () => setPicking(side),
  });

  return (
    <CheckCard
      icon="id-card-outline"
      title="Photo ID"
      explanation="A driving licence, passport or residence card, with your face and date of birth easy to read."
      isReady={Boolean(sides.front)}
    >
      <TwoColumns>
        <PhotoTile caption="Front" invalid={isMissing} {...tile('front')} />
        <PhotoTile caption={sides.back ? 'Back' : 'Back (optional)'} {...tile('back')} />
      </TwoColumns>
      {sides.back && (
        <Button
          compact
          variant="plain"
          label="Remove the back"
          onPress={() => onChange({ front: sides.front })}
        />
      )}
      <Note icon="lock-closed" title="Only our reviewers see your ID">
        It’s never shown to members, and we delete it 30 days after our decision.
      </Note>
      {picking && (
        <PhotoPicker
          title={`The ${picking} of your ID`}
          cameraReason="Sumire uses it only to photograph your ID for our reviewers."
          facing="back"
          onPicked={([uri]) => onChange({ ...sides, [picking]: uri })}
          onClose={() => setPicking(null)}
        />
      )}
    </CheckCard>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minHeight: 100 },
});
