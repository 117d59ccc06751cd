import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet } from '../common';

interface DeleteButtonProps {
  label: string;
  question: string;
  consequence: string;
  onDelete: () => void;
}

export function DeleteButton({ label, question, consequence, onDelete }: DeleteButtonProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={label}
        icon="trash-outline"
        variant="dangerLink"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={question}
        message={consequence}
        confirmLabel={t('diary.form.confirmDelete')}
        destructive
        onConfirm={() => {
          setIsConfirming(false);
          onDelete();
        }}
      />
    </>
  );
}
