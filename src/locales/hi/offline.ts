import type { offline as english } from '../en/offline';
import type { Translation } from '../types';

export const offline: Translation<typeof english> = {};
