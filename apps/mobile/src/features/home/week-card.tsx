import { getLibraryTopic, MINIMUM_WEEKLY_SURVEY_COUNT, type LocalDate } from '@daymark/domain';
import type { ReactElement } from 'react';
import { Card, Divider, formatWeekday, Row, SeverityCell, SPACING, Stack, Text, WeekRow } from '../../ui';
import { StarterPageRow } from '../library';
import type { HomeSummary, SymptomComparison } from './home-summary';

function ComparisonRow({ label, score, earlierMean }: Omit<SymptomComparison, 'key'>): ReactElement {
  const comparison =
    earlierMean === null ? 'No earlier days to compare yet' : `Your recent average is ${earlierMean.toFixed(1)}`;
  return (
    <Row accessible aria-label={`${label}, ${score}. ${comparison}`}>
      <SeverityCell score={score} />
      <Stack style={{ flex: 1, gap: 0 }}>
        <Text variant="bodyStrong">{label}</Text>
        <Text variant="caption" color="textSecondary">
          {comparison}
        </Text>
      </Stack>
    </Row>
  );
}

/** This week's days, and the latest answers beside the days before them. */
export function WeekCard({ today, summary }: { today: LocalDate; summary: HomeSummary }): ReactElement {
  const { latest, weekDays, hasEntries, joinDate } = summary;
  const highest = latest?.symptoms[0];

  if (!latest || !highest) {
    return (
      <Card>
        <Stack gap="xs">
          <Text role="heading" variant="headline">
            {hasEntries ? 'Your week starts here' : 'Your first week starts here'}
          </Text>
          <Text variant="caption" color="textSecondary">
            Answer on {MINIMUM_WEEKLY_SURVEY_COUNT} days of a week to get a report.
          </Text>
        </Stack>
        <WeekRow accessibilityLabel="This week" days={weekDays} today={today} firstDate={joinDate} />
      </Card>
    );
  }

  const day = latest.date === today ? 'Today' : formatWeekday(latest.date);
  const hasSymptom = highest.score > 0;
  const comparisons = latest.date === today ? latest.symptoms.filter(({ score }) => score > 0) : [];
  return (
    <Card isFlush>
      <Stack style={{ padding: SPACING.xl }}>
        <Stack gap="xs">
          <Text variant="captionStrong" color="textSecondary">
            {hasSymptom ? `${day}’s top symptom` : 'This week'}
          </Text>
          <Text role="heading" variant="headline">
            {hasSymptom ? `${highest.label} this week` : `${day}’s scores were all 0`}
          </Text>
        </Stack>
        <WeekRow accessibilityLabel={`${highest.label} this week`} days={weekDays} today={today} firstDate={joinDate} />
        {comparisons.some(({ earlierMean }) => earlierMean !== null) && (
          <>
            <Divider />
            {comparisons.map(({ key, ...comparison }) => (
              <ComparisonRow key={key} {...comparison} />
            ))}
          </>
        )}
      </Stack>
      {hasSymptom && (
        <>
          <Divider />
          <StarterPageRow topic={getLibraryTopic(highest.key)} eyebrow={`Read about ${highest.label.toLowerCase()}`} />
        </>
      )}
    </Card>
  );
}
