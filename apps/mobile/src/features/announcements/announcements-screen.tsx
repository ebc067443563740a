import type { Announcement } from '@daymark/contracts';
import { toLocalDate } from '@daymark/domain';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useAccountRequest, useAccountStore, useStoredValue } from '../../data';
import { Card, EmptyState, formatLongDate, InlineError, ListScreen, Row, Tag, Text } from '../../ui';
import { ANNOUNCEMENTS, READ_ANNOUNCEMENT_IDS, useAnnouncementFetch } from './announcement-inbox';

function AnnouncementCard({ announcement, isNew }: { announcement: Announcement; isNew: boolean }): ReactElement {
  return (
    <Card>
      <Row justify="space-between" isWrapping>
        <Text variant="captionStrong" color="textSecondary">
          {formatLongDate(toLocalDate(new Date(announcement.publishedAt)))}
        </Text>
        {isNew && <Tag label="New" tone="accent" />}
      </Row>
      <Text variant="title3" role="heading">
        {announcement.title}
      </Text>
      <Text>{announcement.body}</Text>
    </Card>
  );
}

export function AnnouncementsScreen(): ReactElement {
  const navigation = useNavigation();
  const { values } = useAccountStore();
  const announcements = useStoredValue(ANNOUNCEMENTS);
  const [previouslyReadIds] = useState(() => values.get(READ_ANNOUNCEMENT_IDS));
  const refresh = useAnnouncementFetch();
  const { send: markAsRead } = useAccountRequest(({ store }, ids: string[]) =>
    store.values.set(READ_ANNOUNCEMENT_IDS, ids),
  );

  useEffect(() => {
    if (announcements) markAsRead(announcements.map(({ id }) => id));
  }, [announcements, markAsRead]);

  const emptyState = announcements ? (
    <EmptyState
      illustration="emptyInbox"
      title="No news yet"
      message="When the study team has something to share, it will appear here."
    />
  ) : (
    <EmptyState
      illustration="offline"
      title="Connect to see the news"
      message="Announcements are saved on this phone once they have loaded."
      action={{ label: 'Try again', isBusy: refresh.isSending, onPress: () => refresh.send() }}
    />
  );

  return (
    <ListScreen
      title="Study news"
      subtitle="Announcements from the study team."
      onBack={navigation.goBack}
      refresh={{ isRefreshing: refresh.isSending, onRefresh: () => refresh.send() }}
      list={{
        data: announcements,
        keyExtractor: ({ id }) => id,
        renderItem: ({ item }) => <AnnouncementCard announcement={item} isNew={!previouslyReadIds.includes(item.id)} />,
        ListEmptyComponent: emptyState,
      }}
    >
      <InlineError message={refresh.errorMessage} />
    </ListScreen>
  );
}
