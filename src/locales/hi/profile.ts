import type { profile as english } from '../en/profile';
import type { Translation } from '../types';

export const profile: Translation<typeof english> = {};
