import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, IconTile, Screen, Text, type IconName } from '../../components/common';
import { SectionHeading } from '../../components/settings/SectionHeading';
import { SupportContact } from '../../components/support/SupportContact';
import type { RootScreenProps } from '../../navigation/types';
import { spacing, type Tone } from '../../theme';

const SECTION_APPEARANCES: Record<string, { icon: IconName; tone: Tone }> = {
  collected: { icon: 'folder', tone: 'info' },
  employers: { icon: 'eye', tone: 'waiting' },
  aadhaar: { icon: 'finger-print', tone: 'orange' },
  processors: { icon: 'share-social', tone: 'indigo' },
  deletion: { icon: 'trash', tone: 'error' },
  rights: { icon: 'hand-left', tone: 'success' },
};

export function PrivacyNoticeScreen({ navigation }: RootScreenProps<'PrivacyNotice'>) {
  const { t } = useTranslation();
  const sections = t('privacy.sections', { returnObjects: true });

  const getSpeech = () => [
    { text: t('privacy.intro') },
    ...sections.flatMap(({ id, heading, points }) =>
      [heading, ...points].map((text) => ({ id, text })),
    ),
  ];

  return (
    <Screen title={t('privacy.title')} onBack={navigation.goBack} getSpeech={getSpeech}>
      <Text tone="secondary">{t('privacy.intro')}</Text>
      {sections.map(({ id, heading, points }) => (
        <Card key={id} speechId={id}>
          <View style={styles.heading}>
            <IconTile icon="lock-closed" {...SECTION_APPEARANCES[id]} size="sm" />
            <Text role="heading" variant="subtitle" style={styles.text}>
              {heading}
            </Text>
          </View>
          {points.map((point) => (
            <View key={point} style={styles.point}>
              <Text aria-hidden tone="muted">
                •
              </Text>
              <Text tone="secondary" style={styles.text}>
                {point}
              </Text>
            </View>
          ))}
        </Card>
      ))}
      <SectionHeading>{t('privacy.contact')}</SectionHeading>
      <SupportContact />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  point: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
