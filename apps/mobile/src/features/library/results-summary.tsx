import { computeSum, LIBRARY_CONTENT_TYPES, type LibraryContentType } from '@daymark/domain';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Button, createStyleHook, formatCount, RadioGroup, Row, Sheet, SPACING, Text, useAnnouncement } from '../../ui';
import { CONTENT_TYPE_LABELS } from './content-type-labels';
import type { SearchResults } from './offline-search';

const ALL_TYPES_LABEL = 'All types';

type ResultsSummaryProps = {
  counts: SearchResults['counts'];
  contentType: LibraryContentType | undefined;
  onChangeContentType(contentType: LibraryContentType | undefined): void;
};

/** The number of results, and the filter by content type. */
export function ResultsSummary({ counts, contentType, onChangeContentType }: ResultsSummaryProps): ReactElement {
  const styles = useStyles();
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const totalCount = computeSum(Object.values(counts));
  const isMixed = !contentType && counts.guide > 0 && counts.guide < totalCount;
  const summary =
    formatCount(contentType ? counts[contentType] : totalCount, 'result') + (isMixed ? ', guides first' : '');
  useAnnouncement(summary);
  const filterLabel = contentType ? CONTENT_TYPE_LABELS[contentType].filter : ALL_TYPES_LABEL;
  const formatOption = (label: string, count: number): string => `${label} (${count.toLocaleString('en-US')})`;
  const options = [
    { value: 'all' as const, label: formatOption(ALL_TYPES_LABEL, totalCount) },
    ...LIBRARY_CONTENT_TYPES.map((type) => ({
      value: type,
      label: formatOption(CONTENT_TYPE_LABELS[type].filter, counts[type]),
      description: CONTENT_TYPE_LABELS[type].description,
    })),
  ];
  return (
    <Row justify="space-between" gap="xs" isWrapping style={styles.row}>
      <Text variant="captionStrong" color="textSecondary">
        {summary}
      </Text>
      <Button
        variant="inline"
        icon={ListFilter}
        label={filterLabel}
        accessibilityLabel={`${filterLabel}, filter by type`}
        onPress={() => {
          Keyboard.dismiss();
          setIsFilterOpen(true);
        }}
      />
      <Sheet title="Type of page" isVisible={isFilterOpen} onClose={() => setIsFilterOpen(false)}>
        <RadioGroup<LibraryContentType | 'all'>
          label="Type of page"
          isLabelHidden
          options={options}
          value={contentType ?? 'all'}
          onChange={(value) => {
            setIsFilterOpen(false);
            onChangeContentType(value === 'all' ? undefined : value);
          }}
        />
      </Sheet>
    </Row>
  );
}

// The button's own height keeps the text clear of its neighbors.
const useStyles = createStyleHook(({ isLargeText }) => ({ row: { marginVertical: isLargeText ? 0 : -SPACING.xs } }));
