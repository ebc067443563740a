import { formatReportNumber, type SymptomWeek, type WeeklyReportItem } from '@daymark/domain';
import { useNavigation } from '@react-navigation/native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartIncreasing from 'lucide-react-native/icons/chart-no-axes-column-increasing';
import type { ReactElement } from 'react';
import { Card, CardLink, formatCount, Row, SPACING, Stack, Tag, Text, WeekRow } from '../../../ui';

function describeMean({ meanScore, priorMeanScore }: SymptomWeek): string {
  const meanText = formatReportNumber(meanScore, 1);
  if (priorMeanScore === null) return `Average ${meanText}`;
  const priorText = formatReportNumber(priorMeanScore, 1);
  if (priorText === meanText) return `Average ${meanText}, the same as the week before`;
  return `Average ${meanText}, ${meanScore > priorMeanScore ? 'up' : 'down'} from ${priorText} the week before`;
}

function describeAnswerCounts({ answerCount, priorAnswerCount }: SymptomWeek): string {
  return `From ${formatCount(answerCount, 'answer')}, and ${priorAnswerCount || 'none'} the week before`;
}

function ReasonTag({ item }: { item: WeeklyReportItem }): ReactElement {
  if (item.reason === 'severe') return <Tag label="Severe" tone="accent" icon={ChartIncreasing} />;
  return <Tag label="Changed" tone="primary" icon={(item.change ?? 0) > 0 ? ArrowUp : ArrowDown} />;
}

type SymptomWeekCardProps = { label: string; item: WeeklyReportItem; week: SymptomWeek };

export function SymptomWeekCard({ label, item, week }: SymptomWeekCardProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Card isFlush>
      <Stack gap="sm" style={{ padding: SPACING.xl, paddingBottom: SPACING.lg }}>
        <Row isWrapping gap="xs" justify="space-between">
          <Text role="heading" variant="headline">
            {label}
          </Text>
          <ReasonTag item={item} />
        </Row>
        <Text variant="caption">{describeMean(week)}</Text>
        <WeekRow accessibilityLabel={label} days={week.days} />
        <Text variant="caption" color="textSecondary">
          {describeAnswerCounts(week)}
        </Text>
      </Stack>
      <CardLink
        icon={BookOpen}
        label={`Read about ${label.toLowerCase()}`}
        onPress={() =>
          navigation.navigate('Tabs', { screen: 'Library', params: { topic: item.libraryQuery } }, { pop: true })
        }
      />
    </Card>
  );
}
