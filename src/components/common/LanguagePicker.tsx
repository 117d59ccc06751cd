import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Language } from '../../api/types';
import { LANGUAGES } from '../../locales';
import { radius, sizes, spacing, tones } from '../../theme';
import { ChoiceCard } from './ChoiceCard';
import { RadioMark } from './RadioMark';
import { Text } from './Text';

interface LanguagePickerProps {
  value: Language;
  onChange: (language: Language) => void;
}

/** Names each language in its own script. */
export function LanguagePicker({ value, onChange }: LanguagePickerProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" style={styles.list}>
      {LANGUAGES.map((language, index) => (
        <ChoiceCard
          key={language}
          label={t('common.languageName', { lng: language })}
          selected={language === value}
          speechId={language}
          onPress={() => onChange(language)}
          style={styles.card}
        >
          <View style={[styles.letter, index % 2 === 0 ? styles.warm : styles.cool]}>
            <Text variant="amountSmall" allowFontScaling={false}>
              {t('common.languageLetter', { lng: language })}
            </Text>
          </View>
          <Text variant="title" style={styles.name}>
            {t('common.languageName', { lng: language })}
          </Text>
          <RadioMark selected={language === value} />
        </ChoiceCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  letter: {
    width: sizes.tile.md,
    height: sizes.tile.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  warm: { backgroundColor: tones.waiting.background },
  cool: { backgroundColor: tones.info.background },
  name: { flex: 1 },
});
