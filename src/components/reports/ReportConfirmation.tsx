import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Employer } from '../../api/types';
import { Button, EmptyState, Screen } from '../common';
import { QueuedLabel } from '../offline/QueuedLabel';
import { BlockSheet } from './BlockSheet';

interface ReportConfirmationProps {
  result: 'sent' | 'queued' | 'duplicate';
  employer: Employer;
  onDone: () => void;
  onBlocked: () => void;
}

export function ReportConfirmation({
  result,
  employer,
  onDone,
  onBlocked,
}: ReportConfirmationProps) {
  const { t } = useTranslation();
  const [isBlockSheetOpen, setIsBlockSheetOpen] = useState(false);
  const title = t(`reports.confirmation.${result}`);
  const message = t('reports.confirmation.message');

  return (
    <Screen
      getSpeech={() => [{ text: title }, { text: message }]}
      footer={<Button label={t('common.done')} onPress={onDone} />}
    >
      <EmptyState
        icon={result === 'queued' ? 'time' : 'checkmark'}
        tone={result === 'queued' ? 'waiting' : 'success'}
        title={title}
        message={message}
      >
        {result === 'queued' && <QueuedLabel />}
      </EmptyState>
      <Button
        label={t('reports.options.block')}
        icon="ban"
        variant="secondary"
        onPress={() => setIsBlockSheetOpen(true)}
      />
      {isBlockSheetOpen && (
        <BlockSheet
          employer={employer}
          onClose={() => setIsBlockSheetOpen(false)}
          onBlocked={onBlocked}
        />
      )}
    </Screen>
  );
}
