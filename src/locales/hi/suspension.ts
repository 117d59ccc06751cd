import type { suspension as english } from '../en/suspension';
import type { Translation } from '../types';

export const suspension: Translation<typeof english> = {};
