import { EVENT_KIND_LABELS, listEventKinds, type EventKind } from '@daymark/domain';
import type { ReactElement } from 'react';
import { useProfile } from '../../data';
import { ListGroup, ListRow } from '../../ui';
import { EVENT_KIND_PRESENTATIONS } from './event-kinds';

export function EventKindPicker({ onSelect }: { onSelect(kind: EventKind): void }): ReactElement {
  const { hasMs = 'unsure' } = useProfile();
  return (
    <ListGroup>
      {listEventKinds(hasMs).map((kind) => (
        <ListRow
          key={kind}
          icon={EVENT_KIND_PRESENTATIONS[kind].icon}
          title={EVENT_KIND_LABELS[kind]}
          onPress={() => onSelect(kind)}
        />
      ))}
    </ListGroup>
  );
}
