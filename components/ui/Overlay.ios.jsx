import { StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

// iOS presents one Modal at a time and drops a second, such as a match that arrives over a dialog.
export default function Overlay({ label, onClose, children }) {
  return (
    <FullWindowOverlay>
      <View aria-label={label} onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </FullWindowOverlay>
  );
}
