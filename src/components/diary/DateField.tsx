import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../contexts/LanguageContext';
import { formatDay } from '../../utils/dates';
import { ListGroup, ListRow, Sheet } from '../common';
import { MonthCalendar } from './MonthCalendar';

export function DateField({
  value,
  onChange,
}: {
  value: string;
  onChange: (date: string) => void;
}) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('diary.payment.date');
  return (
    <>
      <ListGroup>
        <ListRow
          icon="calendar-outline"
          label={label}
          value={formatDay(value, language)}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      <Sheet visible={isOpen} onClose={() => setIsOpen(false)} title={label}>
        <MonthCalendar
          initialDate={value}
          marks={new Map([[value, 'selected']])}
          onPressDay={(date) => {
            onChange(date);
            setIsOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}
