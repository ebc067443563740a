import {
  MAXIMUM_SLIDER_VALUE,
  type SurveyAnswer,
  type SurveyAnswers,
  type SurveyDefinition,
  type SurveyItem,
} from '@daymark/domain';
import type { ReactElement } from 'react';
import { Card, Divider, Row, SeverityBar, SeverityCell, Stack, Tag, Text, useTheme } from '../../ui';

function ScoreRow({ label, score }: { label: string; score: number | null }): ReactElement {
  const { isLargeText } = useTheme();
  return (
    <Row accessible aria-label={`${label}, ${score === null ? 'skipped' : `${score} out of ${MAXIMUM_SLIDER_VALUE}`}`}>
      <Text style={{ flex: 1 }}>{label}</Text>
      {score !== null && <SeverityBar score={score} />}
      {score === null && !isLargeText && (
        <Text variant="caption" color="textSecondary">
          Skipped
        </Text>
      )}
      <SeverityCell score={score} />
    </Row>
  );
}

function listAnswerLabels(item: SurveyItem, answer: SurveyAnswer | undefined): string[] {
  if (typeof answer === 'boolean') return [answer ? 'Yes' : 'No'];
  if (!('options' in item)) return [];
  return item.options.filter(({ id }) => [answer].flat().includes(id)).map(({ label }) => label);
}

function ChoiceAnswer({ item, answer }: { item: SurveyItem; answer: SurveyAnswer | undefined }): ReactElement {
  const labels = listAnswerLabels(item, answer);
  const text = item.type === 'text' && typeof answer === 'string' ? answer : 'Skipped';
  return (
    <Row
      accessible
      aria-label={`${item.label}, ${labels.join(', ') || text}`}
      justify="space-between"
      gap="sm"
      isWrapping
    >
      <Text>{item.label}</Text>
      <Row gap="sm" isWrapping style={{ flexShrink: 1 }}>
        {labels.map((label) => (
          <Tag key={label} label={label} />
        ))}
        {labels.length === 0 && (
          <Text variant="caption" color="textSecondary">
            {text}
          </Text>
        )}
      </Row>
    </Row>
  );
}

type AnswerSummaryProps = { title: string; definition: SurveyDefinition; answers: SurveyAnswers };

/** Scores come first, highest first, and then the other answers in survey order. */
export function AnswerSummary({ title, definition, answers }: AnswerSummaryProps): ReactElement {
  const items = definition.items.filter(({ id }) => id in answers);
  const sliders = items.filter((item) => item.type === 'slider');
  const otherItems = items.filter((item) => item.type !== 'slider');
  const scores = sliders
    .map(({ id, label }) => ({ id, label, score: typeof answers[id] === 'number' ? answers[id] : null }))
    .sort((first, second) => (second.score ?? -1) - (first.score ?? -1));
  const [scale] = sliders;

  return (
    <Card>
      <Row justify="space-between" gap="xs" isWrapping>
        <Text role="heading" variant="label">
          {title}
        </Text>
        {scale && (
          <Text variant="caption" color="textSecondary">
            {`0 ${scale.minimumLabel}, ${MAXIMUM_SLIDER_VALUE} ${scale.maximumLabel}`.toLowerCase()}
          </Text>
        )}
      </Row>
      {scale && (
        <Stack gap="sm">
          {scores.map(({ id, ...row }) => (
            <ScoreRow key={id} {...row} />
          ))}
        </Stack>
      )}
      {scale && otherItems.length > 0 && <Divider />}
      {otherItems.map((item) => (
        <ChoiceAnswer key={item.id} item={item} answer={answers[item.id]} />
      ))}
    </Card>
  );
}
