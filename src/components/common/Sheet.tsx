import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ActionSheet, { ScrollView, type ActionSheetRef } from 'react-native-actions-sheet';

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
  return visible ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ onClose, title, headerRight, children }: Omit<SheetProps, 'visible'>) {
  const { t } = useTranslation();
  const sheetRef = useRef<ActionSheetRef>(null);

  useEffect(() => sheetRef.current?.show(), []);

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
