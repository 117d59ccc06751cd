import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { PaymentKind } from '../../api/types';
import { Button, DiscardChangesSheet, Screen, SegmentedControl } from '../../components/common';
import { AmountField } from '../../components/diary/AmountField';
import { DateField } from '../../components/diary/DateField';
import { DeleteButton } from '../../components/diary/DeleteButton';
import { getTotalDue } from '../../diary/totals';
import { useDiary } from '../../hooks/useDiary';
import { useDiaryForm } from '../../hooks/useDiaryForm';
import type { RootScreenProps } from '../../navigation/types';
import { getIndiaDate } from '../../utils/dates';
import { parseWholeNumber } from '../../utils/digits';
import { formatRupees } from '../../utils/rupees';

const PAYMENT_KINDS: readonly PaymentKind[] = ['payment', 'advance'];
const AMOUNT_RANGE = { min: 1, max: 999_999 };

export function DiaryPaymentScreen({ navigation, route }: RootScreenProps<'DiaryPayment'>) {
  const { t } = useTranslation();
  const { entryId } = route.params;
  const entry = useDiary().items?.find(({ id }) => id === entryId);
  const [payment] = useState(entry?.payments.find(({ id }) => id === route.params.paymentId));
  const [paymentId] = useState(() => payment?.id ?? randomUUID());
  const { storeCommand, isStored } = useDiaryForm(() => navigation.goBack());
  const { control, handleSubmit, setValue, formState } = useForm({
    defaultValues: {
      kind: payment?.kind ?? 'payment',
      amount: String(payment?.amount ?? ''),
      date: payment?.date ?? getIndiaDate(),
    },
  });
  const due = entry ? getTotalDue([entry]) : 0;

  const savePayment = handleSubmit((values) => {
    const input = { ...values, amount: parseWholeNumber(values.amount) };
    return storeCommand({ type: 'saveDiaryPayment', entryId, paymentId, input });
  });

  return (
    <Screen
      title={t(payment ? 'diary.payment.editTitle' : 'diary.entry.addPayment')}
      onBack={navigation.goBack}
      getSpeech={() => [{ text: t('diary.speech.payment') }]}
      footer={<Button label={t('common.save')} onPress={() => savePayment()} />}
    >
      <Controller
        control={control}
        name="kind"
        render={({ field }) => (
          <SegmentedControl
            options={PAYMENT_KINDS.map((value) => ({
              value,
              label: t(`diary.paymentKinds.${value}`),
            }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <AmountField
        control={control}
        name="amount"
        label={t('diary.payment.amount')}
        range={AMOUNT_RANGE}
        autoFocus={!payment}
      />
      {!payment && due > 0 && (
        <Button
          label={t('diary.payment.fillDue', { amount: formatRupees(due) })}
          variant="secondary"
          size="medium"
          onPress={() =>
            setValue('amount', String(due), { shouldDirty: true, shouldValidate: true })
          }
        />
      )}
      <Controller
        control={control}
        name="date"
        render={({ field }) => <DateField value={field.value} onChange={field.onChange} />}
      />
      {payment && (
        <DeleteButton
          label={t('diary.payment.delete')}
          question={t('diary.payment.deleteTitle', { amount: formatRupees(payment.amount) })}
          consequence={t('diary.payment.deleteMessage')}
          onDelete={() => storeCommand({ type: 'deleteDiaryPayment', entryId, paymentId })}
        />
      )}
      <DiscardChangesSheet hasUnsavedChanges={formState.isDirty && !isStored} />
    </Screen>
  );
}
