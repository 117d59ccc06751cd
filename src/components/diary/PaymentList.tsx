import { useTranslation } from 'react-i18next';

import type { DiaryPayment } from '../../api/types';
import { useLanguage } from '../../contexts/LanguageContext';
import { formatDate } from '../../utils/dates';
import { preventLineBreaks } from '../../utils/lineBreaks';
import { formatRupees } from '../../utils/rupees';
import { IconTile, ListGroup, ListRow, Text } from '../common';

interface PaymentListProps {
  payments: readonly DiaryPayment[];
  onOpen: (paymentId: string) => void;
}

export function PaymentList({ payments, onOpen }: PaymentListProps) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const newestFirst = [...payments].reverse();
  return (
    <>
      <Text role="heading" variant="subtitle">
        {t('diary.entry.payments')}
      </Text>
      <ListGroup>
        {payments.length === 0 && (
          <ListRow icon="cash-outline" label={t('diary.entry.noPayments')} />
        )}
        {newestFirst.map(({ id, kind, amount, date }) => (
          <ListRow
            key={id}
            leading={
              <IconTile
                icon="cash"
                tone={kind === 'advance' ? 'info' : 'success'}
                size="sm"
                shape="circle"
              />
            }
            label={formatRupees(amount)}
            description={`${t(`diary.paymentKinds.${kind}`)} · ${preventLineBreaks(formatDate(date, language))}`}
            onPress={() => onOpen(id)}
          />
        ))}
      </ListGroup>
    </>
  );
}
