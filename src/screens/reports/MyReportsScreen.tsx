import { useTranslation } from 'react-i18next';

import { PagedListView, Screen } from '../../components/common';
import { FindJobsState } from '../../components/jobs/FindJobsState';
import { DroppedItems } from '../../components/offline/DroppedItems';
import { ReportCard } from '../../components/reports/ReportCard';
import { useLanguage } from '../../contexts/LanguageContext';
import { useReports } from '../../hooks/useReports';
import type { RootScreenProps } from '../../navigation/types';
import { quoteEmployerText } from '../../speech/jobSpeech';
import { describeList } from '../../speech/listSpeech';
import { useDroppedItemSpeech } from '../../speech/useDroppedItemSpeech';

const COMMAND_TYPES = ['report'] as const;

export function MyReportsScreen({ navigation }: RootScreenProps<'MyReports'>) {
  const { t } = useTranslation();
  const getDroppedItemSpeech = useDroppedItemSpeech(COMMAND_TYPES);
  const { language } = useLanguage();
  const reports = useReports();
  const emptyTitle = t('reports.list.emptyTitle');
  const emptyMessage = t('reports.list.emptyMessage');

  const getSpeech = () =>
    describeList(reports, language, {
      intro: t('reports.list.intro'),
      empty: [emptyTitle, emptyMessage],
      describeItem: ({ id, targetName, reason, status, isWaiting }) => [
        quoteEmployerText(targetName, id),
        { id, text: t(`reports.reasons.${reason}`) },
        { id, text: t(isWaiting ? 'offline.queued' : `reports.outcome.${status}`) },
      ],
    });

  return (
    <Screen
      scroll={false}
      title={t('reports.list.title')}
      getSpeech={() => [...getDroppedItemSpeech(), ...getSpeech()]}
      onBack={navigation.goBack}
    >
      <PagedListView
        list={reports}
        getItemId={(report) => report.id}
        renderItem={({ item }) => <ReportCard report={item} />}
        header={<DroppedItems types={COMMAND_TYPES} />}
        empty={<FindJobsState icon="flag" title={emptyTitle} message={emptyMessage} />}
      />
    </Screen>
  );
}
