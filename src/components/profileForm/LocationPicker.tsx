import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View, type TextInput } from 'react-native';

import { useDeviceLocation } from '../../hooks/useDeviceLocation';
import { useLocalitySearch } from '../../hooks/useLocalitySearch';
import type { Position } from '../../services/types';
import { colors, spacing } from '../../theme';
import { MAX_LENGTHS } from '../../utils/profileForm';
import { Divider, IconTile, ListGroup, ListRow, Notice, Text, TextField } from '../common';
import { LocalityResults } from './LocalityResults';

interface LocationPickerProps {
  onChoose: (position: Position, locality: string) => void;
  error?: string;
  inputRef: Ref<TextInput>;
}

/** Offers the phone's location and a search by name or PIN code. */
export function LocationPicker({ onChoose, error, inputRef }: LocationPickerProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const search = useLocalitySearch(text);
  const { status, locate, cancel } = useDeviceLocation((position, localityName) =>
    onChoose(position, localityName ?? t('onboarding.location.defaultLabel')),
  );
  const isLocating = status === 'locating';
  const spinner = <ActivityIndicator color={colors.primary} aria-label={t('common.loading')} />;

  function handleChangeText(newText: string) {
    cancel();
    setText(newText);
  }

  return (
    <View style={styles.picker}>
      {/* Hidden while typing, so that the results fit above the keyboard. */}
      {text === '' && (
        <>
          <ListGroup>
            <ListRow
              label={t(
                isLocating ? 'onboarding.location.locating' : 'onboarding.location.useDevice',
              )}
              description={t('onboarding.location.useDeviceHint')}
              leading={<IconTile icon="navigate" tone="info" />}
              trailing={isLocating ? spinner : undefined}
              disabled={isLocating}
              onPress={locate}
            />
          </ListGroup>
          {status !== 'idle' && !isLocating && (
            <Notice tone="waiting">{t(`onboarding.location.problems.${status}`)}</Notice>
          )}
          <View style={styles.separator}>
            <View style={styles.line}>
              <Divider />
            </View>
            <Text variant="small" tone="muted">
              {t('onboarding.location.or')}
            </Text>
            <View style={styles.line}>
              <Divider />
            </View>
          </View>
        </>
      )}
      <TextField
        ref={inputRef}
        label={t('onboarding.location.search')}
        placeholder={t('onboarding.location.searchExample')}
        icon="search"
        value={text}
        error={error}
        maxLength={MAX_LENGTHS.locality}
        autoCorrect={false}
        returnKeyType="search"
        trailing={search.isFetching && spinner}
        onChangeText={handleChangeText}
      />
      <LocalityResults
        search={search}
        onChoose={({ lat, lng, name }) => onChoose({ lat, lng }, name)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.md },
  separator: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  line: { flex: 1 },
});
