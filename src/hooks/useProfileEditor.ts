import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import type { Profile } from '../api/types';
import { useToast } from '../contexts/ToastContext';
import { toProfileInput, type ProfileFormValues } from '../utils/profileForm';
import { useSaveProfile } from './useProfile';

/** A form over an existing profile. A successful save shows a toast and goes back. */
export function useProfileEditor(
  defaultValues: ProfileFormValues,
  getSavedMessage: (profile: Profile) => string,
) {
  const navigation = useNavigation();
  const { showToast, showErrorToast } = useToast();
  const form = useForm({ defaultValues });
  const { mutate, isPending, isSuccess } = useSaveProfile();

  // Leaving waits for a render in which hasUnsavedChanges is false.
  useEffect(() => {
    if (isSuccess) navigation.goBack();
  }, [isSuccess, navigation]);

  function save(): Promise<void> {
    return form.handleSubmit((values) =>
      mutate(toProfileInput(values), {
        onSuccess: (profile) => showToast({ tone: 'success', message: getSavedMessage(profile) }),
        onError: (error) => showErrorToast(error, save),
      }),
    )();
  }

  return {
    form,
    save,
    isSaving: isPending,
    hasUnsavedChanges: form.formState.isDirty && !isSuccess,
  };
}
