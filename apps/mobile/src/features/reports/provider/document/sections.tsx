import { PROVIDER_REPORT_TEXT, type ProviderReport, type TaskRow } from '@daymark/domain';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook, Divider, RADII, Row, SPACING, Stack, Text } from '../../../../ui';
import { EventLetter } from './event-letter';

/** Tiles share a line where several of this width fit. */
const TILE_BASIS = 210;

type SectionProps = { title: string; caption?: string; children: ReactNode };

export function Section({ title, caption, children }: SectionProps): ReactElement {
  return (
    <Stack gap="sm">
      <Text variant="title3">{title}</Text>
      {caption ? <Caption>{caption}</Caption> : null}
      {children}
    </Stack>
  );
}

export function Caption({ children }: { children: ReactNode }): ReactElement {
  return (
    <Text variant="caption" color="textSecondary">
      {children}
    </Text>
  );
}

export function LargestChanges({ report: { symptoms, captions } }: { report: ProviderReport }): ReactElement {
  const styles = useStyles();
  return (
    <Section title="Largest changes" caption={captions.changes}>
      {symptoms.largestChanges.length === 0 && <Text>{symptoms.noChangeText}</Text>}
      <Row isWrapping gap="sm" align="stretch">
        {symptoms.largestChanges.map(({ label, firstThird, lastThird, magnitude, direction }) => (
          <View key={label} accessible style={[styles.tile, styles.change]}>
            <Text variant="bodyStrong">{label}</Text>
            <Row isWrapping gap="xs" justify="space-between" align="baseline">
              <Text variant="headline">
                {firstThird} <Text>to</Text> {lastThird}
              </Text>
              <Text variant="captionStrong">
                {magnitude} {direction}
              </Text>
            </Row>
          </View>
        ))}
      </Row>
    </Section>
  );
}

export function Events({ report: { eventLog, surveyFindings } }: { report: ProviderReport }): ReactElement {
  const styles = useStyles();
  return (
    <Section title="Logged events">
      {eventLog.events.length === 0 && <Text>{PROVIDER_REPORT_TEXT.noEvents}</Text>}
      <Row isWrapping align="flex-start">
        {eventLog.events.map(({ letter, title, date, note, checklist }, index) => (
          <Row key={index} accessible gap="sm" align="flex-start" style={styles.tile}>
            <EventLetter letter={letter} />
            <View style={styles.fill}>
              <Text variant="caption">
                <Text variant="captionStrong">{title}</Text>, {date}
              </Text>
              {note ? <Caption>“{note}”</Caption> : null}
              {checklist ? <Caption>{checklist}</Caption> : null}
            </View>
          </Row>
        ))}
      </Row>
      {surveyFindings.map(({ title, text, datesText }) => (
        <Text key={title} variant="caption">
          <Text variant="captionStrong">{title}:</Text> {text}
          {datesText && ` (${datesText})`}.
        </Text>
      ))}
    </Section>
  );
}

export function Tasks({ rows }: { rows: TaskRow[] }): ReactElement {
  const styles = useStyles();
  return (
    <Section title="Phone tasks" caption={PROVIDER_REPORT_TEXT.tasksCaption}>
      {rows.map(({ label, unit, baseline, latest, change }) => (
        <Fragment key={label}>
          <Divider />
          <Row accessible align="flex-start">
            <View style={[styles.fill, styles.taskText]}>
              <Text variant="bodyStrong">{label}</Text>
              <Caption>
                Baseline {baseline}, latest {latest} ({unit})
              </Caption>
            </View>
            <Text variant="bodyStrong">{change}</Text>
          </Row>
        </Fragment>
      ))}
      <Divider />
      <Caption>{PROVIDER_REPORT_TEXT.tasksNote}</Caption>
    </Section>
  );
}

export function Questions({ questions }: { questions: string[] }): ReactElement {
  return (
    <Section title="Participant’s questions">
      {questions.map((question, index) => (
        <Text key={index}>
          <Text variant="bodyStrong">{index + 1}.</Text> {question}
        </Text>
      ))}
    </Section>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  tile: { flexGrow: 1, flexShrink: 1, flexBasis: TILE_BASIS },
  change: { padding: SPACING.md, borderWidth: 1, borderColor: colors.border, borderRadius: RADII.cell },
  fill: { flex: 1 },
  taskText: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.md },
}));
