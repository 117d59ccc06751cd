import AsyncStorage from '@react-native-async-storage/async-storage';
import { useCallback, useEffect, useState } from 'react';

import { useUserStorageKey } from '../contexts/SessionContext';
import {
  maskProfileValues,
  NEW_PROFILE_VALUES,
  type ProfileFormValues,
} from '../utils/profileForm';

export interface ProfileDraft {
  stepIndex: number;
  values: ProfileFormValues;
}

const NEW_DRAFT: ProfileDraft = { stepIndex: 0, values: NEW_PROFILE_VALUES };

async function readDraft(storageKey: string): Promise<ProfileDraft> {
  const json = await AsyncStorage.getItem(storageKey);
  if (json === null) return NEW_DRAFT;
  const draft: ProfileDraft = JSON.parse(json);
  return { ...draft, values: { ...NEW_PROFILE_VALUES, ...draft.values } };
}

/** Keeps the signed-in user's unfinished setup on the device. Setup works without it if storage fails. */
export function useProfileDraft() {
  const storageKey = useUserStorageKey('profileDraft');
  const [initialDraft, setInitialDraft] = useState<ProfileDraft>();

  useEffect(() => {
    readDraft(storageKey).then(setInitialDraft, () => setInitialDraft(NEW_DRAFT));
  }, [storageKey]);

  const saveDraft = useCallback(
    ({ stepIndex, values }: ProfileDraft) => {
      const json = JSON.stringify({ stepIndex, values: maskProfileValues(values) });
      AsyncStorage.setItem(storageKey, json).catch(() => undefined);
    },
    [storageKey],
  );

  const clearDraft = useCallback(() => {
    AsyncStorage.removeItem(storageKey).catch(() => undefined);
  }, [storageKey]);

  return { initialDraft, saveDraft, clearDraft };
}
