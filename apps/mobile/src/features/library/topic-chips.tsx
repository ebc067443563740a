import type { LibraryTopic } from '@daymark/domain';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Chip, SPACING, useTheme } from '../../ui';

/** At large text sizes the selected chip wraps, so that it fits on the screen beside "All". */
const MAXIMUM_CHIP_WIDTH_FRACTION = 0.72;

type TopicChipsProps = {
  topics: LibraryTopic[];
  selectedId: string | undefined;
  onSelect(topicId: string | undefined): void;
};

/** The selected topic moves to the front, and the row starts over, so that the selection is always in view. */
export function TopicChips({ topics, selectedId, onSelect }: TopicChipsProps): ReactElement {
  const { isLargeText } = useTheme();
  const maxWidth = useWindowDimensions().width * MAXIMUM_CHIP_WIDTH_FRACTION;
  const orderedTopics = [
    ...topics.filter(({ id }) => id === selectedId),
    ...topics.filter(({ id }) => id !== selectedId),
  ];
  return (
    <ScrollView
      key={selectedId}
      horizontal
      role="radiogroup"
      aria-label="Topic"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      <Chip
        role="radio"
        label="All"
        accessibilityLabel="All topics"
        isSelected={!selectedId}
        onPress={() => onSelect(undefined)}
      />
      {orderedTopics.map(({ id, label }) => (
        <View key={id} style={isLargeText && id === selectedId && { maxWidth }}>
          <Chip role="radio" label={label} isSelected={id === selectedId} onPress={() => onSelect(id)} />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -SPACING.xl },
  chips: { alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.xl },
});
