import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Job } from '../../api/types';
import { useWithdraw } from '../../hooks/useApplications';
import { Button, ConfirmSheet, type ButtonProps } from '../common';

interface WithdrawButtonProps extends Pick<ButtonProps, 'label' | 'variant' | 'style'> {
  job: Job;
}

export function WithdrawButton({ job, ...buttonProps }: WithdrawButtonProps) {
  const { t } = useTranslation();
  const withdraw = useWithdraw();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmWithdrawal() {
    setIsConfirming(false);
    void withdraw(job);
  }

  return (
    <View>
      <Button
        {...buttonProps}
        size="medium"
        icon="arrow-undo-outline"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        title={t('myJobs.withdraw.title')}
        message={t('myJobs.withdraw.message')}
        confirmLabel={t('myJobs.withdraw.confirm')}
        cancelLabel={t('myJobs.withdraw.cancel')}
        destructive
        onConfirm={confirmWithdrawal}
        onClose={() => setIsConfirming(false)}
      />
    </View>
  );
}
