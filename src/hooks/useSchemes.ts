import { unwrap } from '../api/client';
import { useApi } from '../contexts/ApiContext';
import { schemeTexts } from '../locales/en/schemeTexts';
import { createPagedQuery, usePagedList } from './usePagedList';

export function useSchemes() {
  const api = useApi();
  return usePagedList(
    createPagedQuery(['schemes'], async (_cursor, signal) => {
      const page = await unwrap(api.GET('/schemes', { signal }));
      // A newer server can list a scheme for which this version has no texts.
      return { ...page, items: page.items.filter(({ id }) => id in schemeTexts) };
    }),
  );
}
