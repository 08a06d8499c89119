import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Note, Text } from '@/components/ui';
import TwoColumns from '@/components/ui/TwoColumns';
import { usePhotoUploads } from '@/hooks/usePhotoUploads';

import PhotoMenu from './PhotoMenu';
import PhotoPicker from './PhotoPicker';
import PhotoTile from './PhotoTile';

/** One's own photos in `limit` places, to add to, reorder and remove. Each change is saved at once. */
export default function PhotoGrid({ photos, limit }) {
  const { uploading, error, upload, retry } = usePhotoUploads();
  const [isPicking, setPicking] = useState(false);
  const [openId, setOpenId] = useState(null);
  const openPhoto = photos.find(({ id }) => id === openId);

  function tileAt(place) {
    const name = place === 0 ? 'main photo' : `photo ${place + 1}`;
    const photo = photos[place];
    if (photo)
      return { label: `Change ${name}`, path: photo.url, onPress: () => setOpenId(photo.id) };

    const uri = uploading[place - photos.length];
    if (uri) return { label: `Uploading ${name}`, uri, busy: true };

    return {
      label: `Add ${name}`,
      needsConnection: true,
      disabled: uploading.length > 0,
      onPress: () => setPicking(true),
    };
  }

  return (
    <>
      {error && (
        <Note
          tone="error"
          title="That photo wasn’t added"
          action={<Button compact variant="secondary" label="Try again" onPress={retry} />}
        >
          {error.message}
        </Note>
      )}
      <TwoColumns>
        {Array.from({ length: limit }, (_, place) => (
          <PhotoTile
            key={place}
            caption={place === 0 && 'Main photo'}
            style={styles.tile}
            {...tileAt(place)}
          />
        ))}
      </TwoColumns>
      {photos.length > 0 && (
        <Text variant="caption" color="quiet" centered>
          Tap a photo to move or remove it.
        </Text>
      )}
      {isPicking && (
        <PhotoPicker
          title="Add a photo"
          cameraReason="Sumire uses it only to take this photo for your profile."
          facing="front"
          most={limit - photos.length}
          onPicked={upload}
          onClose={() => setPicking(false)}
        />
      )}
      {openPhoto && <PhotoMenu photo={openPhoto} photos={photos} onClose={() => setOpenId(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  tile: { width: '100%', aspectRatio: 0.9 },
});
