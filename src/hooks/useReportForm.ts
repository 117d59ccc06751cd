import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import type { ReportReason } from '../api/types';

export interface ReportFormValues {
  reason: ReportReason;
  text: string;
}

/**
 * Creates the report form and restores its draft. Android cannot stop a form sheet from being
 * dragged away, so the draft outlives the screen. It is in the user's query cache and is never
 * persisted, because the text can hold an Aadhaar number.
 */
export function useReportForm(targetId: string) {
  const queryClient = useQueryClient();
  const form = useForm<ReportFormValues>({
    defaultValues: queryClient.getQueryData<ReportFormValues>(getDraftKey(targetId)) ?? {
      text: '',
    },
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => queryClient.setQueryData(getDraftKey(targetId), { ...values }),
      }),
    [form, queryClient, targetId],
  );

  return { form, clearDraft: () => queryClient.removeQueries({ queryKey: getDraftKey(targetId) }) };
}

function getDraftKey(targetId: string) {
  return ['reportDraft', targetId];
}
