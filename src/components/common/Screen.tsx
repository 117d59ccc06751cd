import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ReadAloudContext } from '../../speech/ReadAloudContext';
import type { SpeechItem } from '../../speech/ReadAloudPlayer';
import { useOwnReadAloudPlayer } from '../../speech/useOwnReadAloudPlayer';
import { borderWidths, colors, spacing } from '../../theme';
import { ReadAloudButton } from './ReadAloudButton';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ScrollBody } from './ScrollBody';

interface ScreenProps extends ScreenHeaderProps {
  /** Returns what the read-aloud button speaks. It is called at the tap. */
  getSpeech: () => SpeechItem[];
  /** Pinned between the header and the body. */
  subheader?: ReactNode;
  /** Docked at the bottom and above the keyboard. */
  footer?: ReactNode;
  /** False when the body scrolls by itself, as PagedListView does. */
  scroll?: boolean;
  /** Enables pull to refresh on a scrolling body. */
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

export function Screen({
  getSpeech,
  subheader,
  footer,
  scroll = true,
  onRefresh,
  children,
  headerRight,
  ...headerProps
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const player = useOwnReadAloudPlayer();
  const [footerHeight, setFooterHeight] = useState(0);
  // The tab bar already covers the bottom inset.
  const bottomInset = useContext(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;

  return (
    <ReadAloudContext value={player}>
      <View
        style={[styles.screen, { paddingTop: insets.top, paddingBottom: footer ? 0 : bottomInset }]}
      >
        <ScreenHeader
          {...headerProps}
          headerRight={
            <>
              <ReadAloudButton player={player} getSpeech={getSpeech} />
              {headerRight}
            </>
          }
        />
        {subheader ? <View style={styles.subheader}>{subheader}</View> : null}
        {scroll ? (
          <ScrollBody footerHeight={footer ? footerHeight : 0} onRefresh={onRefresh}>
            {children}
          </ScrollBody>
        ) : (
          <View style={styles.body}>{children}</View>
        )}
        {footer ? (
          <KeyboardStickyView offset={{ opened: bottomInset }}>
            <View
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
              style={[styles.footer, { paddingBottom: spacing.lg + bottomInset }]}
            >
              {footer}
            </View>
          </KeyboardStickyView>
        ) : null}
      </View>
    </ReadAloudContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  subheader: { gap: spacing.sm, paddingHorizontal: spacing.page, paddingVertical: spacing.xs },
  body: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.md,
    borderTopWidth: borderWidths.thin,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
});
