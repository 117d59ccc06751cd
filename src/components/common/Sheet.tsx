import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import ActionSheet, { ScrollView, type ActionSheetRef } from 'react-native-actions-sheet';
import {
  initialWindowMetrics,
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { colors, opacities, radius, sizes, spacing } from '../../theme';
import { ScrollToViewContext } from './ScrollBody';
import { Text } from './Text';

export interface SheetProps {
  visible: boolean;
  /** Called when the user dismisses the sheet by dragging, tapping outside or Android's back. */
  onClose: () => void;
  title: string;
  /** Rendered beside the title. */
  headerRight?: ReactNode;
  children: ReactNode;
}

export function Sheet({ visible, ...props }: SheetProps) {
  const insets = useSafeAreaInsets();
  if (!visible) return null;
  return (
    // A sheet covers the window, also where the offline banner has taken the top inset.
    <SafeAreaInsetsContext
      value={{ ...insets, top: initialWindowMetrics?.insets.top ?? insets.top }}
    >
      <OpenSheet {...props} />
    </SafeAreaInsetsContext>
  );
}

function OpenSheet({ onClose, title, headerRight, children }: Omit<SheetProps, 'visible'>) {
  const { t } = useTranslation();
  const sheetRef = useRef<ActionSheetRef>(null);

  useEffect(() => {
    // The library measures only a keyboard that opens later, so an open one would cover the sheet.
    Keyboard.dismiss();
    sheetRef.current?.show();
  }, []);

  return (
    <ActionSheet
      ref={sheetRef}
      gestureEnabled
      onClose={() => onClose()}
      backdropProps={{ 'aria-label': t('common.close') }}
      overlayColor={colors.scrim}
      defaultOverlayOpacity={opacities.scrim}
      containerStyle={styles.sheet}
      indicatorStyle={styles.handle}
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <View style={styles.header}>
          <Text role="heading" variant="title" style={styles.title}>
            {title}
          </Text>
          {headerRight}
        </View>
        <ScrollToViewContext value={null}>{children}</ScrollToViewContext>
      </ScrollView>
    </ActionSheet>
  );
}

const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    width: sizes.chip,
    height: sizes.progressBar,
    marginTop: spacing.md,
    backgroundColor: colors.borderStrong,
  },
  content: { gap: spacing.md, padding: spacing.xl, paddingTop: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
