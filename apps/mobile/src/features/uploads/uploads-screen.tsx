import { getRecordDate } from '@daymark/contracts';
import { toLocalDate, toLocalTime } from '@daymark/domain';
import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { requeueRejectedRecords, useAccountRequest, useLocalQuery, type RejectedRecord } from '../../data';
import {
  Button,
  EmptyState,
  formatLongDate,
  formatMonthDay,
  formatTime,
  IconTile,
  InlineError,
  ListGroup,
  ListRow,
  ListScreen,
  Note,
  SectionHeading,
  showToast,
} from '../../ui';
import { RECORD_TYPE_LABELS } from './record-labels';
import { formatEntryCount, getUploadStatus } from './upload-status';

function formatUploadTime(timestamp: string): string {
  const instant = new Date(timestamp);
  return `${formatMonthDay(toLocalDate(instant))} at ${formatTime(toLocalTime(instant))}`;
}

function RejectedRecordRow({ record, error }: RejectedRecord): ReactElement {
  const date = getRecordDate(record) ?? toLocalDate(new Date(record.recordedAt));
  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon={CircleAlert} tone="danger" />}
        title={`${RECORD_TYPE_LABELS[record.type]}, ${formatLongDate(date)}`}
        subtitle={error.message}
      />
    </ListGroup>
  );
}

export function UploadsScreen(): ReactElement {
  const navigation = useNavigation();
  const { pendingCount, rejectedRecords, lastUploadAt } = useLocalQuery(getUploadStatus);
  const upload = useAccountRequest(async ({ store, sync }) => {
    requeueRejectedRecords(store);
    const { error } = await sync.run();
    if (error) throw error;
    if (getUploadStatus(store).rejectedRecords.length === 0) showToast('Everything is uploaded');
  });

  return (
    <ListScreen
      title="Uploads"
      onBack={navigation.goBack}
      list={{
        data: rejectedRecords,
        keyExtractor: ({ record }) => record.id,
        renderItem: ({ item }) => <RejectedRecordRow {...item} />,
      }}
      footer={
        (pendingCount > 0 || rejectedRecords.length > 0) && (
          <>
            <InlineError message={upload.errorMessage} />
            <Button label="Upload now" icon={CloudUpload} isBusy={upload.isSending} onPress={() => upload.send()} />
          </>
        )
      }
    >
      {pendingCount > 0 && (
        <EmptyState
          illustration="offline"
          title={`${formatEntryCount(pendingCount)} waiting`}
          message="Safe on this phone until you’re online."
        />
      )}
      {pendingCount === 0 && rejectedRecords.length === 0 && (
        <EmptyState illustration="allDone" title="Nothing is waiting" message="New entries upload as you save them." />
      )}
      <ListGroup>
        <ListRow
          icon={Clock}
          title="Last upload"
          subtitle={lastUploadAt ? formatUploadTime(lastUploadAt) : 'None from this phone yet'}
        />
      </ListGroup>
      <Note>You can use Daymark without a connection. It uploads whenever it is open and online.</Note>
      {rejectedRecords.length > 0 && <SectionHeading title="Not accepted by the study" />}
    </ListScreen>
  );
}
