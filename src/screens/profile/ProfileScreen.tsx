import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState, ListGroup, ListRow, Screen, SkeletonCards } from '../../components/common';
import { DiaryRow } from '../../components/profile/DiaryRow';
import { ProfileCard } from '../../components/profile/ProfileCard';
import { SignOutSheet } from '../../components/profile/SignOutSheet';
import { useLanguage } from '../../contexts/LanguageContext';
import { useProfile } from '../../hooks/useProfile';
import type { SpeechItem } from '../../speech/ReadAloudPlayer';
import { formatPhone } from '../../utils/phone';
import { formatTrade } from '../../utils/trades';

export function ProfileScreen() {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const navigation = useNavigation();
  const { data: profile, error, refetch } = useProfile();
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);

  function getSpeech(): SpeechItem[] {
    if (!profile) return [{ text: t('profile.title') }, { text: t('profile.speech.menu') }];
    const summary = t('profile.speech.summary', {
      name: profile.name,
      trade: formatTrade(profile, language),
      locality: profile.locality,
      experience: t('common.years', { count: profile.experienceYears }),
      wage: t('common.spokenRupees', { count: profile.expectedWage }),
    });
    return [
      { id: 'profile', text: summary },
      {
        id: 'profile',
        text: t(profile.aadhaarVerified ? 'profile.verified' : 'profile.notVerified'),
      },
      { text: t('profile.speech.menu') },
    ];
  }

  function renderProfile() {
    if (profile) {
      return (
        <ProfileCard
          profile={profile}
          onEdit={() => navigation.navigate('EditProfile')}
          onVerify={() => navigation.navigate('AadhaarVerify')}
        />
      );
    }
    return error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonCards count={1} />;
  }

  return (
    <Screen title={t('profile.title')} getSpeech={getSpeech} onRefresh={refetch}>
      {renderProfile()}
      <ListGroup>
        <DiaryRow onPress={() => navigation.navigate('Diary')} />
        <ListRow
          icon="flag-outline"
          label={t('reports.list.title')}
          onPress={() => navigation.navigate('MyReports')}
        />
        <ListRow
          icon="settings-outline"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
        <ListRow
          icon="log-out-outline"
          label={t('profile.signOut.label')}
          value={profile && formatPhone(profile.phone)}
          onPress={() => setIsSignOutVisible(true)}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          destructive
          icon="trash-outline"
          label={t('deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
      <SignOutSheet visible={isSignOutVisible} onClose={() => setIsSignOutVisible(false)} />
    </Screen>
  );
}
