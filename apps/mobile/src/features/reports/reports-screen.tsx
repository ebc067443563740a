import { addDays, getWeekStart, MINIMUM_WEEKLY_SURVEY_COUNT, type LocalDate } from '@daymark/domain';
import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import type { ReactElement } from 'react';
import { getJoinDate, useIsCollectionPaused, useLocalQuery, useRecords, useSyncStatus, useToday } from '../../data';
import { EmptyState, formatWeekdayDate, ListGroup, ListRow, ListScreen, SectionHeading, Skeleton } from '../../ui';
import { PausedBanner } from '../events';
import { useSymptomLabel } from './symptom-labels';
import { getLastCompletedWeekStart } from './weekly/generate-weekly-reports';
import { WeeklyReportRow } from './weekly/weekly-report-row';

function FirstReportNotice({ today }: { today: LocalDate }): ReactElement {
  return (
    <EmptyState
      illustration="emptyTrends"
      title="Your first report is on its way"
      message={`It arrives on ${formatWeekdayDate(addDays(getWeekStart(today), 7))}. A report needs surveys from any ${MINIMUM_WEEKLY_SURVEY_COUNT} days of a week.`}
    />
  );
}

function PendingReportNotice(): ReactElement | null {
  const isPaused = useIsCollectionPaused();
  const { isRunning } = useSyncStatus();
  if (isPaused) return <PausedBanner title="New reports are paused" />;
  return isRunning ? <Skeleton accessibilityLabel="Preparing last week’s report" cardCount={1} /> : null;
}

export function ReportsScreen(): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const getLabel = useSymptomLabel();
  const lastWeekStart = getLastCompletedWeekStart(today);
  const records = useRecords('weeklyReport', { to: lastWeekStart, isNewestFirst: true });
  const hasCompletedWeek = (useLocalQuery(getJoinDate) ?? today) < getWeekStart(today);

  return (
    <ListScreen
      title="Reports"
      onBack={navigation.goBack}
      list={{
        data: records,
        keyExtractor: ({ payload }) => payload.weekStart,
        renderItem: ({ item }) => <WeeklyReportRow report={item.payload} today={today} getLabel={getLabel} />,
      }}
    >
      <ListGroup>
        <ListRow
          icon={FileText}
          title="Provider report"
          subtitle="One page to bring to your next visit"
          onPress={() => navigation.navigate('ProviderReport')}
        />
        <ListRow
          icon={NotebookText}
          title="Event log"
          subtitle="Medicines, falls and questions"
          onPress={() => navigation.navigate('EventLog')}
        />
      </ListGroup>
      <SectionHeading title="Weekly reports" />
      {!hasCompletedWeek && <FirstReportNotice today={today} />}
      {hasCompletedWeek && records[0]?.payload.weekStart !== lastWeekStart && <PendingReportNotice />}
    </ListScreen>
  );
}
