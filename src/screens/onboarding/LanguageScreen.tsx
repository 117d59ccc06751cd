import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, LanguagePicker, Screen, Text, TradeTile } from '../../components/common';
import { Brand } from '../../components/onboarding/Brand';
import { useLanguage } from '../../contexts/LanguageContext';
import { LANGUAGES } from '../../locales';
import { radius, spacing } from '../../theme';

const PICTURED_TRADES = ['mason', 'electrician', 'plumber', 'painter'] as const;

/** Shows its text in Hindi and English together, because the reader's language is not known yet. */
export function LanguageScreen() {
  const { t, i18n } = useTranslation();
  const { language, setLanguage } = useLanguage();
  const secondLanguage = language === 'en' ? 'hi' : 'en';

  return (
    <Screen
      headerLeft={<Brand />}
      getSpeech={() =>
        LANGUAGES.map((lng) => ({
          id: lng,
          language: lng,
          text: t('onboarding.language.spokenChoice', { lng }),
        }))
      }
      footer={<Button label={t('common.continue')} onPress={() => void setLanguage(language)} />}
    >
      <Card style={styles.hero}>
        <View style={styles.trades}>
          {PICTURED_TRADES.map((trade) => (
            <TradeTile key={trade} trade={trade} size="lg" style={styles.tile} />
          ))}
        </View>
        <Text role="heading" variant="headline">
          {t('onboarding.language.tagline')}
        </Text>
        <Text tone="secondary">
          {t('onboarding.language.tagline', { lng: secondLanguage }).replace('\n', ' ')}
        </Text>
      </Card>
      <Text variant="subtitle">
        <Text>{t('onboarding.language.choose', { lng: 'hi' })}</Text>
        {' · '}
        <Text>{t('onboarding.language.choose', { lng: 'en' })}</Text>
      </Text>
      <LanguagePicker value={language} onChange={(choice) => void i18n.changeLanguage(choice)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: spacing.xs,
    marginVertical: spacing.sm,
    padding: spacing.xl,
    borderRadius: radius.highlight,
  },
  trades: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginBottom: spacing.md,
  },
  tile: { flexShrink: 1 },
});
