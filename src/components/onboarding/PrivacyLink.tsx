import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../common';

export function PrivacyLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('onboarding.signIn.privacy')}
      icon="document-text-outline"
      variant="link"
      size="medium"
      onPress={() => navigation.navigate('PrivacyNotice')}
    />
  );
}
