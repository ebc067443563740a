import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner, Button, EmptyState, formatCount, InlineError, SPACING, Stack, Text, useAnnouncement } from '../../ui';
import type { LibrarySearch } from './use-library-search';
import type { SearchControls } from './use-search-filters';

type SearchProps = { search: LibrarySearch };
type ControlsProps = { controls: SearchControls };

export function OfflineBanner({ search }: SearchProps): ReactElement {
  return (
    <Banner
      icon={CloudOff}
      title="Offline results"
      message={`Searching the ${formatCount(search.savedEntryCount, 'link')} on this phone. Opening one needs a connection.`}
      action={{ label: 'Try again', isBusy: search.isFetching, onPress: search.retry }}
    />
  );
}

export function CorrectionNotice({
  correctedQuery,
  controls,
}: ControlsProps & { correctedQuery: string }): ReactElement {
  useAnnouncement(`Showing results for ${correctedQuery}`);
  return (
    <Stack gap="xs" style={styles.correction}>
      <Text>
        Showing results for <Text variant="bodyStrong">{correctedQuery}</Text>
      </Text>
      <Button
        variant="inline"
        label={`Search for “${controls.filters.query}” instead`}
        style={styles.exactSearch}
        onPress={controls.searchExactly}
      />
    </Stack>
  );
}

/** Offers to lift the filter that may be hiding results. */
export function NoResults({ search, controls }: SearchProps & ControlsProps): ReactElement {
  const { query, topic, contentType } = controls.filters;
  useAnnouncement('No pages found');

  function getRemedy(): { message: string; action: { label: string; onPress(): void } } {
    if (contentType) {
      const action = { label: 'Show all types', onPress: () => controls.setContentType(undefined) };
      return { message: 'There are no pages of this type for your search.', action };
    }
    if (topic && query) {
      const action = { label: 'Search all topics', onPress: () => controls.setTopic(undefined) };
      return { message: 'Nothing in this topic matches your words.', action };
    }
    const message = search.isUnreachable
      ? 'Try other words, or search again when you’re online.'
      : 'Try fewer or different words, or pick a topic.';
    return { message, action: { label: 'Browse topics', onPress: controls.reset } };
  }

  return <EmptyState illustration="emptySearch" title="No pages found" {...getRemedy()} />;
}

export function NextPageFooter({ search: { nextPage, loadNextPage } }: SearchProps): ReactElement | null {
  if (nextPage === 'none') return null;
  return (
    <Stack gap="sm" style={styles.footer}>
      {nextPage === 'failed' && <InlineError message="We couldn’t load more. Check your connection and try again." />}
      <Button variant="secondary" label="Show more" isBusy={nextPage === 'loading'} onPress={loadNextPage} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  correction: { marginTop: SPACING.xs },
  exactSearch: { marginVertical: -SPACING.sm },
  footer: { marginTop: SPACING.md },
});
