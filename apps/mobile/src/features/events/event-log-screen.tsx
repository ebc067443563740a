import { EVENT_KIND_LABELS, type LoggedEvent } from '@daymark/domain';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useIsCollectionPaused } from '../../data';
import { Button, Card, EmptyState, formatLongDate, ListRow, ListScreen } from '../../ui';
import { EVENT_KIND_PRESENTATIONS } from './event-kinds';
import { useEvents } from './event-repository';
import { PausedBanner } from './paused-banner';

function EventRow({ event: { eventId, kind, date, note } }: { event: LoggedEvent }): ReactElement {
  const navigation = useNavigation();
  return (
    <Card isFlush>
      <ListRow
        icon={EVENT_KIND_PRESENTATIONS[kind].icon}
        eyebrow={formatLongDate(date)}
        title={EVENT_KIND_LABELS[kind]}
        subtitle={note ?? undefined}
        onPress={() => navigation.navigate('EventEditor', { eventId })}
      />
    </Card>
  );
}

export function EventLogScreen(): ReactElement {
  const navigation = useNavigation();
  const events = useEvents();
  const isPaused = useIsCollectionPaused();
  return (
    <ListScreen
      title="Event log"
      subtitle="What happened between your visits."
      onBack={navigation.goBack}
      footer={
        !isPaused && <Button icon={Plus} label="Log an event" onPress={() => navigation.navigate('EventEditor')} />
      }
      list={{
        data: events,
        keyExtractor: (event) => event.eventId,
        renderItem: ({ item }) => <EventRow event={item} />,
        ListEmptyComponent: (
          <EmptyState
            illustration="emptyLog"
            title="No events yet"
            message="Note a new medicine, a fall or a question as it comes up, so you don’t have to remember it at your next visit."
          />
        ),
      }}
    >
      {isPaused && <PausedBanner />}
    </ListScreen>
  );
}
