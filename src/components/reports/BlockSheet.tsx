import { useTranslation } from 'react-i18next';

import type { Employer } from '../../api/types';
import { useToast } from '../../contexts/ToastContext';
import { useBlockEmployer } from '../../hooks/useBlocks';
import { describeError } from '../../utils/errorText';
import { ConfirmSheet, Notice } from '../common';

interface BlockSheetProps {
  employer: Employer;
  onClose: () => void;
  /** Called after onClose. */
  onBlocked?: () => void;
}

export function BlockSheet({ employer, onClose, onBlocked }: BlockSheetProps) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { mutate: blockEmployer, isPending, error } = useBlockEmployer();

  function reportSuccess() {
    onClose();
    showToast({ message: t('reports.block.done', { employer: employer.name }), tone: 'success' });
    onBlocked?.();
  }

  return (
    <ConfirmSheet
      visible
      title={t('reports.block.title', { employer: employer.name })}
      message={t('reports.block.message')}
      confirmLabel={t('reports.block.confirm')}
      destructive
      loading={isPending}
      onConfirm={() => blockEmployer(employer.id, { onSuccess: reportSuccess })}
      onClose={onClose}
    >
      {/* The sheet would cover a toast. */}
      {error && <Notice tone="error">{describeError(error, t)}</Notice>}
    </ConfirmSheet>
  );
}
