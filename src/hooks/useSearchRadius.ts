import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';

import { useUserStorageKey } from '../contexts/SessionContext';
import { SEARCH_RADII, type SearchRadius } from '../utils/searchRadius';
import { DEFAULT_JOB_FILTERS } from './useJobs';

/**
 * Keeps the worker's radius across launches. `radius` is undefined until storage has been read.
 * After a storage failure the next launch starts at the default radius.
 */
export function useSearchRadius() {
  const storageKey = useUserStorageKey('searchRadius');
  const [radius, setRadius] = useState<SearchRadius>();

  useEffect(() => {
    void AsyncStorage.getItem(storageKey)
      .catch(() => null)
      .then((stored) => {
        const storedRadius = SEARCH_RADII.find((candidate) => candidate === Number(stored));
        setRadius(storedRadius ?? DEFAULT_JOB_FILTERS.radius);
      });
  }, [storageKey]);

  function saveRadius(nextRadius: SearchRadius) {
    setRadius(nextRadius);
    AsyncStorage.setItem(storageKey, String(nextRadius)).catch(() => undefined);
  }

  return { radius, saveRadius };
}
