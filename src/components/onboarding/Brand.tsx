import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { logoImage, sizes, spacing } from '../../theme';
import { Text } from '../common';

export function Brand() {
  const { t } = useTranslation();
  return (
    <View style={styles.brand}>
      <Image source={logoImage} style={styles.logo} />
      <Text variant="headline" allowFontScaling={false}>
        {t('common.appName')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  logo: { width: sizes.tile.md, height: sizes.tile.md },
});
