import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SpeechItem } from '../../speech/ReadAloudPlayer';
import { spacing } from '../../theme';
import { Button } from './Button';
import type { SheetProps } from './Sheet';
import { SpokenSheet } from './SpokenSheet';
import { Text } from './Text';

interface ConfirmSheetProps extends Pick<SheetProps, 'visible' | 'onClose' | 'title'> {
  message?: string;
  children?: ReactNode;
  confirmLabel: string;
  /** Defaults to "Not now". */
  cancelLabel?: string;
  /** The caller hides the sheet. */
  onConfirm: () => void;
  destructive?: boolean;
  loading?: boolean;
  /** Defaults to the title and the message. */
  getSpeech?: () => SpeechItem[];
}

export function ConfirmSheet({
  message,
  children,
  confirmLabel,
  cancelLabel,
  onConfirm,
  destructive,
  loading,
  getSpeech,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  const getDefaultSpeech = () => [{ text: sheetProps.title }, { text: message ?? '' }];
  return (
    <SpokenSheet {...sheetProps} getSpeech={getSpeech ?? getDefaultSpeech}>
      {message ? <Text tone="secondary">{message}</Text> : null}
      {children}
      <View style={styles.actions}>
        <Button
          label={confirmLabel}
          variant={destructive ? 'danger' : 'primary'}
          loading={loading}
          onPress={onConfirm}
        />
        <Button
          label={cancelLabel ?? t('common.notNow')}
          variant="secondary"
          onPress={sheetProps.onClose}
        />
      </View>
    </SpokenSheet>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm, marginTop: spacing.xs },
});
