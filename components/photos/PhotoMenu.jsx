import { StyleSheet, View } from 'react-native';

import { ListRow, Note, Photo, Sheet } from '@/components/ui';
import { radius } from '@/constants/theme';
import { useProfileChange } from '@/hooks/useProfileChange';
import { profileApi } from '@/src/api/profile';

const movesFrom = (place, count) =>
  [
    place > 0 && { to: 0, icon: 'star-outline', label: 'Make it my main photo' },
    place > 1 && { to: place - 1, icon: 'arrow-back', label: 'Move earlier' },
    place < count - 1 && { to: place + 1, icon: 'arrow-forward', label: 'Move later' },
  ].filter(Boolean);

/** A sheet that moves or removes one `photo` of `photos`. */
export default function PhotoMenu({ photo, photos, onClose }) {
  const { mutate, isPending, error } = useProfileChange((change) => change());
  const place = photos.indexOf(photo);

  function moveTo(to) {
    const ids = photos.filter((other) => other !== photo).map(({ id }) => id);
    ids.splice(to, 0, photo.id);
    return profileApi.orderPhotos(ids);
  }

  const action = (change) => ({
    needsConnection: true,
    disabled: isPending,
    onPress: () => mutate(change, { onSuccess: onClose }),
  });

  return (
    <Sheet visible title={`Photo ${place + 1} of ${photos.length}`} onClose={onClose}>
      <Photo path={photo.url} style={styles.preview} />
      <View>
        {movesFrom(place, photos.length).map(({ to, icon, label }) => (
          <ListRow key={label} icon={icon} label={label} {...action(() => moveTo(to))} />
        ))}
        <ListRow
          danger
          icon="trash-outline"
          label="Remove photo"
          {...action(() => profileApi.removePhoto(photo.id))}
        />
      </View>
      {error && <Note tone="error">{error.message}</Note>}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { alignSelf: 'center', width: 126, height: 140, borderRadius: radius.tile },
});
