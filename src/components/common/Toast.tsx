import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { borderWidths, colors, radius, shadows, sizes, spacing } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A toast covers content and cannot scroll. */
const MAX_FONT_SCALE = 1.5;

const icons = {
  info: 'information-circle',
  success: 'checkmark-circle',
  error: 'alert-circle',
} as const;

export interface ToastContent {
  message: string;
  tone?: keyof typeof icons;
  action?: { label: string; onPress: () => unknown };
}

export function Toast({
  message,
  tone = 'info',
  action,
  onDismiss,
}: ToastContent & { onDismiss: () => void }) {
  const { t } = useTranslation();
  return (
    <View role="alert" testID="toast" style={styles.toast}>
      <Icon name={icons[tone]} size="lg" tone="accent" />
      <Text
        variant="small"
        tone="inverse"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </Text>
      {action ? (
        <Touchable
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
          style={styles.action}
        >
          <Text
            variant="small"
            tone="accent"
            align="center"
            bold
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {action.label}
          </Text>
        </Touchable>
      ) : (
        <Touchable aria-label={t('common.close')} onPress={onDismiss} style={styles.action}>
          <Icon name="close" tone="inverseMuted" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    paddingLeft: spacing.md,
    borderRadius: radius.input,
    borderWidth: borderWidths.thin,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: spacing.sm, paddingLeft: spacing.sm },
  action: {
    minWidth: sizes.touchTarget,
    maxWidth: '45%',
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
});
