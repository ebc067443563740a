import type { SubStudy } from '@daymark/contracts';
import { addDays, type LocalDate } from '@daymark/domain';
import { useNavigation } from '@react-navigation/native';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useCallback, type ReactElement } from 'react';
import { listSurveyDefinitions, useAccount, useLocalQuery, useToday } from '../../data';
import { formatCount, formatWeekday, IconTile, ListGroup, ListRow, Tag } from '../../ui';
import { getSurveyStatus, type SurveyStatus } from '../survey';
import { useJoinedSubStudies } from './use-joined-sub-studies';

function describeSurvey(status: SurveyStatus, today: LocalDate): string {
  if (status.state === 'due') return `${formatCount(status.questionCount, 'question')} to answer`;
  if (status.state !== 'done') return 'Paused for now';
  return status.nextDate === addDays(today, 1)
    ? 'Next questions tomorrow'
    : `Next questions on ${formatWeekday(status.nextDate)}`;
}

function SubStudyCard({ subStudy: { id, title } }: { subStudy: SubStudy }): ReactElement {
  const { navigate } = useNavigation();
  const today = useToday();
  const needsSignature = useAccount()?.reconsentStudyIds.includes(id);
  const surveys = useLocalQuery(
    useCallback(
      (store) => {
        const definitions = listSurveyDefinitions(store).filter(({ studyId }) => studyId === id);
        const surveyIds = new Set(definitions.map((definition) => definition.id));
        return Array.from(surveyIds, (surveyId) => ({ surveyId, status: getSurveyStatus(store, surveyId, today) }));
      },
      [id, today],
    ),
  );
  const survey = surveys.find(({ status }) => status.state === 'due') ?? surveys[0];
  const row = {
    eyebrow: 'Sub-study you joined',
    title,
    leading: <IconTile icon={FlaskConical} tone="accent" size="large" />,
  };

  if (needsSignature) {
    return (
      <ListRow
        {...row}
        subtitle="Its consent has changed. Sign to continue."
        onPress={() => navigate('SignConsent', { studyId: id })}
      />
    );
  }
  if (!survey) return <ListRow {...row} subtitle="Nothing extra to do" onPress={() => navigate('SubStudies')} />;
  return (
    <ListRow
      {...row}
      subtitle={describeSurvey(survey.status, today)}
      trailing={survey.status.state === 'due' && <Tag tone="accent" label="Due" />}
      onPress={() => navigate('Survey', { surveyId: survey.surveyId })}
    />
  );
}

export function SubStudyCards(): ReactElement[] {
  return useJoinedSubStudies().map((subStudy) => (
    <ListGroup key={subStudy.id}>
      <SubStudyCard subStudy={subStudy} />
    </ListGroup>
  ));
}
