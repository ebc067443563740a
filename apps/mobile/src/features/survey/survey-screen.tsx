import { MAIN_STUDY_ID } from '@daymark/contracts';
import { DAILY_SURVEY_ID, type SurveyAnswers } from '@daymark/domain';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useAccountStore, useOnForeground, useSignedInAccount, useSyncStatus } from '../../data';
import { EmptyState, Screen } from '../../ui';
import { DoneScreen } from './done-screen';
import { QuestionScreen } from './question-screen';
import type { SurveyRoutes } from './routes';
import { discardExpiredDrafts } from './survey-drafts';
import { useSurveyStatus } from './survey-status';

function UnavailableState(): ReactElement {
  const { sync } = useSignedInAccount();
  const { isRunning } = useSyncStatus();
  return (
    <EmptyState
      illustration="offline"
      title="The questions aren’t here yet"
      message="Connect to the internet once to get them. After that, the survey works offline."
      action={{ label: 'Try again', isBusy: isRunning, onPress: () => sync.run() }}
    />
  );
}

function SurveyContent({ surveyId }: { surveyId: string }): ReactElement {
  const navigation = useNavigation();
  const store = useAccountStore();
  const [date, setDate] = useState(() => store.clock.getLocalNow().date);
  // A survey that can be answered at any time is always due, so its saved answers are kept here.
  const [savedAnswers, setSavedAnswers] = useState<SurveyAnswers | null>(null);
  const status = useSurveyStatus(surveyId, date);
  const showToday = (): void => setDate(store.clock.getLocalNow().date);

  useEffect(() => discardExpiredDrafts(store, date), [store, date]);
  useOnForeground(() => {
    if (status.state !== 'due') showToday();
  });

  if (status.state === 'done')
    return <DoneScreen definition={status.definition} date={date} answers={status.response.answers} />;
  if (status.state === 'due') {
    const { definition } = status;
    if (savedAnswers && definition.frequency === 'anytime')
      return <DoneScreen definition={definition} date={date} answers={savedAnswers} />;
    return (
      <QuestionScreen
        key={date}
        latestDefinition={definition}
        date={date}
        onSaved={setSavedAnswers}
        onExpire={showToday}
      />
    );
  }
  return (
    <Screen onBack={navigation.goBack}>
      {status.state === 'unavailable' ? (
        <UnavailableState />
      ) : (
        <EmptyState
          illustration="emptyLog"
          title="Surveys are paused"
          message="The study’s consent has changed. Sign it to continue."
          action={{
            label: 'Read what changed',
            onPress: () => navigation.navigate('SignConsent', { studyId: MAIN_STUDY_ID }),
          }}
        />
      )}
    </Screen>
  );
}

/** Shows any published survey; the daily one by default. */
export function SurveyScreen({ route }: StaticScreenProps<SurveyRoutes['Survey']>): ReactElement {
  const surveyId = route.params?.surveyId ?? DAILY_SURVEY_ID;
  return <SurveyContent key={surveyId} surveyId={surveyId} />;
}
