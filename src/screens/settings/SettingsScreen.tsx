import { useTranslation } from 'react-i18next';

import { LanguagePicker, ListGroup, ListRow, Screen } from '../../components/common';
import { SectionHeading } from '../../components/settings/SectionHeading';
import { WorkSettings } from '../../components/settings/WorkSettings';
import { SupportContact } from '../../components/support/SupportContact';
import { useLanguage } from '../../contexts/LanguageContext';
import { useSettings } from '../../hooks/useSettings';
import type { RootScreenProps } from '../../navigation/types';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const { language, setLanguage } = useLanguage();
  const { data: settings, refetch } = useSettings();

  function getSpeech() {
    const describeSwitch = (label: string, isOn: boolean) =>
      t(isOn ? 'settings.speech.on' : 'settings.speech.off', { label });
    const switches = settings
      ? [
          describeSwitch(t('settings.jobAlerts'), settings.jobAlertsEnabled),
          describeSwitch(t('settings.pauseInvitations'), settings.invitationsPaused),
        ]
      : [];
    return [t('settings.speech.language'), ...switches, t('settings.speech.help')].map((text) => ({
      text,
    }));
  }

  return (
    <Screen
      title={t('settings.title')}
      onBack={navigation.goBack}
      getSpeech={getSpeech}
      onRefresh={refetch}
    >
      <SectionHeading>{t('settings.language')}</SectionHeading>
      <LanguagePicker value={language} onChange={setLanguage} />
      <SectionHeading>{t('settings.work')}</SectionHeading>
      <WorkSettings />
      <SectionHeading>{t('settings.help')}</SectionHeading>
      <SupportContact />
      <ListGroup>
        <ListRow
          icon="lock-closed-outline"
          label={t('privacy.title')}
          onPress={() => navigation.navigate('PrivacyNotice')}
        />
        <ListRow
          icon="information-circle-outline"
          label={t('settings.about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </ListGroup>
    </Screen>
  );
}
