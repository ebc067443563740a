import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useAccountStore, useIsCollectionPaused } from '../../data';
import { Screen } from '../../ui';
import { EventForm } from './event-form';
import { EventKindPicker } from './event-kind-picker';
import { findEvent } from './event-repository';
import { PausedBanner } from './paused-banner';
import type { EventRoutes } from './routes';

export function EventEditorScreen({ route: { params } }: StaticScreenProps<EventRoutes['EventEditor']>): ReactElement {
  const navigation = useNavigation();
  const store = useAccountStore();
  const [event] = useState(() => findEvent(store, params?.eventId));
  // Read once, so that a pause that begins while the form is open does not discard its text.
  const [isPaused] = useState(useIsCollectionPaused() && !event);
  const [kind, setKind] = useState(event?.kind ?? params?.kind);

  if (kind && !isPaused) return <EventForm initialKind={kind} event={event} />;
  return (
    <Screen title="Log an event" onBack={navigation.goBack}>
      {isPaused ? <PausedBanner /> : <EventKindPicker onSelect={setKind} />}
    </Screen>
  );
}
