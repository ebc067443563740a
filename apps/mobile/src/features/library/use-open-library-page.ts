import type { LibraryEntry } from '@daymark/domain';
import { useCallback } from 'react';
import { usePlatform } from '../../platform/ports/platform-context';
import { showToast } from '../../ui';

/** Returns a function that opens an entry in the in-app browser, and tells the participant if it cannot. */
export function useOpenLibraryPage(): (entry: LibraryEntry) => Promise<void> {
  const { links } = usePlatform();
  return useCallback(
    async ({ url }) => {
      try {
        if (!url.startsWith('https://')) throw new Error(`url must start with https://; received "${url}"`);
        await links.openPage(url);
      } catch {
        showToast('We couldn’t open that page. Please try again.', 'error');
      }
    },
    [links],
  );
}
