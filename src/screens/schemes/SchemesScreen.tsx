import { useTranslation } from 'react-i18next';

import { EmptyState, PagedListView, Screen, Text } from '../../components/common';
import { listSchemeSentences } from '../../components/schemes/describeScheme';
import { NotGovernmentNotice } from '../../components/schemes/NotGovernmentNotice';
import { SchemeCard } from '../../components/schemes/SchemeCard';
import { useProfile } from '../../hooks/useProfile';
import { useSchemes } from '../../hooks/useSchemes';

export function SchemesScreen() {
  const { t } = useTranslation();
  const schemes = useSchemes();
  const trade = useProfile().data?.trade;

  const getSpeech = () => [
    { text: t('schemes.title') },
    { text: `${t('schemes.noticeTitle')} ${t('schemes.noticeMessage')}` },
    ...(schemes.items ?? []).flatMap((scheme) =>
      listSchemeSentences(scheme, t).map((text) => ({ id: scheme.id, text })),
    ),
  ];

  return (
    <Screen title={t('schemes.title')} getSpeech={getSpeech} scroll={false}>
      <PagedListView
        list={schemes}
        getItemId={({ id }) => id}
        renderItem={({ item }) => <SchemeCard scheme={item} trade={trade} />}
        header={<NotGovernmentNotice />}
        empty={<EmptyState icon="shield-checkmark" title={t('schemes.empty')} />}
        footer={
          schemes.items && (
            <Text variant="small" tone="muted" align="center">
              {t('schemes.footer')}
            </Text>
          )
        }
      />
    </Screen>
  );
}
