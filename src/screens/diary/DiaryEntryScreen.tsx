import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import type { DiaryEntry } from '../../api/types';
import { ButtonPair, EmptyState, ErrorState, Screen, SkeletonCards } from '../../components/common';
import { AttendanceCard } from '../../components/diary/AttendanceCard';
import { EntryCard } from '../../components/diary/EntryCard';
import { PaymentList } from '../../components/diary/PaymentList';
import { DroppedItems } from '../../components/offline/DroppedItems';
import { QueuedLabel } from '../../components/offline/QueuedLabel';
import { useLanguage } from '../../contexts/LanguageContext';
import { useToast } from '../../contexts/ToastContext';
import { describeEntry, formatStatement } from '../../diary/texts';
import { useDiary, useIsEntryWaiting } from '../../hooks/useDiary';
import type { RootScreenProps } from '../../navigation/types';
import { DIARY_COMMAND_TYPES } from '../../offline/outbox/commands';
import { useDroppedItemSpeech } from '../../speech/useDroppedItemSpeech';

export function DiaryEntryScreen({ navigation, route: { params } }: RootScreenProps<'DiaryEntry'>) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const getDroppedItemSpeech = useDroppedItemSpeech(DIARY_COMMAND_TYPES);
  const { items, error, refresh, isFetching } = useDiary();
  const entry = items?.find(({ id, jobId }) =>
    'entryId' in params ? id === params.entryId : jobId === params.jobId,
  );

  function renderContent() {
    if (entry) return <EntryContent entry={entry} />;
    if (isFetching) return <SkeletonCards count={2} />;
    if (error) return <ErrorState error={error} onRetry={refresh} />;
    return (
      <EmptyState
        icon="calendar"
        title={t('diary.entry.missingTitle')}
        message={t('diary.entry.missingMessage')}
        action={{
          label: t('diary.addWork'),
          onPress: () => navigation.replace('DiaryEntryForm', {}),
        }}
      />
    );
  }

  const getSpeech = () =>
    entry
      ? [{ id: entry.id, text: describeEntry(entry, language) }, { text: t('diary.calendar.hint') }]
      : [{ text: t('diary.title') }, { text: t('diary.empty.message') }];

  return (
    <Screen
      title={t('diary.title')}
      onBack={navigation.goBack}
      getSpeech={() => [...getDroppedItemSpeech(), ...getSpeech()]}
      onRefresh={refresh}
      footer={entry && <EntryActions entry={entry} />}
    >
      {renderContent()}
    </Screen>
  );
}

function EntryContent({ entry }: { entry: DiaryEntry }) {
  const navigation = useNavigation();
  const entryId = entry.id;
  return (
    <>
      <DroppedItems types={DIARY_COMMAND_TYPES} />
      <EntryCard entry={entry} onEdit={() => navigation.navigate('DiaryEntryForm', { entryId })} />
      <AttendanceCard entry={entry} />
      <PaymentList
        payments={entry.payments}
        onOpen={(paymentId) => navigation.navigate('DiaryPayment', { entryId, paymentId })}
      />
    </>
  );
}

function EntryActions({ entry }: { entry: DiaryEntry }) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { showErrorToast } = useToast();
  const navigation = useNavigation();
  const isWaiting = useIsEntryWaiting(entry.id);
  return (
    <>
      {/* Above the calendar, the label would move the days under the worker's finger. */}
      {isWaiting && <QueuedLabel />}
      <ButtonPair
        first={{
          label: t('diary.entry.share'),
          icon: 'share-social-outline',
          variant: 'secondary',
          onPress: () =>
            Share.share({ message: formatStatement(entry, language) }).catch(showErrorToast),
        }}
        second={{
          label: t('diary.entry.addPayment'),
          icon: 'add',
          onPress: () => navigation.navigate('DiaryPayment', { entryId: entry.id }),
        }}
      />
    </>
  );
}
