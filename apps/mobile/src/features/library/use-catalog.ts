import { libraryCatalogSchema } from '@daymark/contracts';
import { useQuery } from '@tanstack/react-query';
import { useAccountStore, useApi, useOnForeground } from '../../data';
import { saveCatalog } from './saved-library';
import { useOnReconnect } from './use-on-reconnect';

/** Keeps the phone's vocabulary and hidden addresses current, and returns the library's size once the server gives it. */
export function useCatalog(): { entryCount: number | undefined; isUnreachable: boolean } {
  const api = useApi();
  const store = useAccountStore();
  const { data, isError, refetch } = useQuery({
    queryKey: ['library', 'catalog'],
    async queryFn() {
      const catalog = await api.get('/library/catalog', libraryCatalogSchema);
      saveCatalog(store, catalog);
      return catalog.entryCount;
    },
  });
  const refreshCatalog = (): void => void refetch({ cancelRefetch: false });
  useOnForeground(refreshCatalog);
  useOnReconnect(refreshCatalog);
  return { entryCount: data, isUnreachable: isError };
}
