import { DAILY_SURVEY_ID, type LocalDate } from '@daymark/domain';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import {
  Button,
  Card,
  createStyleHook,
  formatCount,
  Icon,
  Illustration,
  PALETTES,
  Row,
  SPACING,
  Stack,
  Text,
} from '../../ui';
import { useDraftAnswerCount, useSurveyStatus } from '../survey';

const QUESTIONS_PER_MINUTE = 7;
const DONE_DRAWING_WIDTH = 150;

function DoneCard({ onPress }: { onPress(): void }): ReactElement {
  const styles = useStyles();
  return (
    <Card accessibilityLabel="Done for today. See your answers" onPress={onPress} style={styles.doneCard}>
      <Illustration name="homeDone" width={DONE_DRAWING_WIDTH} style={styles.doneDrawing} />
      <Text variant="title3" role="none">
        Done for today
      </Text>
      <Row gap="xs">
        <Text variant="bodyStrong" color="primary">
          See your answers
        </Text>
        <Icon icon={ChevronRight} size="medium" />
      </Row>
    </Card>
  );
}

function describeLength(questionCount: number, answerCount: number): string {
  if (answerCount > 0) return `${answerCount} of ${questionCount} answered, kept until midnight`;
  return `${formatCount(questionCount, 'question')}, about ${formatCount(Math.ceil(questionCount / QUESTIONS_PER_MINUTE), 'minute')}`;
}

/** The dominant element of Home. While collection is paused, the re-consent card takes its position. */
export function SurveyCard({ today, hasEntries }: { today: LocalDate; hasEntries: boolean }): ReactElement | null {
  const styles = useStyles();
  const navigation = useNavigation();
  const status = useSurveyStatus(DAILY_SURVEY_ID, today);
  const answerCount = useDraftAnswerCount(DAILY_SURVEY_ID, today);
  const openSurvey = (): void => navigation.navigate('Survey', { surveyId: DAILY_SURVEY_ID });

  if (status.state === 'paused') return null;
  if (status.state === 'done') return <DoneCard onPress={openSurvey} />;
  const startTitle = hasEntries ? 'How was today?' : 'Your first survey is ready';
  return (
    <Card isFlush>
      <Illustration name="homeBanner" />
      <Stack gap="lg" style={styles.body}>
        <Stack gap="xs">
          <Text variant="title3">{answerCount > 0 ? 'Pick up where you left off' : startTitle}</Text>
          {status.state === 'due' && (
            <Text color="textSecondary">{describeLength(status.questionCount, answerCount)}</Text>
          )}
        </Stack>
        <Button label={answerCount > 0 ? 'Continue today’s survey' : 'Start today’s survey'} onPress={openSurvey} />
      </Stack>
    </Card>
  );
}

const useStyles = createStyleHook(({ colorScheme, isLargeText }) => ({
  body: { padding: SPACING.xl },
  doneCard: {
    minHeight: 104,
    justifyContent: 'center',
    gap: 0,
    paddingRight: isLargeText ? SPACING.xl : '30%',
    borderWidth: 0,
    backgroundColor: PALETTES[colorScheme].sky,
  },
  doneDrawing: { position: 'absolute', right: 0, bottom: 0, width: '42%' },
}));
