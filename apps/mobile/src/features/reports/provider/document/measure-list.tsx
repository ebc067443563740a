import {
  buildMarkerPath,
  HIGH_SCORE_THRESHOLD,
  HIGH_SCORE_PATH,
  SPARKLINE_HEIGHT,
  SPARKLINE_WIDTH,
  type EventMarker,
  type MeasureRow,
  type ProviderReport,
} from '@daymark/domain';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Divider, Row, SPACING, Stack, Text, useTheme } from '../../../../ui';
import { EventLetter, LETTER_SIZE } from './event-letter';

const CHART_HEIGHT = 44;
const SCALE_WIDTH = 30;
/** The figures and the chart share a line where two of this width fit. */
const COLUMN_BASIS = 240;
const CHART_MARGIN = 5;
const VIEW_BOX = `0 ${-CHART_MARGIN} ${SPARKLINE_WIDTH} ${SPARKLINE_HEIGHT + 2 * CHART_MARGIN}`;

function Chart({ row, markers }: { row: MeasureRow; markers: EventMarker[] }): ReactElement {
  const { colors } = useTheme();
  const stroke = { fill: 'none', vectorEffect: 'non-scaling-stroke' } as const;
  return (
    <View aria-hidden style={[styles.column, styles.chart]}>
      <View style={styles.plot}>
        <Svg width="100%" height={CHART_HEIGHT} viewBox={VIEW_BOX} preserveAspectRatio="none">
          <Path d={row.sparkline.areaPath} fill={colors.primaryContainer} />
          {row.highDays !== null && (
            <Path {...stroke} d={HIGH_SCORE_PATH} stroke={colors.border} strokeDasharray="1 3" />
          )}
          {markers.length > 0 && <Path {...stroke} d={buildMarkerPath(markers)} stroke={colors.border} />}
          <Path
            {...stroke}
            d={row.sparkline.linePath}
            stroke={colors.series1}
            strokeWidth={1.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      <View style={styles.scale}>
        {[row.maximumLabel, '0'].map((label) => (
          <Text key={label} variant="axis" color="textSecondary" maximumScale={1}>
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}

function Axis({ report: { axisLabels, eventLog } }: { report: ProviderReport }): ReactElement {
  const letteredMarkers = eventLog.markers.filter((marker) => marker.letter !== null);
  return (
    <View aria-hidden style={styles.axisRow}>
      <View style={styles.column} />
      <View style={styles.column}>
        <Stack gap="xs" style={styles.axis}>
          <Row justify="space-between">
            {[axisLabels.start, axisLabels.end].map((label, index) => (
              <Text key={index} variant="axis" color="textSecondary">
                {label}
              </Text>
            ))}
          </Row>
          {letteredMarkers.length > 0 && (
            <View style={styles.letters}>
              {letteredMarkers.map(({ letter, letterPosition }) => (
                <View key={letter} style={[styles.letter, { left: `${letterPosition * 100}%` }]}>
                  <EventLetter letter={letter} />
                </View>
              ))}
            </View>
          )}
        </Stack>
      </View>
    </View>
  );
}

function Figures({ row }: { row: MeasureRow }): ReactElement {
  return (
    <View accessible style={styles.column}>
      <Row justify="space-between" align="baseline">
        <Text variant="bodyStrong">
          {row.label} <Text color="textSecondary">{row.unit}</Text>
        </Text>
        <Text variant="bodyStrong" style={styles.change}>
          {row.change}
        </Text>
      </Row>
      <Text variant="caption" color="textSecondary">
        First third {row.firstThird}, last third {row.lastThird}
      </Text>
      <Text variant="caption" color="textSecondary">
        Mean {row.mean}
        {row.highDays && `, ${row.highDays} days at ${HIGH_SCORE_THRESHOLD} or above`}
      </Text>
    </View>
  );
}

export function MeasureList({ report, rows }: { report: ProviderReport; rows: MeasureRow[] }): ReactElement {
  return (
    <Stack gap="sm">
      <Axis report={report} />
      {rows.map((row) => (
        <Fragment key={row.label}>
          <Divider />
          <View style={styles.row}>
            <Figures row={row} />
            <Chart row={row} markers={report.eventLog.markers} />
          </View>
        </Fragment>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.xxl, rowGap: SPACING.xs },
  axisRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xxl },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: COLUMN_BASIS },
  change: { flexShrink: 0 },
  chart: { flexDirection: 'row' },
  plot: { flex: 1 },
  scale: { width: SCALE_WIDTH, paddingLeft: SPACING.xs, justifyContent: 'space-between' },
  axis: { marginRight: SCALE_WIDTH },
  letters: { height: LETTER_SIZE },
  letter: { position: 'absolute', marginLeft: -LETTER_SIZE / 2 },
});
