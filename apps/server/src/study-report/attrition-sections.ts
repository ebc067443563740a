import { MAIN_STUDY_ID } from '@daymark/contracts';
import { computeSum, TASK_NAMES, TASK_TYPES, type InvalidReason } from '@daymark/domain';
import { html } from 'hono/html';
import { renderBarChart, renderDataTable, type Section } from './components';
import { formatCount, formatCountOf, formatShare } from './format';
import { countParticipants } from './participation-sections';
import type { StudyStatistics } from './study-statistics';

type TaskOutcomes = StudyStatistics['taskOutcomes'];
type Membership = StudyStatistics['membership'];

const INVALID_REASON_LABELS: Record<Exclude<InvalidReason, 'declined'>, string> = {
  aborted: 'Stopped by the participant',
  backgrounded: 'Left the app',
  interrupted: 'Interrupted by a call or alert',
  appTerminated: 'App was closed',
  tooFewSteps: 'Too few steps',
  sensorUnavailable: 'No motion sensor',
  lowSampleRate: 'Motion sensor too slow',
};

const WITHDRAWAL_PERIODS = [
  { label: 'Week 1', firstWeek: 1, lastWeek: 1 },
  { label: 'Weeks 2 to 4', firstWeek: 2, lastWeek: 4 },
  { label: 'Weeks 5 to 12', firstWeek: 5, lastWeek: 12 },
  { label: 'Weeks 13 to 26', firstWeek: 13, lastWeek: 26 },
  { label: 'Week 27 or later', firstWeek: 27, lastWeek: Infinity },
];

function countAttempts(outcomes: TaskOutcomes): number {
  return computeSum(outcomes.map(({ attemptCount }) => attemptCount));
}

function summarizeOutcomes(outcomes: TaskOutcomes): Record<'attemptCount' | 'invalidCount' | 'declinedCount', number> {
  const attempts = outcomes.filter(({ invalidReason }) => invalidReason !== 'declined');
  return {
    attemptCount: countAttempts(attempts),
    invalidCount: countAttempts(attempts.filter(({ invalidReason }) => invalidReason !== null)),
    declinedCount: countAttempts(outcomes) - countAttempts(attempts),
  };
}

export function buildInvalidResultSection({ taskOutcomes }: StudyStatistics): Section {
  const title = 'Invalid task results';
  if (taskOutcomes.length === 0) return { title, finding: 'No task has been attempted yet.' };

  const { attemptCount, invalidCount } = summarizeOutcomes(taskOutcomes);
  const bars = Object.entries(INVALID_REASON_LABELS)
    .map(([reason, label]) => ({
      label,
      count: countAttempts(taskOutcomes.filter(({ invalidReason }) => invalidReason === reason)),
    }))
    .filter(({ count }) => count > 0)
    .sort((first, second) => second.count - first.count);
  const rows = TASK_TYPES.map((taskType) => {
    const summary = summarizeOutcomes(taskOutcomes.filter((outcome) => outcome.taskType === taskType));
    const counts = [summary.attemptCount, summary.invalidCount, summary.declinedCount];
    return [TASK_NAMES[taskType], ...counts.map(formatCount)];
  });
  return {
    title,
    finding:
      invalidCount === 0
        ? 'No attempt was invalid.'
        : `${formatShare(invalidCount / attemptCount)} of ${formatCountOf(attemptCount, 'attempt')} gave no valid result.`,
    content: html`${invalidCount > 0 && renderBarChart(bars)}
    ${renderDataTable(['Task', 'Attempts', 'Invalid', 'Declined'], rows)}`,
    method: 'As judged on the phone. A task declined with “I can’t do this today” is not counted as an attempt.',
  };
}

export function countWithdrawals(membership: Membership, studyId: string): number {
  return countParticipants(membership.filter((row) => row.studyId === studyId && row.week !== null));
}

export function buildWithdrawalSection({ membership }: StudyStatistics): Section {
  const title = 'Withdrawals';
  if (membership.every(({ week }) => week === null)) return { title, finding: 'Nobody has withdrawn.' };

  const mainRows = membership.filter(({ studyId }) => studyId === MAIN_STUDY_ID);
  const bars = WITHDRAWAL_PERIODS.map(({ label, firstWeek, lastWeek }) => ({
    label,
    count: countParticipants(mainRows.filter(({ week }) => week !== null && week >= firstWeek && week <= lastWeek)),
  }));
  const rows = [...new Set(membership.map(({ studyId }) => studyId))].map((studyId) => {
    const joinedCount = countParticipants(membership.filter((row) => row.studyId === studyId));
    const leftCount = countWithdrawals(membership, studyId);
    const name = studyId === MAIN_STUDY_ID ? 'Main study' : `Sub-study “${studyId}”`;
    return [name, formatCount(joinedCount), formatCount(leftCount), formatShare(leftCount / joinedCount)];
  });
  return {
    title,
    finding: `${formatCountOf(countWithdrawals(membership, MAIN_STUDY_ID), 'participant')} withdrew from the main study.`,
    content: html`${renderBarChart(bars)} ${renderDataTable(['Study', 'Joined', 'Left', 'Share'], rows)}`,
    method: 'By time since joining. Those who joined again, and those whose data was erased, are not counted.',
  };
}
