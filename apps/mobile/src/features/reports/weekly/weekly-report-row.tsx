import type { WeeklyReportPayload } from '@daymark/contracts';
import { getWeekRange, type LocalDate, type WeeklyReportItem } from '@daymark/domain';
import { useNavigation } from '@react-navigation/native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ChartIncreasing from 'lucide-react-native/icons/chart-no-axes-column-increasing';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { useRecords, useToday } from '../../../data';
import { Card, formatDateRange, IconTile, ListRow } from '../../../ui';
import { useSymptomLabel, type GetSymptomLabel } from '../symptom-labels';
import { getLastCompletedWeekStart } from './generate-weekly-reports';

export const NOT_ENOUGH_ENTRIES_TEXT = 'Not enough entries this week';
export const NOTHING_TO_FLAG_TEXT = 'Nothing to flag this week';

/** Adds the year to a week that ended before this one. */
export function formatWeek(weekStart: LocalDate, today: LocalDate): string {
  const range = getWeekRange(weekStart);
  const year = range.to.slice(0, 4);
  return formatDateRange(range) + (today.startsWith(year) ? '' : `, ${year}`);
}

function describeReport({ status, items }: WeeklyReportPayload, getLabel: GetSymptomLabel): string {
  if (status === 'insufficientData') return NOT_ENOUGH_ENTRIES_TEXT;
  if (items.length === 0) return NOTHING_TO_FLAG_TEXT;
  const describeItems = (title: string, reason: WeeklyReportItem['reason']): string[] => {
    const labels = items
      .filter((item) => item.reason === reason)
      .map((item) => getLabel(item.symptomKey).toLowerCase());
    return labels.length > 0 ? [`${title}: ${labels.join(', ')}`] : [];
  };
  return [...describeItems('Severe', 'severe'), ...describeItems('Changed', 'changed')].join('. ');
}

function OutcomeIcon({ report: { status, items } }: { report: WeeklyReportPayload }): ReactElement {
  if (status === 'insufficientData') return <IconTile icon={CircleDashed} tone="neutral" />;
  if (items.length === 0) return <IconTile icon={Sun} tone="neutral" />;
  return items[0]?.reason === 'severe' ? (
    <IconTile icon={ChartIncreasing} tone="accent" />
  ) : (
    <IconTile icon={ArrowUpDown} />
  );
}

type WeeklyReportRowProps = {
  report: WeeklyReportPayload;
  today: LocalDate;
  getLabel: GetSymptomLabel;
  eyebrow?: string;
};

export function WeeklyReportRow({ report, today, getLabel, eyebrow }: WeeklyReportRowProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Card isFlush>
      <ListRow
        leading={<OutcomeIcon report={report} />}
        eyebrow={eyebrow}
        title={formatWeek(report.weekStart, today)}
        subtitle={describeReport(report, getLabel)}
        onPress={() => navigation.navigate('WeeklyReport', { weekStart: report.weekStart })}
      />
    </Card>
  );
}

/** For Home. It renders nothing before the first report. */
export function LatestReportCard(): ReactElement | null {
  const today = useToday();
  const getLabel = useSymptomLabel();
  const [record] = useRecords('weeklyReport', { to: getLastCompletedWeekStart(today), isNewestFirst: true, limit: 1 });
  if (!record) return null;
  return <WeeklyReportRow eyebrow="Your weekly report" report={record.payload} today={today} getLabel={getLabel} />;
}
