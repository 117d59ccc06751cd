import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Notice,
  PagedListView,
  Screen,
  Skeleton,
  SkeletonCards,
  Text,
} from '../../components/common';
import { BalanceCard } from '../../components/wallet/BalanceCard';
import { InviteCard } from '../../components/wallet/InviteCard';
import { TransactionRow } from '../../components/wallet/TransactionRow';
import { useLanguage } from '../../contexts/LanguageContext';
import { useWallet } from '../../hooks/useWallet';
import { describeRupees } from '../../speech/jobSpeech';
import type { SpeechItem } from '../../speech/ReadAloudPlayer';
import { radius, sizes, spacing } from '../../theme';
import { describeMissingData } from '../../utils/errorText';

const BALANCE_SKELETON_HEIGHT = sizes.tile.xl + spacing.xl * 2;

export function WalletScreen() {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { summary, transactions } = useWallet();

  function getSpeech(): SpeechItem[] {
    if (!summary) {
      const status = describeMissingData(transactions.error, t);
      return [{ text: t('wallet.title') }, { text: status }];
    }
    return [
      {
        id: 'balance',
        text: t('wallet.speech.balance', { amount: describeRupees(summary.balance, language) }),
      },
      { id: 'balance', text: t('wallet.notCash') },
      { id: 'invite', text: t('wallet.invite.joined', { count: summary.referralCount }) },
      { id: 'invite', text: t('wallet.speech.invite') },
      ...(transactions.items ?? []).map(({ id, type, amount }) => ({
        id,
        text: `${t(`wallet.types.${type}`)}, ${describeRupees(amount, language)}`,
      })),
    ];
  }

  return (
    <Screen title={t('wallet.title')} getSpeech={getSpeech} scroll={false}>
      <PagedListView
        list={transactions}
        getItemId={({ id }) => id}
        renderItem={({ item }) => <TransactionRow transaction={item} />}
        header={
          summary && (
            <>
              <BalanceCard balance={summary.balance} />
              <InviteCard {...summary} />
              <Text role="heading" variant="subtitle">
                {t('wallet.history')}
              </Text>
            </>
          )
        }
        skeleton={
          <View style={styles.skeleton}>
            <Skeleton height={BALANCE_SKELETON_HEIGHT} borderRadius={radius.highlight} />
            <SkeletonCards count={2} />
          </View>
        }
        empty={
          <Notice icon="receipt" title={t('wallet.emptyTitle')}>
            {t('wallet.emptyMessage')}
          </Notice>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
});
