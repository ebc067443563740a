import type { LibraryTopic } from '@daymark/domain';
import { Fragment, type ReactElement } from 'react';
import { ListGroup, ListRow, Note, SectionHeading, Stack } from '../../ui';
import { getTopicIcon } from './topic-icons';

type TopicListProps = { topics: LibraryTopic[]; onSelect(topicId: string): void };

export function TopicList({ topics, onSelect }: TopicListProps): ReactElement {
  const groups = [...new Set(topics.map(({ group }) => group))];
  return (
    <Stack>
      {groups.map((group) => (
        <Fragment key={group}>
          <SectionHeading title={group} />
          <ListGroup>
            {topics
              .filter((topic) => topic.group === group)
              .map(({ id, label }) => (
                <ListRow key={id} icon={getTopicIcon(id)} title={label} onPress={() => onSelect(id)} />
              ))}
          </ListGroup>
        </Fragment>
      ))}
      <Note>These pages come from other organizations. They don’t replace advice from your care team.</Note>
    </Stack>
  );
}
