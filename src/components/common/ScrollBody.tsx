import { createContext, useCallback, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { useRefreshControl } from '../../hooks/useRefreshControl';
import { sizes, spacing } from '../../theme';

// Keeps a field's error, or the first search result, visible below the focused field.
const KEYBOARD_CLEARANCE = sizes.listRow + spacing.lg;

/** Scrolls the enclosing ScrollBody to a view inside it. */
export const ScrollToViewContext = createContext<((view: View | null) => void) | null>(null);

interface ScrollBodyProps {
  footerHeight: number;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

export function ScrollBody({ footerHeight, onRefresh, children }: ScrollBodyProps) {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const refreshControl = useRefreshControl(onRefresh);

  const scrollToView = useCallback((view: View | null) => {
    if (!view || !contentRef.current) return;
    view.measureLayout(contentRef.current, (_x, y) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, y - spacing.xxxl) }),
    );
  }, []);

  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      bottomOffset={footerHeight + KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      // Without it, scrolling up in an Android form sheet drags the sheet away.
      nestedScrollEnabled
      refreshControl={refreshControl}
      style={styles.scrollView}
      contentContainerStyle={styles.container}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.page, paddingTop: spacing.sm },
});
