import { Image } from 'expo-image';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Badge, Icon, IconTile, Photo, Text, Touchable } from '@/components/ui';
import { radius, space } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

/** A place for one photo: the server's at `path`, a local one at `uri`, or dashed while empty. */
export default function PhotoTile({ label, path, uri, caption, invalid, busy, style, ...props }) {
  const { colors } = useTheme();
  const scrim = { backgroundColor: colors.scrim };

  if (!path && !uri) {
    const borderColor = invalid ? colors.error : colors.accentLine;
    return (
      <Touchable
        aria-label={label}
        style={[styles.tile, styles.empty, { borderColor, backgroundColor: colors.inset }, style]}
        {...props}
      >
        <IconTile icon="add" />
        {Boolean(caption) && (
          <Text variant="caption" color="secondary" centered>
            {caption}
          </Text>
        )}
      </Touchable>
    );
  }

  return (
    <Touchable aria-label={label} busy={busy} style={[styles.tile, style]} {...props}>
      {path ? (
        <Photo path={path} style={StyleSheet.absoluteFill} />
      ) : (
        <Image
          source={{ uri }}
          accessibilityLabel=""
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      )}
      {Boolean(caption) && <Badge label={caption} tone="onPhoto" style={styles.caption} />}
      {busy ? (
        <ActivityIndicator
          aria-hidden
          color={colors.onDark}
          style={[StyleSheet.absoluteFill, scrim]}
        />
      ) : (
        <View style={[styles.corner, scrim]}>
          <Icon name="ellipsis-horizontal" size={14} color="onDark" />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radius.tile, overflow: 'hidden' },
  empty: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.xs,
    borderWidth: 1.5,
    borderStyle: 'dashed',
  },
  caption: { position: 'absolute', left: 6, bottom: 6 },
  corner: { position: 'absolute', top: 6, right: 6, padding: 7, borderRadius: radius.pill },
});
