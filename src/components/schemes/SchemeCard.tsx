import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Scheme, Trade } from '../../api/types';
import { colors, radius, spacing } from '../../theme';
import { Card, IconTile, LineIcon, StatusPill, Text } from '../common';
import { getSchemeHint, SCHEME_FACTS } from './describeScheme';
import { SCHEME_APPEARANCES } from './schemeAppearances';
import { SchemeLinks } from './SchemeLinks';

const FACT_ICONS = { cost: 'pricetag', eligibility: 'person', enrolment: 'location' } as const;

interface SchemeCardProps {
  scheme: Scheme;
  trade?: Trade;
}

export const SchemeCard = memo(function SchemeCard({ scheme, trade }: SchemeCardProps) {
  const { t } = useTranslation();
  return (
    <Card speechId={scheme.id} testID={`scheme-${scheme.id}`}>
      <View style={styles.heading}>
        <IconTile {...SCHEME_APPEARANCES[scheme.id]} />
        <View style={styles.text}>
          <Text role="heading" variant="subtitle">
            {t(`schemes.items.${scheme.id}.name`)}
          </Text>
          <Text variant="small" tone="secondary">
            {t(`schemes.items.${scheme.id}.benefit`)}
          </Text>
        </View>
      </View>
      <StatusPill
        label={getSchemeHint(scheme, trade, t)}
        tone={scheme.mayQualify ? 'success' : 'closed'}
        icon={scheme.mayQualify ? 'checkmark' : 'information-circle-outline'}
      />
      <View style={styles.facts}>
        {SCHEME_FACTS.map((fact) => (
          <View key={fact} style={styles.fact}>
            <LineIcon name={FACT_ICONS[fact]} size="sm" tone="muted" />
            <Text variant="small" tone="secondary" style={styles.text}>
              <Text bold tone="default">
                {t(`schemes.facts.${fact}`)}:
              </Text>{' '}
              {t(`schemes.items.${scheme.id}.${fact}`)}
            </Text>
          </View>
        ))}
      </View>
      <SchemeLinks scheme={scheme} />
    </Card>
  );
});

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
  facts: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.button,
    backgroundColor: colors.page,
  },
  fact: { flexDirection: 'row', gap: spacing.sm },
});
