import { useTranslation } from 'react-i18next';

import { useDiaryDue } from '../../hooks/useDiary';
import { formatRupees } from '../../utils/rupees';
import { ListRow } from '../common';

export function DiaryRow({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const due = useDiaryDue();
  const value = due > 0 ? t('diary.due.amount', { amount: formatRupees(due) }) : undefined;
  return (
    <ListRow icon="calendar-outline" label={t('diary.title')} value={value} onPress={onPress} />
  );
}
