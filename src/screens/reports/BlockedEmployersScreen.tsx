import { useTranslation } from 'react-i18next';

import { PagedListView, Screen, Text } from '../../components/common';
import { FindJobsState } from '../../components/jobs/FindJobsState';
import { BlockCard } from '../../components/reports/BlockCard';
import { useLanguage } from '../../contexts/LanguageContext';
import { useBlocks } from '../../hooks/useBlocks';
import type { RootScreenProps } from '../../navigation/types';
import { quoteEmployerText } from '../../speech/jobSpeech';
import { describeList } from '../../speech/listSpeech';

export function BlockedEmployersScreen({ navigation }: RootScreenProps<'BlockedEmployers'>) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const blocks = useBlocks();
  const intro = t('reports.blocked.intro');
  const emptyTitle = t('reports.blocked.emptyTitle');
  const emptyMessage = t('reports.blocked.emptyMessage');

  const getSpeech = () =>
    describeList(blocks, language, {
      intro,
      empty: [emptyTitle, emptyMessage],
      describeItem: ({ employer }) => [quoteEmployerText(employer.name, employer.id)],
    });

  return (
    <Screen
      scroll={false}
      title={t('reports.blocked.title')}
      getSpeech={getSpeech}
      onBack={navigation.goBack}
    >
      <PagedListView
        list={blocks}
        getItemId={(block) => block.employer.id}
        renderItem={({ item }) => <BlockCard block={item} />}
        header={blocks.items?.length ? <Text tone="secondary">{intro}</Text> : null}
        empty={<FindJobsState icon="ban" title={emptyTitle} message={emptyMessage} />}
      />
    </Screen>
  );
}
