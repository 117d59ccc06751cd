import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SavedProfile } from '../../api/types';
import { spacing } from '../../theme';
import { formatRupees } from '../../utils/rupees';
import { Button, Card, HaloIcon, IconTile, Notice, SpokenSheet, Text } from '../common';

const JOINING_BONUS_RUPEES = 500;

export interface Welcome {
  profile: Pick<SavedProfile, 'name' | 'bonusGranted' | 'referralApplied'>;
  hadInviteCode: boolean;
}

export function WelcomeSheet({
  profile,
  hadInviteCode,
  onClose,
}: Welcome & { onClose: () => void }) {
  const { t } = useTranslation();
  const title = t('onboarding.welcome.title', { name: profile.name });
  const codeResult = t(
    profile.referralApplied
      ? 'onboarding.welcome.codeApplied'
      : 'onboarding.welcome.codeNotApplied',
  );

  function getSpeech() {
    const bonus = [
      t('onboarding.welcome.bonus'),
      t('common.spokenRupees', { count: JOINING_BONUS_RUPEES }),
      t('onboarding.welcome.bonusNote'),
    ];
    return [
      title,
      ...(profile.bonusGranted ? bonus : []),
      hadInviteCode ? codeResult : '',
      t('onboarding.welcome.message'),
    ].map((text) => ({ text }));
  }

  return (
    <SpokenSheet visible title={title} getSpeech={getSpeech} onClose={onClose}>
      {profile.bonusGranted ? (
        <Card variant="dark" style={styles.bonus}>
          <View style={styles.amountRow}>
            <Text variant="amountLarge" tone="accent">
              {formatRupees(JOINING_BONUS_RUPEES)}
            </Text>
            <IconTile icon="gift" tone="waiting" size="lg" shape="circle" />
          </View>
          <Text variant="label" tone="inverse">
            {t('onboarding.welcome.bonus')}
          </Text>
          <Text variant="small" tone="inverseMuted">
            {t('onboarding.welcome.bonusNote')}
          </Text>
        </Card>
      ) : (
        <HaloIcon icon="checkmark" tone="success" />
      )}
      {hadInviteCode && (
        <Notice tone={profile.referralApplied ? 'success' : 'waiting'}>{codeResult}</Notice>
      )}
      <Text tone="secondary">{t('onboarding.welcome.message')}</Text>
      <Button label={t('onboarding.welcome.seeJobs')} onPress={onClose} />
    </SpokenSheet>
  );
}

const styles = StyleSheet.create({
  bonus: { gap: spacing.xs },
  amountRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
