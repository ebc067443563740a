import { listTopicEntries, type LibraryEntry } from '@daymark/domain';
import BookOpen from 'lucide-react-native/icons/book-open';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useLocalQuery } from '../../data';
import { ListRow } from '../../ui';
import { listStarterEntries } from './saved-library';
import { useCatalog } from './use-catalog';
import { useOpenLibraryPage } from './use-open-library-page';

/** Returns the first bundled page on `topic` that the study team has not hidden. */
export function useStarterPage(topic: string): LibraryEntry | undefined {
  useCatalog();
  return listTopicEntries(useLocalQuery(listStarterEntries), topic)[0];
}

export function StarterPageRow({ topic, eyebrow }: { topic: string; eyebrow?: string }): ReactElement | null {
  const entry = useStarterPage(topic);
  const openPage = useOpenLibraryPage();
  if (!entry) return null;
  return (
    <ListRow
      role="link"
      icon={BookOpen}
      accessoryIcon={ExternalLink}
      eyebrow={eyebrow}
      title={entry.title}
      subtitle={entry.source}
      onPress={() => openPage(entry)}
    />
  );
}
