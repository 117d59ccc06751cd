import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radius, sizes, spacing } from '../../theme';
import { formatRupees } from '../../utils/rupees';
import { Card, Text } from '../common';

export function BalanceCard({ balance }: { balance: number }) {
  const { t } = useTranslation();
  return (
    <Card variant="dark" speechId="balance" testID="wallet-balance">
      <View style={styles.halo}>
        <View style={styles.sun} />
      </View>
      <Text tone="inverseMuted">{t('wallet.balance')}</Text>
      <Text variant="amountLarge" tone="inverse">
        {formatRupees(balance)}
      </Text>
      <Text variant="small" tone="inverseMuted">
        {t('wallet.notCash')}
      </Text>
    </Card>
  );
}

const SUN_RADIUS = sizes.tile.lg;
const HALO_WIDTH = spacing.xxxl;

const styles = StyleSheet.create({
  halo: {
    position: 'absolute',
    top: -(SUN_RADIUS + HALO_WIDTH),
    right: -(SUN_RADIUS + HALO_WIDTH),
    padding: HALO_WIDTH,
    borderRadius: radius.full,
    backgroundColor: colors.accentHalo,
  },
  sun: {
    width: SUN_RADIUS * 2,
    height: SUN_RADIUS * 2,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
});
