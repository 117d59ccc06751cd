import type { TFunction } from 'i18next';

import { getErrorKey, type ErrorKey } from '../api/errors';

/** A newer server can send a code for which this version has no text. */
export function describeErrorKey(key: ErrorKey, t: TFunction): string {
  return t([`errors.${key}`, 'errors.unknown']);
}

export function describeError(error: unknown, t: TFunction): string {
  return describeErrorKey(getErrorKey(error), t);
}

/** Says why a screen has no data yet. `error` is null while it is loading. */
export function describeMissingData(error: unknown, t: TFunction): string {
  return error ? describeError(error, t) : t('common.loading');
}
