import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { unwrap } from '../api/client';
import { useApi } from '../contexts/ApiContext';
import { extractDigits, normalizeDigits } from '../utils/digits';
import { collapseSpaces } from '../utils/profileForm';
import { useDebouncedValue } from './useDebouncedValue';

const DEBOUNCE_MS = 300;
const MIN_NAME_LENGTH = 2;
const PIN_CODE_LENGTH = 6;

/** Searches once text holds a name or a whole PIN code. */
export function useLocalitySearch(text: string) {
  const api = useApi();
  const query = normalizeDigits(collapseSpaces(useDebouncedValue(text, DEBOUNCE_MS)));
  const isPinCode = /^[0-9 -]+$/.test(query);
  const digitCount = extractDigits(query).length;
  const isComplete = isPinCode ? digitCount >= PIN_CODE_LENGTH : query.length >= MIN_NAME_LENGTH;
  // No locality has this many digits, and a phone or Aadhaar number must not enter a URL.
  const isSearchable = digitCount < 10;

  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['localities', isSearchable ? query : ''],
    queryFn: ({ signal }) =>
      unwrap(api.GET('/localities', { params: { query: { q: query } }, signal })),
    enabled: isComplete && isSearchable,
    placeholderData: keepPreviousData,
  });

  const matches = isSearchable ? data?.items : [];
  return { localities: isComplete ? matches : undefined, isPinCode, error, isFetching, refetch };
}
