import { type DayGroup, getLibraryTopic, MAXIMUM_SLIDER_VALUE } from '@daymark/domain';
import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, CardLink, createStyleHook, RADII, Row, SPACING, Stack, Text } from '../../../ui';
import type { DescribedInsight } from './describe-insights';

function AverageBar({ label, group, isNamed }: { label: string; group: DayGroup; isNamed?: boolean }): ReactElement {
  const styles = useStyles();
  const width = `${(100 * group.meanScore) / MAXIMUM_SLIDER_VALUE}%` as const;
  return (
    <Stack accessible gap="xs">
      <Row isStackedAtLargeText gap="xs" justify="space-between">
        <Text variant="caption" color="textSecondary">{`${label} ${group.dayCount} days`}</Text>
        <Text isTabular variant="captionStrong">{`${group.meanScore.toFixed(1)} of ${MAXIMUM_SLIDER_VALUE}`}</Text>
      </Row>
      <View style={styles.track}>
        <View style={[styles.bar, isNamed && styles.namedBar, { width }]} />
      </View>
    </Stack>
  );
}

type InsightSummaryProps = { insight: DescribedInsight; eyebrow?: string };

/** A card with one insight, and links to its chart and to the library pages of both of its metrics. */
export function InsightSummary({ insight, eyebrow }: InsightSummaryProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { symptom, metric, title, sentence, namedDays, otherDays } = insight;
  const readableMetrics = getLibraryTopic(symptom.key) === getLibraryTopic(metric.key) ? [symptom] : [symptom, metric];

  function openChart(): void {
    navigation.navigate('Tabs', { screen: 'Trends', params: { metricKeys: [symptom.key, metric.key], dayCount: 90 } });
  }

  return (
    <Card isFlush>
      <Stack style={styles.body}>
        <Stack gap="xs">
          {eyebrow ? (
            <Text variant="captionStrong" color="accentText">
              {eyebrow}
            </Text>
          ) : null}
          <Text role="heading" variant="headline">
            {title}
          </Text>
          <Text>{sentence}</Text>
        </Stack>
        <AverageBar isNamed label="Those" group={namedDays} />
        <AverageBar label="Other" group={otherDays} />
        <Text variant="caption" color="textSecondary">
          A pattern does not show a cause.
        </Text>
      </Stack>

      <CardLink
        icon={ChartLine}
        label="See the chart"
        accessibilityLabel={`See the chart of ${symptom.wording.noun} and ${metric.wording.noun}`}
        onPress={openChart}
      />
      {readableMetrics.map(({ key, wording }) => (
        <CardLink
          key={key}
          icon={BookOpen}
          label={`Read about ${wording.noun}`}
          onPress={() => navigation.navigate('Tabs', { screen: 'Library', params: { topic: getLibraryTopic(key) } })}
        />
      ))}
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  body: { padding: SPACING.xl },
  track: { height: 10, borderRadius: RADII.pill, backgroundColor: colors.surfaceMuted },
  bar: { height: '100%', borderRadius: RADII.pill, backgroundColor: colors.border },
  namedBar: { backgroundColor: colors.primary },
}));
