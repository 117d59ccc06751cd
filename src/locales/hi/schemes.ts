import type { schemes as english } from '../en/schemes';
import type { Translation } from '../types';

export const schemes: Translation<typeof english> = {};
