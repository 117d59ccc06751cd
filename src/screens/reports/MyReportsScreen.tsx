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

export function MyReportsScreen({ navigation }: RootScreenProps<'MyReports'>) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const reports = useReports();
  const emptyTitle = t('reports.list.emptyTitle');
  const emptyMessage = t('reports.list.emptyMessage');

  const getSpeech = () =>
    describeList(reports, language, {
      intro: t('reports.list.intro'),
      empty: [emptyTitle, emptyMessage],
      describeItem: ({ id, targetName, reason, status }) => [
        quoteEmployerText(targetName, id),
        { id, text: t(`reports.reasons.${reason}`) },
        { id, text: t(`reports.outcome.${status}`) },
      ],
    });

  return (
    <Screen
      scroll={false}
      title={t('reports.list.title')}
      getSpeech={getSpeech}
      onBack={navigation.goBack}
    >
      <PagedListView
        list={reports}
        getItemId={(report) => report.id}
        renderItem={({ item }) => <ReportCard report={item} />}
        header={<DroppedItems types={['report']} />}
        empty={<FindJobsState icon="flag" title={emptyTitle} message={emptyMessage} />}
      />
    </Screen>
  );
}
