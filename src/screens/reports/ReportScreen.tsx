import { useState } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { ReportConfirmation } from '../../components/reports/ReportConfirmation';
import { ReportForm } from '../../components/reports/ReportForm';
import { useReports } from '../../hooks/useReports';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';

export function ReportScreen({ navigation, route: { params } }: RootScreenProps<'Report'>) {
  const insets = useSafeAreaInsets();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  // The server keeps one open report for each target and would discard the text of a second.
  const openReport = useReports().items?.find(
    ({ targetId, status }) => targetId === params.targetId && status === 'open',
  );
  const deliveredResult = hasSubmitted ? 'sent' : 'duplicate';

  return (
    // A form sheet starts below the status bar.
    <SafeAreaInsetsContext value={{ ...insets, top: spacing.sm }}>
      {openReport ? (
        <ReportConfirmation
          result={openReport.isWaiting ? 'queued' : deliveredResult}
          employer={params.employer}
          onDone={navigation.goBack}
          onBlocked={() => navigation.popTo('Tabs')}
        />
      ) : (
        <ReportForm target={params} onSubmit={() => setHasSubmitted(true)} />
      )}
    </SafeAreaInsetsContext>
  );
}
