import { getSurveyFollowUps, type LocalDate, type SurveyAnswers, type SurveyDefinition } from '@daymark/domain';
import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useToday } from '../../data';
import { Button, formatWeekdayDate, Hero, ListGroup, ListRow, Note, Screen } from '../../ui';
import { AnswerSummary } from './answer-summary';
import { CrisisLineCard } from './crisis-line-card';

type DoneScreenProps = { definition: SurveyDefinition; date: LocalDate; answers: SurveyAnswers };

const HERO_HEIGHT = 150;

const TEXTS = {
  daily: { title: 'Done for today', subtitle: 'Thank you. See you tomorrow.' },
  weekly: { title: 'Done for this week', subtitle: 'Thank you. The next questions open on Monday.' },
  anytime: { title: 'Thank you', subtitle: 'Your answers help us make Daymark better.' },
};

export function DoneScreen({ definition, date, answers }: DoneScreenProps): ReactElement {
  const navigation = useNavigation();
  const isDaily = definition.frequency === 'daily';
  const isEarlierDay = useToday() !== date && isDaily;
  const { title, subtitle } = isEarlierDay
    ? { title: 'Saved', subtitle: `These answers count for ${formatWeekdayDate(date)}.` }
    : TEXTS[definition.frequency];
  const { shouldOfferCrisisLine, shouldOfferRelapseChecklist } = getSurveyFollowUps(definition, answers);

  return (
    <Screen
      hero={<Hero name="surveyDone" height={HERO_HEIGHT} />}
      title={title}
      subtitle={subtitle}
      footer={<Button label="Done" isMountedByTap onPress={navigation.goBack} />}
    >
      {shouldOfferCrisisLine && <CrisisLineCard title="That sounds like a hard day" />}
      {shouldOfferRelapseChecklist && (
        <ListGroup>
          <ListRow
            icon={ListChecks}
            title="Check a possible relapse"
            subtitle="A few short questions, and when to call your care team"
            onPress={() => navigation.navigate('RelapseChecklist', { date })}
          />
        </ListGroup>
      )}
      <AnswerSummary
        title={isDaily && !isEarlierDay ? 'Today’s answers' : 'Your answers'}
        definition={definition}
        answers={answers}
      />
      {definition.frequency !== 'anytime' && (
        <Note>Nobody monitors these answers. If symptoms are new or worse, call your care team.</Note>
      )}
    </Screen>
  );
}
