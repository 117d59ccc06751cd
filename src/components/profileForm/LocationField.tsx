import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Position } from '../../services/types';
import { spacing } from '../../theme';
import type { ProfileFormValues } from '../../utils/profileForm';
import { Button, Card, IconTile, Text } from '../common';
import { LocationPicker } from './LocationPicker';
import { ProfileTextField } from './ProfileTextField';

/** The picker until a location is chosen, then the location with its editable name. */
export function LocationField() {
  const { t } = useTranslation();
  const { setValue } = useFormContext<ProfileFormValues>();
  const {
    field: { ref, value: position, onChange },
    fieldState,
  } = useController<ProfileFormValues, 'position'>({
    name: 'position',
    rules: { required: t('onboarding.location.required') },
  });

  function chooseLocation(chosenPosition: Position, locality: string) {
    setValue('locality', locality, { shouldDirty: true, shouldValidate: true });
    onChange(chosenPosition);
  }

  if (!position)
    return (
      <LocationPicker inputRef={ref} error={fieldState.error?.message} onChoose={chooseLocation} />
    );

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconTile icon="location" tone="success" size="sm" />
        <Text variant="label" tone="success" style={styles.title}>
          {t('onboarding.location.chosen')}
        </Text>
      </View>
      <ProfileTextField
        name="locality"
        label={t('onboarding.location.label')}
        requiredMessage={t('onboarding.location.labelRequired')}
      />
      <Button
        label={t('onboarding.location.change')}
        icon="search"
        variant="secondary"
        size="medium"
        onPress={() => onChange(null)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
