import {
  buildWeeklyReport,
  formatReportNumber,
  MINIMUM_WEEKLY_SURVEY_COUNT,
  SEVERE_MEAN_THRESHOLD,
  summarizeSymptomWeeks,
  WEEKLY_CHANGE_THRESHOLD,
  type LocalDate,
  type SymptomWeek,
} from '@daymark/domain';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useLocalQuery, useToday } from '../../../data';
import {
  EmptyState,
  formatCount,
  ListGroup,
  ListRow,
  Note,
  Screen,
  SectionHeading,
  SegmentedProgress,
  SeverityBar,
  Text,
} from '../../../ui';
import { useSymptomLabel } from '../symptom-labels';
import { getWeeklyReportInput } from './generate-weekly-reports';
import { SymptomWeekCard } from './symptom-week-card';
import { formatWeek, NOT_ENOUGH_ENTRIES_TEXT, NOTHING_TO_FLAG_TEXT } from './weekly-report-row';

function NotEnoughEntries({ surveyCount }: { surveyCount: number }): ReactElement {
  const navigation = useNavigation();
  const progressText = `${surveyCount} of ${MINIMUM_WEEKLY_SURVEY_COUNT} surveys`;
  return (
    <EmptyState
      illustration="emptyTrends"
      title={NOT_ENOUGH_ENTRIES_TEXT}
      message={`A report needs surveys from any ${MINIMUM_WEEKLY_SURVEY_COUNT} days of a week. Your answers still count in Trends.`}
      action={{
        label: 'See your trends',
        onPress: () => navigation.navigate('Tabs', { screen: 'Trends' }, { pop: true }),
      }}
    >
      <SegmentedProgress accessibilityLabel={progressText} value={surveyCount} total={MINIMUM_WEEKLY_SURVEY_COUNT} />
      <Text aria-hidden variant="captionStrong" align="center">
        {progressText}
      </Text>
    </EmptyState>
  );
}

function Averages({ title, weeks }: { title: string; weeks: SymptomWeek[] }): ReactElement | null {
  const getLabel = useSymptomLabel();
  if (weeks.length === 0) return null;
  return (
    <>
      <SectionHeading title={title} />
      <ListGroup>
        {[...weeks]
          .sort((first, second) => second.meanScore - first.meanScore)
          .map(({ symptomKey, meanScore, answerCount }) => (
            <ListRow
              key={symptomKey}
              title={getLabel(symptomKey)}
              subtitle={`From ${formatCount(answerCount, 'answer')}`}
              trailing={
                <>
                  <SeverityBar score={meanScore} />
                  <Text isTabular variant="label">
                    {formatReportNumber(meanScore, 1)}
                  </Text>
                </>
              }
            />
          ))}
      </ListGroup>
    </>
  );
}

export function WeeklyReportScreen({ route }: StaticScreenProps<{ weekStart: LocalDate }>): ReactElement {
  const { weekStart } = route.params;
  const navigation = useNavigation();
  const today = useToday();
  const getLabel = useSymptomLabel();
  // A saved report has no daily scores, so the screen derives the days and the items from the same surveys.
  const input = useLocalQuery(useCallback((store) => getWeeklyReportInput(store, weekStart), [weekStart]));
  const { status, surveyCount, items } = buildWeeklyReport(input);
  const weeks = summarizeSymptomWeeks(input);
  const otherWeeks = weeks.filter((week) => !items.some((item) => item.symptomKey === week.symptomKey));
  const answeredText = surveyCount > 0 ? ` You answered on ${formatCount(surveyCount, 'day')}.` : '';

  return (
    <Screen title="Your week" subtitle={`${formatWeek(weekStart, today)}.${answeredText}`} onBack={navigation.goBack}>
      {status === 'insufficientData' ? (
        <NotEnoughEntries surveyCount={surveyCount} />
      ) : (
        <>
          {items.length === 0 && (
            <EmptyState
              illustration="allDone"
              title={NOTHING_TO_FLAG_TEXT}
              message={`No symptom averaged ${SEVERE_MEAN_THRESHOLD} or more, or moved by ${WEEKLY_CHANGE_THRESHOLD} or more from the week before.`}
            />
          )}
          {items.map((item) => {
            const week = weeks.find(({ symptomKey }) => symptomKey === item.symptomKey);
            return (
              week && (
                <SymptomWeekCard key={item.symptomKey} label={getLabel(item.symptomKey)} item={item} week={week} />
              )
            );
          })}
          <Averages title={items.length > 0 ? 'Your other averages' : 'Your averages'} weeks={otherWeeks} />
          <Note>
            Scores run from 0 (none) to 10 (worst). “Severe” is an average of {SEVERE_MEAN_THRESHOLD} or more, and
            “Changed” a move of {WEEKLY_CHANGE_THRESHOLD} or more. These are your own ratings, not a diagnosis.
          </Note>
        </>
      )}
    </Screen>
  );
}
