import { useNavigation } from '@react-navigation/native';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useReportForm, type ReportFormValues } from '../../hooks/useReportForm';
import { useSubmitReport } from '../../hooks/useReports';
import type { RootStackParamList } from '../../navigation/types';
import { Button, FieldError, IconButton, Notice, Screen, Text, TextField } from '../common';
import { REPORT_REASONS } from './reasonAppearances';
import { ReasonPicker } from './ReasonPicker';

const MAX_TEXT_LENGTH = 500;

/** The server counts code points, and String.length counts an emoji twice. */
function countCharacters(text: string): number {
  return [...text].length;
}

interface ReportFormProps {
  target: RootStackParamList['Report'];
  /** Called before the report is queued. */
  onSubmit: () => void;
}

export function ReportForm({ target, onSubmit }: ReportFormProps) {
  const { targetType, targetId, targetName } = target;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const submitReport = useSubmitReport();
  const { form, clearDraft } = useReportForm(targetId);
  const { errors, isSubmitting } = form.formState;

  async function submitForm({ reason, text }: ReportFormValues) {
    onSubmit();
    if (await submitReport({ targetType, targetId, reason, text }, targetName)) clearDraft();
  }

  const getSpeech = () => [
    { text: t('reports.form.question') },
    ...REPORT_REASONS.map((reason) => ({ id: reason, text: t(`reports.reasons.${reason}`) })),
    { text: t('reports.form.privacy') },
  ];

  return (
    <Screen
      getSpeech={getSpeech}
      headerLeft={
        <Text role="heading" variant="title" maxFontSizeMultiplier={1.4}>
          {t(`reports.options.${targetType}`)}
        </Text>
      }
      headerRight={
        <IconButton icon="close" label={t('common.close')} onPress={navigation.goBack} />
      }
      footer={
        <>
          <FieldError message={errors.reason && t('reports.form.reasonRequired')} />
          <Button
            label={t('reports.form.submit')}
            icon="flag"
            loading={isSubmitting}
            onPress={form.handleSubmit(submitForm)}
          />
        </>
      }
    >
      <Text tone="secondary">{targetName}</Text>
      <Controller
        control={form.control}
        name="reason"
        rules={{ required: true }}
        render={({ field }) => <ReasonPicker value={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={form.control}
        name="text"
        rules={{ validate: (text) => countCharacters(text) <= MAX_TEXT_LENGTH }}
        render={({ field }) => {
          const length = { count: countCharacters(field.value), max: MAX_TEXT_LENGTH };
          return (
            <TextField
              ref={field.ref}
              multiline
              label={t('reports.form.text')}
              placeholder={t('reports.form.textPlaceholder')}
              value={field.value}
              hint={t('reports.form.characterCount', length)}
              error={length.count > length.max ? t('reports.form.textTooLong', length) : undefined}
              onChangeText={field.onChange}
            />
          );
        }}
      />
      <Notice icon="lock-closed">{t('reports.form.privacy')}</Notice>
    </Screen>
  );
}
