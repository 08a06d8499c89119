import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Photo, Touchable } from '@/components/ui';
import { radius, space } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import PhotoViewer from './PhotoViewer';

/** A picture shown uncropped, which opens at full size and is never stored on the device. */
export default function ReviewPhoto({ path, label, style }) {
  const { colors } = useTheme();
  const [isOpen, setOpen] = useState(false);
  const picture = { path, cachePolicy: 'none', contentFit: 'contain' };
  return (
    <>
      <Touchable
        aria-label={`${label}, open at full size`}
        onPress={() => setOpen(true)}
        style={style}
      >
        <Photo {...picture} style={styles.photo} />
        <View style={[styles.hint, { backgroundColor: colors.scrim }]}>
          <Icon name="expand-outline" size={14} color="onDark" />
        </View>
      </Touchable>
      {isOpen && <PhotoViewer {...picture} label={label} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1, borderRadius: radius.tile },
  hint: {
    position: 'absolute',
    right: space.sm,
    bottom: space.sm,
    padding: 6,
    borderRadius: radius.pill,
  },
});
