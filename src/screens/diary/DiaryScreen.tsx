import { useTranslation } from 'react-i18next';

import { Button, EmptyState, PagedListView, Screen } from '../../components/common';
import { DiarySummary } from '../../components/diary/DiarySummary';
import { EntryCard } from '../../components/diary/EntryCard';
import { DroppedItems } from '../../components/offline/DroppedItems';
import { useLanguage } from '../../contexts/LanguageContext';
import { describeEntry } from '../../diary/texts';
import { getTotalDue } from '../../diary/totals';
import { useDiary } from '../../hooks/useDiary';
import type { RootScreenProps } from '../../navigation/types';
import { DIARY_COMMAND_TYPES } from '../../offline/outbox/commands';
import { useDroppedItemSpeech } from '../../speech/useDroppedItemSpeech';

export function DiaryScreen({ navigation }: RootScreenProps<'Diary'>) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const getDroppedItemSpeech = useDroppedItemSpeech(DIARY_COMMAND_TYPES);
  const diary = useDiary();
  const entries = diary.items ?? [];

  function getSpeech() {
    if (entries.length === 0)
      return [{ text: t('diary.title') }, { text: t('diary.empty.message') }];
    const amount = t('common.spokenRupees', { count: getTotalDue(entries) });
    return [
      { text: t('diary.speech.list', { amount }) },
      ...entries.map((entry) => ({ id: entry.id, text: describeEntry(entry, language) })),
    ];
  }

  return (
    <Screen
      title={t('diary.title')}
      onBack={navigation.goBack}
      getSpeech={() => [...getDroppedItemSpeech(), ...getSpeech()]}
      scroll={false}
      footer={
        <Button
          label={t('diary.addWork')}
          icon="add"
          onPress={() => navigation.navigate('DiaryEntryForm', {})}
        />
      }
    >
      <PagedListView
        list={diary}
        getItemId={(entry) => entry.id}
        renderItem={({ item }) => (
          <EntryCard
            entry={item}
            onOpen={() => navigation.navigate('DiaryEntry', { entryId: item.id })}
          />
        )}
        header={
          <>
            <DroppedItems types={DIARY_COMMAND_TYPES} />
            {entries.length > 0 && <DiarySummary entries={entries} />}
          </>
        }
        empty={
          <EmptyState
            icon="calendar"
            title={t('diary.empty.title')}
            message={t('diary.empty.message')}
          />
        }
      />
    </Screen>
  );
}
