import type { wallet as english } from '../en/wallet';
import type { Translation } from '../types';

export const wallet: Translation<typeof english> = {};
