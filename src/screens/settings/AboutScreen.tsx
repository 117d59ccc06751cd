import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { ListGroup, ListRow, Screen, Text } from '../../components/common';
import { NotGovernmentNotice } from '../../components/schemes/NotGovernmentNotice';
import { SectionHeading } from '../../components/settings/SectionHeading';
import { useServices } from '../../contexts/ServicesContext';
import type { RootScreenProps } from '../../navigation/types';
import { logoImage, sizes, spacing } from '../../theme';

const CREDITS = [
  { key: 'towns', icon: 'earth-outline' },
  { key: 'pincodes', icon: 'mail-outline' },
  { key: 'design', icon: 'text-outline' },
] as const;

export function AboutScreen({ navigation }: RootScreenProps<'About'>) {
  const { t } = useTranslation();
  const { appVersion } = useServices();

  const getSpeech = () => [
    { text: t('settings.about.message') },
    { text: `${t('schemes.noticeTitle')} ${t('schemes.noticeMessage')}` },
  ];

  return (
    <Screen title={t('settings.about.title')} onBack={navigation.goBack} getSpeech={getSpeech}>
      <View style={styles.brand}>
        <Image aria-hidden source={logoImage} style={styles.logo} />
        <Text variant="headline">{t('common.appName')}</Text>
        <Text variant="small" tone="muted">
          {t('settings.about.version', { version: appVersion })}
        </Text>
      </View>
      <Text tone="secondary" align="center">
        {t('settings.about.message')}
      </Text>
      <NotGovernmentNotice />
      <SectionHeading>{t('settings.about.creditsTitle')}</SectionHeading>
      <ListGroup>
        {CREDITS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            label={t(`settings.about.credits.${key}.name`)}
            description={t(`settings.about.credits.${key}.description`)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.sm },
  logo: { width: sizes.tile.xl, height: sizes.tile.xl },
});
