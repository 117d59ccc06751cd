import { createContext, useContext } from 'react';

import type { ApiClient } from '../api/client';

export const ApiContext = createContext<ApiClient | null>(null);

/** Returns the client of the current session, or an anonymous client when signed out. */
export function useApi(): ApiClient {
  const api = useContext(ApiContext);
  if (!api) throw new Error('useApi requires a DataProvider');
  return api;
}
