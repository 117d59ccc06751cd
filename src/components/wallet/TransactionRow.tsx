import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { WalletTransaction } from '../../api/types';
import { useLanguage } from '../../contexts/LanguageContext';
import { formatDate, getIndiaDate } from '../../utils/dates';
import { formatRupees } from '../../utils/rupees';
import { Card, IconTile, ListRow, Text } from '../common';

const ICONS = { joining_bonus: 'gift', referral: 'person-add' } as const;

export const TransactionRow = memo(function TransactionRow({
  transaction,
}: {
  transaction: WalletTransaction;
}) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  return (
    <Card variant="rows" speechId={transaction.id} testID="wallet-transaction">
      <ListRow
        leading={
          <IconTile icon={ICONS[transaction.type]} tone="success" size="sm" shape="circle" />
        }
        label={t(`wallet.types.${transaction.type}`)}
        description={formatDate(getIndiaDate(transaction.createdAt), language)}
        trailing={
          <Text variant="amountSmall" tone="success" maxFontSizeMultiplier={1.4}>
            +{formatRupees(transaction.amount)}
          </Text>
        }
      />
    </Card>
  );
});
