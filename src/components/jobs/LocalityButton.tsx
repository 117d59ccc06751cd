import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import { Icon, Text, Touchable } from '../common';

const MAX_FONT_SCALE = 1.4;

interface LocalityButtonProps {
  locality: string;
  jobCount: { count: number; capped: boolean } | undefined;
}

/** The heading of the Jobs screen. It opens the location picker. */
export function LocalityButton({ locality, jobCount }: LocalityButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const caption = jobCount?.count
    ? t(jobCount.capped ? 'jobs.cappedCountNear' : 'jobs.countNear', { count: jobCount.count })
    : t('jobs.near');

  return (
    <Touchable
      aria-label={`${caption} ${locality}, ${t('jobs.changeLocation')}`}
      onPress={() => navigation.navigate('ChangeLocation')}
      style={styles.button}
    >
      <Text variant="small" tone="muted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {caption}
      </Text>
      <View style={styles.row}>
        <Text
          variant="title"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.locality}
        >
          {locality}
        </Text>
        <Icon name="chevron-down" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  locality: { flexShrink: 1 },
});
