import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Block } from '../../api/types';
import { useLanguage } from '../../contexts/LanguageContext';
import { useToast } from '../../contexts/ToastContext';
import { useUnblockEmployer } from '../../hooks/useBlocks';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { spacing } from '../../theme';
import { formatTimeAgo } from '../../utils/dates';
import { Button, Card, IconTile, Text } from '../common';

export function BlockCard({ block: { employer, createdAt } }: { block: Block }) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const now = useCurrentTime();
  const { showToast, showErrorToast } = useToast();
  const { mutate, isPending, isSuccess } = useUnblockEmployer();

  function unblockEmployer() {
    const message = t('reports.blocked.done', { employer: employer.name });
    mutate(employer.id, {
      onSuccess: () => showToast({ message, tone: 'success' }),
      onError: (error) => showErrorToast(error, unblockEmployer),
    });
  }

  return (
    <Card speechId={employer.id}>
      <View style={styles.heading}>
        <IconTile icon="ban" tone="error" />
        <View style={styles.lines}>
          <Text variant="subtitle">{employer.name}</Text>
          <Text variant="small" tone="muted">
            {t('reports.blocked.since', { timeAgo: formatTimeAgo(createdAt, language, now) })}
          </Text>
        </View>
      </View>
      <Button
        label={t('reports.blocked.unblock')}
        aria-label={t('reports.blocked.unblockEmployer', { employer: employer.name })}
        icon="lock-open-outline"
        variant="secondary"
        size="medium"
        loading={isPending}
        disabled={isSuccess}
        onPress={unblockEmployer}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: spacing.md },
  lines: { flex: 1, justifyContent: 'center' },
});
