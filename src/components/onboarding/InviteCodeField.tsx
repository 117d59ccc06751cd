import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ProfileFormValues } from '../../utils/profileForm';
import { ListGroup, ListRow } from '../common';
import { ProfileTextField } from '../profileForm/ProfileTextField';

/** Collapsed until it has a code or the worker asks for it. */
export function InviteCodeField() {
  const { t } = useTranslation();
  const code = useWatch<ProfileFormValues, 'referralCode'>({ name: 'referralCode' });
  const [isOpened, setIsOpened] = useState(false);

  if (!isOpened && code === '') {
    return (
      <ListGroup>
        <ListRow
          icon="gift-outline"
          label={t('onboarding.setup.addInviteCode')}
          onPress={() => setIsOpened(true)}
        />
      </ListGroup>
    );
  }
  return (
    <ProfileTextField
      name="referralCode"
      label={t('onboarding.setup.inviteCode')}
      icon="gift-outline"
      autoCapitalize="characters"
      autoFocus={isOpened}
      onFocus={() => setIsOpened(true)}
    />
  );
}
