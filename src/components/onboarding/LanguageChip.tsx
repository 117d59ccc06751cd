import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Language } from '../../api/types';
import { useLanguage } from '../../contexts/LanguageContext';
import { Chip, LanguagePicker, Sheet } from '../common';

/** Lets the next user of a shared phone change the language before signing in. */
export function LanguageChip() {
  const { t } = useTranslation();
  const { language, setLanguage } = useLanguage();
  const [isChoosing, setIsChoosing] = useState(false);

  function chooseLanguage(choice: Language) {
    setIsChoosing(false);
    void setLanguage(choice);
  }

  return (
    <>
      <Chip
        label={t('common.languageName')}
        aria-label={t('onboarding.language.change')}
        icon="language"
        dropdown
        onPress={() => setIsChoosing(true)}
        style={styles.chip}
      />
      <Sheet
        visible={isChoosing}
        title={t('onboarding.language.choose')}
        onClose={() => setIsChoosing(false)}
      >
        <LanguagePicker value={language} onChange={chooseLanguage} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  chip: { alignSelf: 'flex-start' },
});
