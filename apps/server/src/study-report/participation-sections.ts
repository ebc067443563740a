import { addDays, computeSum, formatReportDate, getWeekStart, listDates } from '@daymark/domain';
import type { Section } from './components';
import { formatCount, formatCountOf, formatShare } from './format';
import { renderLineChart } from './line-chart';
import { estimateRetention } from './retention';
import { INACTIVITY_DAY_COUNT, type Cohort, type StudyStatistics } from './study-statistics';

const COHORTS: { cohort: Cohort; label: string }[] = [
  { cohort: 'ms', label: 'With MS' },
  { cohort: 'comparison', label: 'Comparison' },
  { cohort: 'other', label: 'Unsure or no profile' },
];

const HEADLINE_RETENTION_WEEK = 12;
/** The last weeks have only the earliest participants, whose own habits would look like a trend. */
const MINIMUM_WEEK_PARTICIPANT_COUNT = 5;
const MONTH_DAY_YEAR_FORMAT = new Intl.DateTimeFormat('en-US', { dateStyle: 'short', timeZone: 'UTC' });

export function countParticipants(rows: { participantCount: number }[]): number {
  return computeSum(rows.map(({ participantCount }) => participantCount));
}

export function buildEnrollmentSection({ enrollment, today }: StudyStatistics): Section {
  const title = 'Enrollment';
  const [firstWeek] = enrollment;
  if (!firstWeek) return { title, finding: 'Nobody has joined yet. People can join once a consent is published.' };

  // The chart starts a week early, so that each line rises from zero.
  const range = { from: addDays(firstWeek.weekStart, -7), to: getWeekStart(addDays(today, 1)) };
  const weekStarts = listDates(range).filter((_, index) => index % 7 === 0);
  const series = COHORTS.map(({ cohort, label }) => ({
    label,
    values: weekStarts.map((weekStart) =>
      countParticipants(enrollment.filter((row) => row.cohort === cohort && row.weekStart <= weekStart)),
    ),
  }));
  const [msCount, comparisonCount] = series.map(({ values }) => formatCount(values.at(-1) ?? 0));
  const xLabels = weekStarts.map((weekStart) => MONTH_DAY_YEAR_FORMAT.format(new Date(weekStart)));
  return {
    title,
    finding:
      `${formatCountOf(countParticipants(enrollment), 'participant')} joined since the week of ` +
      `${formatReportDate(firstWeek.weekStart)}: ${msCount} with MS, and ${comparisonCount} for comparison.`,
    content: renderLineChart({ xTitle: 'Week of', xLabels, unit: 'count', series }),
    method: 'Running totals, including those who later withdrew. The cohort is the one in the current profile.',
  };
}

export function buildRetentionSection({ followUp }: StudyStatistics): Section {
  const title = 'Retention';
  const overallCurve = estimateRetention(followUp);
  const headline = overallCurve.slice(1, HEADLINE_RETENTION_WEEK + 1).at(-1);
  if (!headline) return { title, finding: 'The curve starts when someone makes an entry a week after joining.' };

  const curves = COHORTS.map(({ cohort, label }) => ({
    label,
    points: estimateRetention(followUp.filter((group) => group.cohort === cohort)),
  }));
  return {
    title,
    finding: `${formatShare(headline.share)} are still making entries ${formatCountOf(headline.week, 'week')} after joining.`,
    content: renderLineChart({
      xTitle: 'Weeks since joining',
      xLabels: overallCurve.map(({ week }) => String(week)),
      unit: 'share',
      series: curves.map(({ label, points }) => ({ label, values: points.map(({ share }) => share) })),
      denominators: [{ label: 'Still followed', values: overallCurve.map(({ followedCount }) => followedCount) }],
    }),
    method:
      'Kaplan–Meier estimate of the time to the last survey or task. A participant has stopped after withdrawing, ' +
      `or after ${INACTIVITY_DAY_COUNT} days without either. The right end of a curve rests on few people.`,
  };
}

/** Returns the share over all participant weeks, or null if there is none. */
export function computeAdherence({ adherence }: StudyStatistics, key: 'surveyShare' | 'taskShare'): number | null {
  if (adherence.length === 0) return null;
  return computeSum(adherence.map((row) => row[key] * row.participantCount)) / countParticipants(adherence);
}

export function buildAdherenceSection(statistics: StudyStatistics): Section {
  const title = 'Adherence';
  const largestCount = Math.max(...statistics.adherence.map((row) => row.participantCount));
  const minimumCount = Math.min(MINIMUM_WEEK_PARTICIPANT_COUNT, largestCount);
  const lastIndex = statistics.adherence.findLastIndex((row) => row.participantCount >= minimumCount);
  const adherence = statistics.adherence.slice(0, lastIndex + 1);
  const surveyShare = computeAdherence(statistics, 'surveyShare');
  const taskShare = computeAdherence(statistics, 'taskShare');
  if (surveyShare === null || taskShare === null) {
    return { title, finding: 'The chart starts when the first participant has completed a week.' };
  }
  return {
    title,
    finding: `Participants completed ${formatShare(surveyShare)} of daily surveys and ${formatShare(taskShare)} of weekly tasks.`,
    content: renderLineChart({
      xTitle: 'Week in the study',
      xLabels: adherence.map(({ week }) => String(week)),
      unit: 'share',
      series: [
        { label: 'Daily surveys', values: adherence.map((row) => row.surveyShare) },
        { label: 'Weekly tasks', values: adherence.map((row) => row.taskShare) },
      ],
      denominators: [{ label: 'Participants', values: adherence.map((row) => row.participantCount) }],
    }),
    method:
      'Of 7 surveys, and of 5 tasks with a valid result. A week counts for everyone who was enrolled throughout it, ' +
      'including those who have stopped without withdrawing. The last weeks appear once enough people reach them.',
  };
}
