import type { SecureStorage } from '../../src/services/types';

export const SESSION_KEY = 'dev.session';

export const browserSessionStorage: SecureStorage = {
  read: async () => localStorage.getItem(SESSION_KEY),
  write: async (value) => localStorage.setItem(SESSION_KEY, value),
  clear: async () => localStorage.removeItem(SESSION_KEY),
};
