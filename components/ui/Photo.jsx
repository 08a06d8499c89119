import { Image } from 'expo-image';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useConnection } from '@/contexts/ConnectionContext';
import { useSession } from '@/contexts/SessionContext';
import { useTheme } from '@/contexts/ThemeContext';
import { apiUrl } from '@/src/api/apiUrl';
import { bearerHeader } from '@/src/api/client';

import Icon from './Icon';

/**
 * A picture from our server, fetched with the session's token. Without a `label` it is decoration.
 * `style` sizes the frame; other props go to expo-image.
 */
export default function Photo({ path, label, placeholderIcon = 'image-outline', style, ...props }) {
  const { colors } = useTheme();
  const { token } = useSession();
  const { isOffline } = useConnection();
  const [failedPath, setFailedPath] = useState(null);
  const source = useMemo(
    () => ({ uri: apiUrl + path, headers: bearerHeader(token) }),
    [path, token],
  );
  // Taking a failed picture down while offline makes it load afresh when the connection returns.
  const isWaiting = isOffline && failedPath === path;

  return (
    <View
      {...(label
        ? { accessible: true, role: 'img', 'aria-label': label }
        : { 'aria-hidden': true })}
      style={[styles.frame, { backgroundColor: colors.accentTint }, style]}
    >
      <Icon name={placeholderIcon} size={24} color="accentLine" />
      {Boolean(path && token) && !isWaiting && (
        <Image
          source={source}
          accessibilityLabel=""
          contentFit="cover"
          cachePolicy="memory-disk"
          recyclingKey={path}
          loading="eager"
          draggable={false}
          onError={() => setFailedPath(path)}
          style={StyleSheet.absoluteFill}
          {...props}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
