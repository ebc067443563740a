import type { LibraryEntry } from '@daymark/domain';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook, Icon, RADII, Row, SPACING, Tag, Text, Touchable, useSinglePress } from '../../ui';
import { CONTENT_TYPE_LABELS } from './content-type-labels';
import { useOpenLibraryPage } from './use-open-library-page';

type ResultRowProps = { entry: LibraryEntry; isFirst: boolean; isLast: boolean };

/** Each row draws its own part of one card, because a virtualized list has no element around its rows. */
export const ResultRow = memo(function ResultRow({ entry, isFirst, isLast }: ResultRowProps): ReactElement {
  const styles = useStyles();
  const openPage = useOpenLibraryPage();
  const handlePress = useSinglePress(() => openPage(entry));
  const { title, summary, source, contentType } = entry;
  const typeLabel = CONTENT_TYPE_LABELS[contentType].tag;
  return (
    <View style={[styles.cardPart, isFirst && styles.cardTop, isLast && styles.cardBottom]}>
      {!isFirst && <View style={styles.divider} />}
      <Touchable
        role="link"
        aria-label={[title, typeLabel, source, summary].filter(Boolean).join(', ')}
        onPress={handlePress}
        style={styles.content}
      >
        <Row align="flex-start" justify="space-between">
          <Text variant="label">{title}</Text>
          <Icon icon={ExternalLink} color="border" size="medium" />
        </Row>
        {summary ? (
          <Text variant="caption" color="textSecondary">
            {summary}
          </Text>
        ) : null}
        <Row gap="sm" isWrapping style={styles.origin}>
          <Tag label={typeLabel} tone={contentType === 'guide' ? 'primary' : 'neutral'} />
          <Text variant="caption" color="textSecondary">
            {source}
          </Text>
        </Row>
      </Touchable>
    </View>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  cardPart: { backgroundColor: colors.surface, borderColor: colors.divider, borderLeftWidth: 1, borderRightWidth: 1 },
  cardTop: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  cardBottom: { borderBottomWidth: 1, borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  divider: { height: 1, marginLeft: SPACING.xl, backgroundColor: colors.divider },
  content: { gap: SPACING.xs, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.lg },
  origin: { marginTop: SPACING.xs },
}));
