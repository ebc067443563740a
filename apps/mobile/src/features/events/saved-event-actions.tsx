import { describeRelapseChecklist, type LoggedEvent } from '@daymark/domain';
import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useAccountStore } from '../../data';
import { ConfirmDialog, ListGroup, ListRow, showToast } from '../../ui';
import { deleteEvent, SAVE_ERROR_TEXT, useEvents } from './event-repository';

export function SavedEventActions({ event, onDeleted }: { event: LoggedEvent; onDeleted(): void }): ReactElement {
  const navigation = useNavigation();
  const store = useAccountStore();
  const checklist = useEvents().find(({ eventId }) => eventId === event.eventId)?.checklist;
  const [isConfirming, setIsConfirming] = useState(false);
  const [deleteError, setDeleteError] = useState<string | null>(null);

  function confirmDeletion(): void {
    try {
      deleteEvent(store, event);
    } catch {
      return setDeleteError(SAVE_ERROR_TEXT);
    }
    setIsConfirming(false);
    showToast('Event deleted');
    onDeleted();
  }

  return (
    <>
      <ListGroup>
        {event.kind === 'possibleRelapse' && (
          <ListRow
            icon={ListChecks}
            title="Relapse checklist"
            subtitle={(checklist && describeRelapseChecklist(checklist)) ?? 'Not answered'}
            onPress={() => navigation.navigate('RelapseChecklist', { eventId: event.eventId })}
          />
        )}
        <ListRow
          isDanger
          icon={Trash}
          title="Delete event"
          accessoryIcon={null}
          onPress={() => setIsConfirming(true)}
        />
      </ListGroup>
      <ConfirmDialog
        isDestructive
        isVisible={isConfirming}
        title="Delete this event?"
        message="It leaves your log and your reports, and its note is erased from the study’s records."
        confirmLabel="Delete"
        error={deleteError}
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
