import { PROVIDER_REPORT_TEXT, type ProviderReport } from '@daymark/domain';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook, Divider, Row, SPACING, Stack, Text } from '../../../../ui';
import { MeasureList } from './measure-list';
import { Caption, Events, LargestChanges, Questions, Section, Tasks } from './sections';

type Props = { report: ProviderReport };

function Header({ report }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Row isWrapping justify="space-between" align="flex-end" style={styles.header}>
      <View style={styles.shrink}>
        <Text variant="captionStrong" color="primary">
          {PROVIDER_REPORT_TEXT.title}
        </Text>
        <Text variant="title3">{report.name}</Text>
        <Caption>{report.participantText}</Caption>
      </View>
      <View style={styles.shrink}>
        <Text variant="bodyStrong">{report.rangeText}</Text>
        <Caption>{report.answeredText}</Caption>
      </View>
    </Row>
  );
}

function Entries({ report }: Props): ReactElement {
  const { symptoms, captions, healthRows, taskRows, questions } = report;
  return (
    <>
      {symptoms.rows.length > 0 && <LargestChanges report={report} />}
      <Events report={report} />
      {symptoms.rows.length > 0 && (
        <Section title="Daily symptoms" caption={captions.symptoms}>
          <MeasureList report={report} rows={symptoms.rows} />
        </Section>
      )}
      {healthRows.length > 0 && (
        <Section title="Sleep and steps" caption={captions.health}>
          <MeasureList report={report} rows={healthRows} />
        </Section>
      )}
      {taskRows.length > 0 && <Tasks rows={taskRows} />}
      {questions.length > 0 && <Questions questions={questions} />}
    </>
  );
}

/** The report in native views. It is one column in the preview, and widens into tables in the shared image. */
export const ReportDocument = memo(function ReportDocument({ report }: Props): ReactElement {
  return (
    <Stack gap="xxl">
      <Header report={report} />
      {report.hasEntries ? <Entries report={report} /> : <Text variant="label">{PROVIDER_REPORT_TEXT.noEntries}</Text>}
      <Stack gap="sm">
        <Divider />
        <Caption>
          <Text variant="captionStrong">{PROVIDER_REPORT_TEXT.disclaimer}</Text> {PROVIDER_REPORT_TEXT.taskDisclaimer}{' '}
          {report.createdText}.
        </Caption>
      </Stack>
    </Stack>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  header: { paddingBottom: SPACING.md, borderBottomWidth: 3, borderBottomColor: colors.primary },
  shrink: { flexShrink: 1 },
}));
