import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { sizes, spacing } from '../../theme';

// Clears the tab bar and a footer with one button.
const BOTTOM_OFFSET = sizes.primaryButton + spacing.xxxl + spacing.sm;

/** Positions a toast above the screens and the keyboard. */
export function ToastOverlay({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const toast = (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.position, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      {children}
    </KeyboardStickyView>
  );
  if (Platform.OS !== 'ios') return toast;

  // iOS presents a modal screen above the app's root view.
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {toast}
    </FullWindowOverlay>
  );
}

const styles = StyleSheet.create({
  position: { position: 'absolute', left: spacing.page, right: spacing.page },
});
