import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, IconTile, Notice, Screen, Text, TextField } from '../../components/common';
import { useToast } from '../../contexts/ToastContext';
import { useDeleteAccount } from '../../hooks/useDeleteAccount';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';

const CONFIRMATION_WORD = 'DELETE';
const LOSSES = [
  { key: 'profile', icon: 'person' },
  { key: 'jobs', icon: 'briefcase' },
  { key: 'diary', icon: 'calendar' },
  { key: 'wallet', icon: 'wallet' },
] as const;

export function DeleteAccountScreen({ navigation }: RootScreenProps<'DeleteAccount'>) {
  const { t } = useTranslation();
  const { showErrorToast } = useToast();
  const deletion = useDeleteAccount();
  const { control, handleSubmit } = useForm({ defaultValues: { confirmation: '' } });
  const label = t('deletion.label', { word: CONFIRMATION_WORD });
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({
    control,
    name: 'confirmation',
    rules: {
      validate: (text) =>
        text.trim().toUpperCase() === CONFIRMATION_WORD ||
        t('deletion.mismatch', { word: CONFIRMATION_WORD }),
    },
  });

  function deleteAccount() {
    deletion.mutate(undefined, { onError: (error) => showErrorToast(error) });
  }

  const getSpeech = () =>
    [
      t('deletion.title'),
      t('deletion.warning'),
      ...LOSSES.map(({ key }) => t(`deletion.losses.${key}`)),
      t('deletion.retained'),
      label,
    ].map((text) => ({ text }));

  return (
    <Screen
      title={t('deletion.title')}
      onBack={navigation.goBack}
      getSpeech={getSpeech}
      footer={
        <Button
          label={t('deletion.submit')}
          icon="trash-outline"
          variant="danger"
          loading={deletion.isPending}
          onPress={() => void handleSubmit(deleteAccount)()}
        />
      }
    >
      <Card>
        <Text variant="label">{t('deletion.warning')}</Text>
        {LOSSES.map(({ key, icon }) => (
          <View key={key} style={styles.loss}>
            <IconTile icon={icon} tone="error" size="sm" shape="circle" />
            <Text tone="secondary" style={styles.lossText}>
              {t(`deletion.losses.${key}`)}
            </Text>
          </View>
        ))}
      </Card>
      <Notice>{t('deletion.retained')}</Notice>
      <TextField
        ref={ref}
        label={label}
        value={value}
        error={fieldState.error?.message}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onChangeText={onChange}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  loss: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lossText: { flex: 1 },
});
