import { useState } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';

import { Button, Header, IconButton, Photo, Row } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';

/** A picture over the whole window: fitted at first, and pixel for pixel on request. */
export default function PhotoViewer({ onClose, ...picture }) {
  const { colors } = useTheme();
  const [room, setRoom] = useState(null);
  const [fullSize, setFullSize] = useState(null);
  const [isZoomed, setZoomed] = useState(false);
  const { width, height } = (isZoomed ? fullSize : room) ?? {};

  const controls = (
    <Row>
      <Button
        label={isZoomed ? 'Fit to screen' : 'Actual size'}
        icon={isZoomed ? 'contract-outline' : 'search-outline'}
        variant="secondary"
        compact
        disabled={!fullSize}
        onPress={() => setZoomed(!isZoomed)}
      />
      <IconButton icon="close" label="Close" onPress={onClose} />
    </Row>
  );

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={picture.label}
      onRequestClose={onClose}
    >
      <View style={[styles.fill, { backgroundColor: colors.page }]}>
        <Header wide trailing={controls} />
        <ScrollView
          tabIndex={0}
          contentContainerStyle={styles.grow}
          onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
        >
          <ScrollView horizontal tabIndex={0} contentContainerStyle={[styles.grow, styles.center]}>
            <Photo
              {...picture}
              style={{ width, height }}
              onLoad={({ source }) => setFullSize(source)}
              allowDownscaling={false}
            />
          </ScrollView>
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  center: { alignItems: 'center', justifyContent: 'center' },
});
