import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useAccountRequest } from '../../data';
import { usePlatform } from '../../platform/ports/platform-context';
import { Button, Illustration, InlineError, Note, RadioGroup, Screen } from '../../ui';
import { buildCsvExport, buildJsonExport } from './export-files';

const FORMATS = {
  csv: { mimeType: 'text/csv', buildContent: buildCsvExport },
  json: { mimeType: 'application/json', buildContent: buildJsonExport },
};

const FORMAT_OPTIONS = [
  { value: 'csv', label: 'Spreadsheet (CSV)', description: 'Opens in Excel or Numbers' },
  { value: 'json', label: 'Complete copy (JSON)', description: 'Adds your account details' },
] as const;

export function DataExportScreen(): ReactElement {
  const navigation = useNavigation();
  const { files } = usePlatform();
  const [format, setFormat] = useState<keyof typeof FORMATS>('csv');
  const sharing = useAccountRequest(async ({ store }) => {
    const { mimeType, buildContent } = FORMATS[format];
    const uri = await files.writeFile(`daymark-${store.clock.getLocalNow().date}.${format}`, buildContent(store));
    await files.share({ uri, mimeType, title: 'Your Daymark data' });
  });

  return (
    <Screen
      header={<Illustration isRounded name="dataExport" />}
      title="Export my data"
      subtitle="A copy of your surveys, tasks, health data, events and reports, uploaded or not."
      onBack={navigation.goBack}
      footer={
        <>
          <InlineError
            message={
              sharing.error ? 'We couldn’t make the file. Check that your phone has free storage, and try again.' : null
            }
          />
          <Button label="Save or share" icon={Share} isBusy={sharing.isSending} onPress={() => sharing.send()} />
        </>
      }
    >
      <RadioGroup label="File type" options={FORMAT_OPTIONS} value={format} onChange={setFormat} />
      <Note icon={Lock}>
        The file holds your health information and has no password. Send it only somewhere you trust.
      </Note>
    </Screen>
  );
}
