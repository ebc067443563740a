import { TASK_NAMES, type TaskScheduleEntry } from '@daymark/domain';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import type { ComponentProps, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { formatShortDate, Illustration, ListGroup, ListRow, SectionHeading, Tag } from '../../../ui';
import { TASK_CONTENT } from '../task-content';

const ICON_WIDTH = 52;
/** On a narrower screen a tag would squeeze the text, so the status goes above the title. */
const MINIMUM_WIDTH_FOR_TAG = 375;

function describeHistory({ status, lastCompletedDate, dueDate }: TaskScheduleEntry): string {
  if (status === 'done') return 'Last done today';
  const history = lastCompletedDate ? `Last done ${formatShortDate(lastCompletedDate)}` : 'Not done yet';
  return status === 'upToDate' && dueDate ? `${history}, due ${formatShortDate(dueDate)}` : history;
}

function getStatusTag({ status, canRetry }: TaskScheduleEntry): ComponentProps<typeof Tag> | null {
  if (status === 'done') return { label: 'Done', tone: 'success', icon: Check };
  if (status === 'declined') return { label: 'Skipped' };
  if (canRetry) return { label: 'Retry', tone: 'accent' };
  return status === 'due' ? { label: 'Due', tone: 'accent' } : null;
}

function TaskRow({ entry }: { entry: TaskScheduleEntry }): ReactElement {
  const navigation = useNavigation();
  const { taskType } = entry;
  const { icon, topic, minuteCount } = TASK_CONTENT[taskType];
  const tag = getStatusTag(entry);
  const hasRoomForTag = useWindowDimensions().width >= MINIMUM_WIDTH_FOR_TAG;
  const lines = [`${topic}, ${minuteCount} min`, describeHistory(entry)];
  return (
    <ListRow
      title={TASK_NAMES[taskType]}
      subtitle={lines.join('\n')}
      accessibilityLabel={[TASK_NAMES[taskType], tag?.label, ...lines].filter(Boolean).join(', ')}
      leading={<Illustration name={icon} width={ICON_WIDTH} />}
      eyebrow={hasRoomForTag ? undefined : tag?.label}
      trailing={hasRoomForTag && tag && <Tag {...tag} />}
      onPress={() => navigation.navigate('Task', { taskType })}
    />
  );
}

/** Renders nothing without `entries`. */
export function TaskList({ title, entries }: { title: string; entries: TaskScheduleEntry[] }): ReactElement | null {
  if (entries.length === 0) return null;
  return (
    <>
      <SectionHeading title={title} />
      <ListGroup>
        {entries.map((entry) => (
          <TaskRow key={entry.taskType} entry={entry} />
        ))}
      </ListGroup>
    </>
  );
}
