import { ActivityIndicator, Linking, View } from 'react-native';

import { Button, ListRow, Note, Row, Sheet, Text } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';

/**
 * A sheet that offers the camera or the library and hands `onPicked` up to `most` local JPEGs.
 * It stays open under the system's picker, which iOS cannot present over a closing sheet.
 */
export default function PhotoPicker({ title, cameraReason, facing, most = 1, onPicked, onClose }) {
  const { colors } = useTheme();
  const { cameraAccess, isPending, error, openCamera, openLibrary, askForCamera } = usePhotoPicker({
    facing,
    most,
    onPicked(uris) {
      onClose();
      onPicked(uris);
    },
  });

  return (
    <Sheet visible title={title} onClose={onClose}>
      {cameraAccess === 'unasked' && (
        <>
          <Note icon="camera" title="Your phone will ask about the camera">
            {cameraReason} If you say no, you can choose from your library instead.
          </Note>
          <Button label="Continue" disabled={isPending} onPress={askForCamera} />
        </>
      )}
      {cameraAccess === 'denied' && (
        <Note icon="images" title="The camera is off for Sumire">
          A photo from your library works just as well.
        </Note>
      )}
      <View>
        <ListRow
          icon="images-outline"
          label="Choose from library"
          disabled={isPending}
          onPress={openLibrary}
        />
        {cameraAccess !== 'unasked' && (
          <ListRow
            icon="camera-outline"
            label="Take a photo"
            disabled={isPending}
            onPress={openCamera}
          />
        )}
        {cameraAccess === 'denied' && (
          <ListRow
            icon="settings-outline"
            label="Allow the camera in your phone’s settings"
            onPress={() => Linking.openSettings()}
          />
        )}
      </View>
      {isPending && (
        <Row role="status">
          <ActivityIndicator aria-hidden color={colors.accent} />
          <Text variant="small" color="secondary">
            Getting your photo ready…
          </Text>
        </Row>
      )}
      {error && <Note tone="error">{error.message}</Note>}
    </Sheet>
  );
}
