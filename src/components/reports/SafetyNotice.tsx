import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Job } from '../../api/types';
import { colors, sizes, spacing } from '../../theme';
import { preventLineBreaks } from '../../utils/lineBreaks';
import { IconTile, Notice, OptionSheet, Text, Touchable, type SheetOption } from '../common';
import { BlockSheet } from './BlockSheet';

type SafetyAction = 'reportJob' | 'reportEmployer' | 'block';

interface SafetyNoticeProps {
  job: Job;
  /** plain has no tint, for the last row of a card. */
  variant?: 'tinted' | 'plain';
  onBlocked?: () => void;
}

/** Warns against paying for a job, and leads to reporting the job or its employer, or blocking. */
export function SafetyNotice({ job, variant = 'tinted', onBlocked }: SafetyNoticeProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'options' | 'block' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const { employer } = job;

  const options: SheetOption<SafetyAction>[] = [
    {
      value: 'reportJob',
      label: t('reports.options.job'),
      description: job.title,
      leading: <IconTile icon="flag" tone="waiting" size="sm" shape="circle" />,
    },
    {
      value: 'reportEmployer',
      label: t('reports.options.user'),
      description: employer.name,
      leading: <IconTile icon="person" tone="waiting" size="sm" shape="circle" />,
    },
    {
      value: 'block',
      label: t('reports.options.block'),
      description: t('reports.options.blockDescription'),
      leading: <IconTile icon="ban" tone="error" size="sm" shape="circle" />,
      destructive: true,
    },
  ];

  function startAction(action: SafetyAction) {
    if (action === 'block') return setOpenSheet('block');
    navigation.navigate(
      'Report',
      action === 'reportJob'
        ? { targetType: 'job', targetId: job.id, targetName: job.title, employer }
        : { targetType: 'user', targetId: employer.id, targetName: employer.name, employer },
    );
  }

  return (
    <View style={variant === 'plain' && styles.cardEnd}>
      <Touchable onPress={() => setOpenSheet('options')} style={styles.target}>
        <Notice tone="waiting" style={variant === 'plain' && styles.plain}>
          {`${t('reports.neverPay')} `}
          <Text bold style={styles.link}>
            {preventLineBreaks(t('reports.reportOrBlock'))}
          </Text>
        </Notice>
      </Touchable>
      <OptionSheet
        visible={openSheet === 'options'}
        title={t('reports.options.title')}
        options={options}
        onSelect={startAction}
        onClose={closeSheet}
      />
      {openSheet === 'block' && (
        <BlockSheet employer={employer} onClose={closeSheet} onBlocked={onBlocked} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cardEnd: { marginTop: -spacing.xs, marginBottom: -spacing.md },
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  plain: { paddingHorizontal: 0, backgroundColor: colors.transparent },
  link: { textDecorationLine: 'underline' },
});
