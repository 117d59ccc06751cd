import type { deletion as english } from '../en/deletion';
import type { Translation } from '../types';

export const deletion: Translation<typeof english> = {};
