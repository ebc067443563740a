import type { TaskResult } from '@daymark/contracts';
import { getTaskBaseline, TASK_METRICS, USUAL_RESULT_COUNT, type TaskMetric } from '@daymark/domain';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLocalQuery } from '../../../data';
import { Card, Divider, Note, Row, SegmentedProgress, SPACING, Stack, Text, useTheme } from '../../../ui';
import { listTaskResults } from '../session/task-attempt';
import { HAND_LABELS } from '../task-content';
import { ScoreChart } from './score-chart';
import { describeComparison, describeDetails, formatScore } from './score-descriptions';

/** With less room than this beside a long score, the score moves under the title. */
const MINIMUM_TITLE_WIDTH = 120;

type MetricScoreProps = { metric: TaskMetric; result: TaskResult; earlierResults: TaskResult[] };

function MetricScore({ metric, result, earlierResults }: MetricScoreProps): ReactElement {
  const { fontScale } = useTheme();
  const title = metric.hand ? HAND_LABELS[metric.hand] : 'Today';
  const value = result.scores[metric.scoreKey];
  if (value === undefined) {
    return (
      <Stack accessible gap="xs" style={styles.section}>
        <Text variant="headline">{title}</Text>
        <Text variant="caption" color="textSecondary">
          Skipped today
        </Text>
      </Stack>
    );
  }

  const baseline = getTaskBaseline(earlierResults, metric);
  const score = formatScore(value, metric);
  const comparison = describeComparison(value, baseline, metric);
  const details = describeDetails(result.scores, metric);
  const summary = [`${title}: ${score} ${metric.unit}`, comparison, details].filter(Boolean).join('. ');
  return (
    <Stack accessible aria-label={summary} gap="sm" style={styles.section}>
      <Row justify="space-between" gap="xs" isWrapping>
        <Stack gap="xs" style={[styles.titles, { flexBasis: MINIMUM_TITLE_WIDTH * fontScale }]}>
          <Text variant="headline">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {comparison}
          </Text>
        </Stack>
        <Row gap="xs" align="baseline">
          <Text variant="result" isTabular>
            {score}
          </Text>
          <Text variant="caption" color="textSecondary">
            {metric.unit}
          </Text>
        </Row>
      </Row>
      <ScoreChart baseline={baseline} value={value} />
      {details && <Text variant="captionStrong">{details}</Text>}
    </Stack>
  );
}

function BaselineProgress({ resultDayCount }: { resultDayCount: number }): ReactElement {
  const total = USUAL_RESULT_COUNT.minimum;
  return (
    <Card>
      <Text variant="label">Learning what’s usual for you</Text>
      <SegmentedProgress accessibilityLabel="Days with a result" value={resultDayCount} total={total} />
      <Text color="textSecondary">
        {`${resultDayCount} of ${total} days done. After that, each result appears beside your own usual range.`}
      </Text>
    </Card>
  );
}

export function ScoreSummary({ result }: { result: TaskResult }): ReactElement {
  const earlierResults = useLocalQuery(listTaskResults).filter(
    ({ taskType, valid, startedAt }) => taskType === result.taskType && valid && startedAt < result.startedAt,
  );
  const metrics = TASK_METRICS.filter(({ taskType }) => taskType === result.taskType);
  const resultDayCount = new Set([...earlierResults, result].map(({ date }) => date)).size;
  return (
    <>
      <Card isFlush>
        {metrics.map((metric, index) => (
          <Fragment key={metric.key}>
            {index > 0 && <Divider />}
            <MetricScore metric={metric} result={result} earlierResults={earlierResults} />
          </Fragment>
        ))}
      </Card>
      {resultDayCount <= USUAL_RESULT_COUNT.minimum && <BaselineProgress resultDayCount={resultDayCount} />}
      {earlierResults.some(({ date }) => date === result.date) && (
        <Note>Trends shows your first result of each day.</Note>
      )}
      <Note>Results vary from day to day and tend to improve with practice. This is not a clinical test.</Note>
    </>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: SPACING.xl, paddingVertical: SPACING.lg },
  titles: { flexGrow: 1, flexShrink: 1 },
});
