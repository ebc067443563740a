import { DAILY_SURVEY_ID } from '@daymark/domain';
import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import { useCallback, useState, type ReactElement } from 'react';
import { useLocalHour, useLocalQuery, useSignedInAccount, useToday } from '../../data';
import { formatWeekdayDate, ListGroup, ListRow, Screen, SectionHeading } from '../../ui';
import { AnnouncementsButton } from '../announcements';
import { LatestReportCard } from '../reports';
import { ReconsentCard, SubStudyCards } from '../sub-studies';
import { DiscardedDraftNotice } from '../survey';
import { DueTasksSection } from '../tasks';
import { InsightCard } from '../trends';
import { ComparisonCountdownCard } from './comparison-countdown-card';
import { ConsentMailBanner } from './consent-mail-banner';
import { getHomeSummary } from './home-summary';
import { SurveyCard } from './survey-card';
import { WeekCard } from './week-card';

function getGreeting(hour: number): string {
  if (hour >= 5 && hour < 12) return 'Good morning';
  return hour >= 12 && hour < 17 ? 'Good afternoon' : 'Good evening';
}

function EventShortcuts(): ReactElement {
  const navigation = useNavigation();
  return (
    <ListGroup>
      <ListRow
        icon={CalendarPlus}
        title="Log an event"
        subtitle="A fall, an infection or a question"
        onPress={() => navigation.navigate('EventEditor')}
      />
      <ListRow icon={NotebookText} title="Your event log" onPress={() => navigation.navigate('EventLog')} />
    </ListGroup>
  );
}

export function HomeScreen(): ReactElement {
  const today = useToday();
  const hour = useLocalHour();
  const { sync } = useSignedInAccount();
  const summary = useLocalQuery(useCallback((store) => getHomeSummary(store, today), [today]));
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshHome(): void {
    setIsRefreshing(true);
    void sync.run().finally(() => setIsRefreshing(false));
  }

  return (
    <Screen
      isTab
      eyebrow={formatWeekdayDate(today)}
      title={getGreeting(hour)}
      action={<AnnouncementsButton />}
      refresh={{ isRefreshing, onRefresh: refreshHome }}
    >
      <ReconsentCard />
      <ConsentMailBanner />
      <DiscardedDraftNotice surveyId={DAILY_SURVEY_ID} />
      <SurveyCard today={today} hasEntries={summary.hasEntries} />
      <DueTasksSection />
      <SubStudyCards />
      <SectionHeading title="Your records" />
      <WeekCard today={today} summary={summary} />
      <EventShortcuts />
      <LatestReportCard />
      <ComparisonCountdownCard surveyCount={summary.surveyCount} />
      <InsightCard />
    </Screen>
  );
}
