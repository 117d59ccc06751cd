import type { aadhaar as english } from '../en/aadhaar';
import type { Translation } from '../types';

export const aadhaar: Translation<typeof english> = {};
