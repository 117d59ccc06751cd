import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Profile } from '../../api/types';
import { useLanguage } from '../../contexts/LanguageContext';
import { colors, radius, spacing } from '../../theme';
import { formatRupees } from '../../utils/rupees';
import { formatTrade } from '../../utils/trades';
import { VerifiedBadge } from '../aadhaar/VerifiedBadge';
import { Button, Card, IconButton, Notice, Text, TradeTile } from '../common';

/** At the default font scale. Narrower figures stack. */
const MIN_FIGURE_WIDTH = 124;

interface ProfileCardProps {
  profile: Profile;
  onEdit: () => void;
  onVerify: () => void;
}

export function ProfileCard({ profile, onEdit, onVerify }: ProfileCardProps) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { fontScale } = useWindowDimensions();
  const figures = [
    {
      label: t('profile.experience'),
      value: t('common.years', { count: profile.experienceYears }),
    },
    { label: t('profile.expectedWage'), value: formatRupees(profile.expectedWage) },
  ];

  return (
    <Card speechId="profile">
      <View style={styles.identity}>
        <TradeTile trade={profile.trade} size="lg" />
        <View style={styles.identityText}>
          <Text role="heading" variant="title" maxFontSizeMultiplier={1.4}>
            {profile.name}
          </Text>
          <Text variant="small" tone="secondary" maxFontSizeMultiplier={1.5}>
            {formatTrade(profile, language)} · {profile.locality}
          </Text>
        </View>
        <IconButton icon="pencil" label={t('profile.edit')} onPress={onEdit} />
      </View>
      <View style={styles.figures}>
        {figures.map(({ label, value }) => (
          <View key={label} style={[styles.figure, { flexBasis: MIN_FIGURE_WIDTH * fontScale }]}>
            <Text variant="amountSmall">{value}</Text>
            <Text variant="small" tone="secondary">
              {label}
            </Text>
          </View>
        ))}
      </View>
      {profile.aadhaarVerified ? (
        <VerifiedBadge last4={profile.aadhaarLast4} />
      ) : (
        <>
          <Notice tone="waiting" icon="shield-outline" title={t('profile.notVerified')}>
            {t('profile.verifyBenefit')}
          </Notice>
          <Button
            label={t('profile.verify')}
            icon="finger-print"
            size="medium"
            onPress={onVerify}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  identityText: { flex: 1 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  figure: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'space-between',
    padding: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radius.button,
    backgroundColor: colors.page,
  },
});
