import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, sizes, space } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import IconButton from './IconButton';
import Overlay from './Overlay';
import Scrim from './Scrim';
import Text from './Text';

// The library's own background and handle announce themselves as sliders.
const Background = ({ style }) => <View style={[style, styles.background]} />;

function Handle() {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.outline }]} />;
}

/** As tall as its content. For typing, use ConfirmDialog, which keeps clear of the keyboard. */
export default function Sheet({ visible, onClose, title, hideTitle, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (visible) Keyboard.dismiss();
  }, [visible]);

  if (!visible) return null;

  return (
    <Overlay label={title} onClose={onClose}>
      <GestureHandlerRootView style={styles.fill}>
        <Scrim onPress={onClose} />
        {/* Focus lands here. Inside a sheet that is still rising, it would scroll the page. */}
        <View tabIndex={-1} style={styles.column}>
          <BottomSheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            enablePanDownToClose
            topInset={insets.top + space.md}
            backgroundComponent={Background}
            backgroundStyle={{ backgroundColor: colors.card }}
            handleComponent={Handle}
            onClose={onClose}
          >
            <BottomSheetScrollView>
              <View style={[styles.content, { paddingBottom: insets.bottom + space.gutter }]}>
                {!hideTitle && (
                  <Text heading variant="section" style={styles.title}>
                    {title}
                  </Text>
                )}
                {children}
                <IconButton
                  icon="close"
                  label="Close"
                  variant="plain"
                  onPress={onClose}
                  style={styles.close}
                />
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
      </GestureHandlerRootView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    pointerEvents: 'box-none',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  background: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  handle: { alignSelf: 'center', width: 36, height: 4, marginTop: 10, borderRadius: radius.pill },
  content: { gap: space.md, paddingHorizontal: space.gutter, paddingTop: space.sm },
  title: { paddingRight: sizes.touch },
  close: { position: 'absolute', top: 0, right: space.sm },
});
