import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, DiscardChangesSheet, Screen, TextField } from '../../components/common';
import { AmountField } from '../../components/diary/AmountField';
import { DeleteButton } from '../../components/diary/DeleteButton';
import { TradeField } from '../../components/common/TradeField';
import { useDiary } from '../../hooks/useDiary';
import { useDiaryForm } from '../../hooks/useDiaryForm';
import { useProfile } from '../../hooks/useProfile';
import type { RootScreenProps } from '../../navigation/types';
import { parseWholeNumber } from '../../utils/digits';
import { WAGE_RANGE } from '../../utils/profileForm';

const MAX_NAME_LENGTH = 80;
const NAME_FIELDS = [
  { name: 'employerName', labelKey: 'diary.form.employerName' },
  { name: 'title', labelKey: 'diary.form.workName' },
] as const;

export function DiaryEntryFormScreen({ navigation, route }: RootScreenProps<'DiaryEntryForm'>) {
  const { t } = useTranslation();
  const { data: profile } = useProfile();
  const { items } = useDiary();
  const [entry] = useState(items?.find(({ id }) => id === route.params.entryId));
  const [entryId] = useState(() => entry?.id ?? randomUUID());
  const { control, handleSubmit, formState } = useForm({
    defaultValues: {
      trade: entry?.trade ?? profile?.trade ?? 'helper',
      dailyWage: String(entry?.dailyWage ?? profile?.expectedWage ?? ''),
      employerName: entry?.employerName ?? '',
      title: entry?.title ?? '',
    },
  });

  const { storeCommand, isStored } = useDiaryForm(({ type }) => {
    if (type === 'deleteDiaryEntry') navigation.pop(2);
    else if (entry) navigation.goBack();
    else navigation.replace('DiaryEntry', { entryId });
  });

  const saveEntry = handleSubmit(({ trade, dailyWage, employerName, title }) => {
    const input = {
      trade,
      dailyWage: parseWholeNumber(dailyWage),
      employerName: employerName.trim(),
      title: title.trim(),
    };
    return storeCommand({ type: 'saveDiaryEntry', entryId, input });
  });

  return (
    <Screen
      title={t(entry ? 'diary.form.editTitle' : 'diary.addWork')}
      onBack={navigation.goBack}
      getSpeech={() => [{ text: t('diary.speech.form') }]}
      footer={<Button label={t('common.save')} onPress={() => saveEntry()} />}
    >
      <Controller
        control={control}
        name="trade"
        render={({ field }) => (
          <TradeField label={t('diary.form.trade')} value={field.value} onChange={field.onChange} />
        )}
      />
      <AmountField
        control={control}
        name="dailyWage"
        label={t('diary.form.wage')}
        range={WAGE_RANGE}
        hint={entry?.days.length ? t('diary.form.wageChange') : undefined}
      />
      {NAME_FIELDS.map(({ name, labelKey }) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field }) => (
            <TextField
              label={t(labelKey)}
              value={field.value}
              onChangeText={field.onChange}
              maxLength={MAX_NAME_LENGTH}
            />
          )}
        />
      ))}
      {entry && (
        <DeleteButton
          label={t('diary.form.delete')}
          question={t('diary.form.deleteTitle')}
          consequence={t('diary.form.deleteMessage')}
          onDelete={() => storeCommand({ type: 'deleteDiaryEntry', entryId })}
        />
      )}
      <DiscardChangesSheet hasUnsavedChanges={formState.isDirty && !isStored} />
    </Screen>
  );
}
