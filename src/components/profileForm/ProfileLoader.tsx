import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Profile } from '../../api/types';
import { useProfile } from '../../hooks/useProfile';
import { describeMissingData } from '../../utils/errorText';
import { ErrorState, Screen, SkeletonCards } from '../common';

interface ProfileLoaderProps {
  title: string;
  children: (profile: Profile) => ReactElement;
}

/** Renders a loading or error screen until the profile is known. */
export function ProfileLoader({ title, children }: ProfileLoaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: profile, error, refetch } = useProfile();
  if (profile) return children(profile);

  const status = describeMissingData(error, t);
  return (
    <Screen
      title={title}
      onBack={navigation.goBack}
      getSpeech={() => [{ text: title }, { text: status }]}
    >
      {error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonCards />}
    </Screen>
  );
}
