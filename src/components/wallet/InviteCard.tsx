import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Share, StyleSheet, View } from 'react-native';

import type { Wallet } from '../../api/types';
import { useToast } from '../../contexts/ToastContext';
import { useServiceInfo } from '../../hooks/useServiceInfo';
import { borderWidths, colors, radius, spacing } from '../../theme';
import { formatRupees } from '../../utils/rupees';
import { ButtonPair, Card, IconTile, StatusPill, Text } from '../common';

type InviteCardProps = Pick<Wallet, 'inviteCode' | 'inviteUrl' | 'referralCount'>;

export function InviteCard({ inviteCode, inviteUrl, referralCount }: InviteCardProps) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const reward = useServiceInfo().data?.referralRewardRupees ?? 0;
  const linkPrefix = inviteUrl.replace(/^https?:\/\//, '').slice(0, -inviteCode.length);

  function showFailure() {
    showToast({ message: t('wallet.invite.failed', { code: inviteCode }), tone: 'error' });
  }

  function copyLink() {
    const showSuccess = () => showToast({ message: t('wallet.invite.copied'), tone: 'success' });
    setStringAsync(inviteUrl).then(showSuccess, showFailure);
  }

  function shareLink() {
    const message = t('wallet.invite.message', { code: inviteCode, url: inviteUrl });
    Share.share({ message }).catch(showFailure);
  }

  return (
    <Card speechId="invite">
      <View style={styles.heading}>
        <IconTile icon="people" tone="waiting" shape="circle" />
        <View style={styles.headingText}>
          <Text role="heading" variant="subtitle">
            {t('wallet.invite.title')}
          </Text>
          <Text variant="small" tone="muted">
            {t('wallet.invite.joined', { count: referralCount })}
          </Text>
        </View>
      </View>
      {reward > 0 && (
        <StatusPill
          tone="success"
          icon="gift"
          label={t('wallet.invite.reward', { amount: formatRupees(reward) })}
        />
      )}
      <View style={styles.link}>
        <Text selectable variant="small" tone="muted" testID="invite-link">
          {linkPrefix}
          <Text bold tone="default">
            {inviteCode}
          </Text>
        </Text>
      </View>
      <ButtonPair
        size="medium"
        first={{
          label: t('wallet.invite.copy'),
          icon: 'copy-outline',
          variant: 'secondary',
          onPress: copyLink,
        }}
        second={{ label: t('wallet.invite.share'), icon: 'share-social', onPress: shareLink }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  headingText: { flex: 1 },
  link: {
    padding: spacing.md,
    borderRadius: radius.button,
    borderWidth: borderWidths.thin,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    backgroundColor: colors.page,
  },
});
