import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import ImageIcon from 'lucide-react-native/icons/image';
import Share from 'lucide-react-native/icons/share';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import type { View } from 'react-native';
import { useAccountStore, useLocalQuery } from '../../../data';
import { usePlatform } from '../../../platform/ports/platform-context';
import { Button, Card, InlineError, Screen, useTheme } from '../../../ui';
import { ReportDocument } from './document/report-document';
import { loadProviderReport, type ProviderReportOptions } from './load-provider-report';
import { ReportImage } from './report-image';
import { shareProviderReport, type ReportFormat } from './share-provider-report';

export function ProviderReportPreviewScreen({ route }: StaticScreenProps<ProviderReportOptions>): ReactElement {
  const options = route.params;
  const navigation = useNavigation();
  const { isLargeText } = useTheme();
  const platform = usePlatform();
  const store = useAccountStore();
  const report = useLocalQuery(useCallback((queryStore) => loadProviderReport(queryStore, options), [options]));
  const imageRef = useRef<View>(null);
  const [busyFormat, setBusyFormat] = useState<ReportFormat | null>(null);
  const [shareError, setShareError] = useState<string | null>(null);

  async function shareReport(format: ReportFormat): Promise<void> {
    if (busyFormat) return;
    setBusyFormat(format);
    setShareError(null);
    try {
      await shareProviderReport(platform, store, { format, range: options, report, imageRef });
    } catch {
      setShareError('We couldn’t share the report. Check that your phone has free storage, and try again.');
    }
    setBusyFormat(null);
  }

  const shareControls = (
    <>
      <InlineError message={shareError} />
      <Button icon={Share} label="Share as PDF" isBusy={busyFormat === 'pdf'} onPress={() => shareReport('pdf')} />
      <Button
        variant="text"
        icon={ImageIcon}
        label="Share as image"
        isBusy={busyFormat === 'png'}
        onPress={() => shareReport('png')}
      />
    </>
  );

  // At large text sizes a footer scrolls with the content, which would put it many screens down.
  return (
    <>
      <ReportImage report={report} viewRef={imageRef} />
      <Screen
        title="Preview"
        subtitle="This is what your clinician will see."
        onBack={navigation.goBack}
        footer={!isLargeText && shareControls}
      >
        {isLargeText && shareControls}
        <Card>
          <ReportDocument report={report} />
        </Card>
      </Screen>
    </>
  );
}
