import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DiaryEntry } from '../../api/types';
import { useLanguage } from '../../contexts/LanguageContext';
import { getEntryTitle } from '../../diary/texts';
import { useIsEntryWaiting } from '../../hooks/useDiary';
import { spacing } from '../../theme';
import { formatRupees } from '../../utils/rupees';
import { Card, Icon, IconButton, Text, TradeTile } from '../common';
import { QueuedLabel } from '../offline/QueuedLabel';
import { TotalsRow } from './TotalsRow';

interface EntryCardProps {
  entry: DiaryEntry;
  /** In the list the whole card opens the entry. */
  onOpen?: () => void;
  onEdit?: () => void;
}

export function EntryCard({ entry, onOpen, onEdit }: EntryCardProps) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const isWaiting = useIsEntryWaiting(entry.id);
  return (
    <Card onPress={onOpen} speechId={entry.id} style={styles.card}>
      <View style={styles.heading}>
        <TradeTile trade={entry.trade} />
        <View style={styles.names}>
          <Text variant="subtitle">{getEntryTitle(entry, language)}</Text>
          {entry.employerName ? (
            <Text variant="small" tone="muted">
              {entry.employerName}
            </Text>
          ) : null}
          <Text variant="small" tone="muted">
            <Text bold>{formatRupees(entry.dailyWage)}</Text> {t('common.perDay')}
          </Text>
        </View>
        {onOpen && <Icon name="chevron-forward" tone="muted" />}
        {onEdit && <IconButton icon="pencil" label={t('diary.entry.edit')} onPress={onEdit} />}
      </View>
      <TotalsRow entry={entry} />
      {onOpen && isWaiting && <QueuedLabel />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  names: { flex: 1 },
});
