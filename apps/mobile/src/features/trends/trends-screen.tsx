import { getTrailingRange, MINIMUM_SHARED_DAY_COUNT } from '@daymark/domain';
import { useNavigation, useRoute } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { useToday } from '../../data';
import { Button, EmptyState, Note, Screen, SegmentedControl } from '../../ui';
import { ChartCard } from './chart/chart-card';
import { ComparisonCard } from './comparisons/comparison-card';
import { buildComparisons } from './comparisons/comparisons';
import { InsightSection } from './insights/insight-section';
import { MetricChips } from './metric-chips';
import { useTrendMetrics } from './metrics/use-trend-metrics';
import { getDefaultDayCount, getSelectedMetrics, RANGE_DAY_COUNTS } from './trend-selection';
import { useTrendSelection } from './use-trend-selection';

const RANGE_OPTIONS = RANGE_DAY_COUNTS.map((dayCount) => ({ value: dayCount, label: `${dayCount} days` }));

export function TrendsScreen(): ReactElement {
  const navigation = useNavigation();
  const { params } = useRoute();
  const scrollRef = useRef<ScrollView>(null);
  const today = useToday();
  const metrics = useTrendMetrics();
  const [{ metricKeys, dayCount: chosenDayCount }, changeSelection] = useTrendSelection();
  const dayCount = chosenDayCount ?? getDefaultDayCount(metrics, today);
  const range = useMemo(() => getTrailingRange(today, dayCount), [today, dayCount]);
  const selectedMetrics = useMemo(() => getSelectedMetrics(metrics, metricKeys), [metrics, metricKeys]);
  const comparisons = useMemo(() => buildComparisons(selectedMetrics, range), [selectedMetrics, range]);

  // A link, such as an insight further down this screen, opens its chart at the top.
  useEffect(() => {
    if (params) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [params]);

  const screenProps = {
    isTab: true,
    title: 'Trends',
    action: <Button variant="inline" icon={FileText} label="Reports" onPress={() => navigation.navigate('Reports')} />,
  };

  if (metrics.every(({ values }) => values.length === 0)) {
    return (
      <Screen {...screenProps}>
        <EmptyState
          illustration="emptyTrends"
          title="Your days will show here"
          message={`One survey starts your chart. After ${MINIMUM_SHARED_DAY_COUNT} days, you can compare how things move together.`}
          action={{ label: 'Start today’s survey', onPress: () => navigation.navigate('Survey') }}
        />
      </Screen>
    );
  }

  return (
    <Screen {...screenProps} scrollRef={scrollRef}>
      <SegmentedControl
        accessibilityLabel="Range"
        options={RANGE_OPTIONS}
        value={dayCount}
        onChange={(value) => changeSelection({ dayCount: value })}
      />
      <MetricChips
        metrics={metrics}
        selectedMetrics={selectedMetrics}
        onChange={(keys) => changeSelection({ metricKeys: keys })}
      />
      {selectedMetrics.length === 0 ? (
        <EmptyState
          illustration="emptyTrends"
          title="Nothing chosen"
          message="Add a symptom, or anything else that you record, to see its chart."
        />
      ) : (
        <ChartCard
          metrics={selectedMetrics}
          range={range}
          onShowTable={() =>
            navigation.navigate('TrendTable', { metricKeys: selectedMetrics.map(({ key }) => key), dayCount })
          }
        />
      )}
      {comparisons.map((comparison) => (
        <ComparisonCard key={comparison.key} comparison={comparison} />
      ))}
      {selectedMetrics.length === 1 && <Note>Add a second measure to see whether the two move together.</Note>}
      {comparisons.length > 0 && chosenDayCount === 7 && (
        <Note>Comparisons use the days in the chart. Choose 30 or 90 days to include more.</Note>
      )}
      <InsightSection metrics={metrics} />
    </Screen>
  );
}
