import { MAIN_STUDY_ID } from '@daymark/contracts';
import { computeSum, formatReportDate } from '@daymark/domain';
import { html, raw } from 'hono/html';
import { renderPage, type Html } from '../html/page';
import { buildInvalidResultSection, buildWithdrawalSection, countWithdrawals } from './attrition-sections';
import { renderSection } from './components';
import { formatCount, formatShare } from './format';
import {
  buildAdherenceSection,
  buildEnrollmentSection,
  buildRetentionSection,
  computeAdherence,
  countParticipants,
} from './participation-sections';
import { buildReportStyles } from './report-styles';
import { INACTIVITY_DAY_COUNT, type StudyStatistics } from './study-statistics';

const SECTION_BUILDERS = [
  buildEnrollmentSection,
  buildRetentionSection,
  buildAdherenceSection,
  buildInvalidResultSection,
  buildWithdrawalSection,
];

export function countStudyTotals({
  enrollment,
  followUp,
  membership,
}: StudyStatistics): Record<'joinedCount' | 'activeCount' | 'withdrawnCount', number> {
  return {
    joinedCount: countParticipants(enrollment),
    activeCount: countParticipants(followUp) - computeSum(followUp.map(({ endedCount }) => endedCount)),
    withdrawnCount: countWithdrawals(membership, MAIN_STUDY_ID),
  };
}

function renderTotals(statistics: StudyStatistics): Html {
  const { joinedCount, activeCount, withdrawnCount } = countStudyTotals(statistics);
  const surveyShare = computeAdherence(statistics, 'surveyShare');
  const totals = [
    ['Joined', formatCount(joinedCount)],
    [`Active in the last ${INACTIVITY_DAY_COUNT} days`, formatCount(activeCount)],
    ['Daily surveys completed', surveyShare === null ? '–' : formatShare(surveyShare)],
    ['Withdrew', formatCount(withdrawnCount)],
  ];
  const entries = totals.map(
    ([label, value]) =>
      html`<div>
        <dt>${label}</dt>
        <dd>${value}</dd>
      </div>`,
  );
  return html`<dl class="totals">${entries}</dl>`;
}

export async function renderStudyReport(statistics: StudyStatistics): Promise<string> {
  const page = await renderPage({
    title: 'Study report',
    head: html`<style>
      ${raw(buildReportStyles())}
    </style>`,
    body: html`<p class="secondary">As of ${formatReportDate(statistics.today)}. For the study team.</p>
      ${renderTotals(statistics)} ${SECTION_BUILDERS.map((buildSection) => renderSection(buildSection(statistics)))}`,
  });
  return page.toString();
}
