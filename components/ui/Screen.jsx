import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import Column from './Column';
import Header from './Header';
import OfflineBanner from './OfflineBanner';

/**
 * The frame of every screen: a header (Header's props, or your own `header`), the offline banner,
 * a body that scrolls, and a `footer` that stays above the keyboard and the home bar.
 * Use `scroll={false}` when the body is a list of its own.
 */
export default function Screen({
  header,
  backdrop,
  footer,
  scroll = true,
  scrollRef,
  narrow,
  wide,
  contentStyle,
  children,
  ...headerProps
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const width = { narrow, wide };
  const bodyInset = { paddingBottom: footer ? 0 : insets.bottom };

  return (
    <View role="main" style={[styles.fill, { backgroundColor: colors.page }]}>
      {backdrop}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header ?? <Header {...width} {...headerProps} />}
        <OfflineBanner />
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            // Lets a keyboard scroll a screen that has nothing else to focus.
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.grow, bodyInset]}
          >
            <Column {...width} style={[styles.grow, styles.body, styles.scrolled, contentStyle]}>
              {children}
            </Column>
          </ScrollView>
        ) : (
          <Column {...width} style={[styles.fill, styles.body, bodyInset, contentStyle]}>
            {children}
          </Column>
        )}
        {footer && (
          <Column {...width} style={[styles.footer, { paddingBottom: insets.bottom + space.md }]}>
            {footer}
          </Column>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  body: { gap: space.lg, paddingTop: space.md },
  scrolled: { paddingBottom: space.xl },
  footer: { gap: space.md, paddingTop: space.md },
});
