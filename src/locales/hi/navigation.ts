import type { navigation as english } from '../en/navigation';
import type { Translation } from '../types';

export const navigation: Translation<typeof english> = {};
