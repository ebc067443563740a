import {
  CHECKLIST_ANSWER_LABELS,
  CHECKLIST_ANSWERS,
  RELAPSE_CHECKLIST_ITEMS,
  type RelapseChecklist,
} from '@daymark/domain';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useAccountStore, useIsCollectionPaused, useToday } from '../../data';
import {
  Banner,
  Button,
  Card,
  InlineError,
  Screen,
  SegmentedControl,
  formatMonthDay,
  Text,
  useDiscardConfirmation,
} from '../../ui';
import { CareGuidance } from './care-guidance';
import { findEvent, findRelapseOnDate, SAVE_ERROR_TEXT, saveEvent } from './event-repository';
import { PausedBanner } from './paused-banner';
import type { EventRoutes } from './routes';

const EMPTY_CHECKLIST: RelapseChecklist = {
  lastedOver24Hours: null,
  hasFeverInfectionOrHeat: null,
  is30DaysSinceLast: null,
};
const ANSWER_OPTIONS = CHECKLIST_ANSWERS.map((value) => ({ value, label: CHECKLIST_ANSWER_LABELS[value] }));

export function RelapseChecklistScreen({
  route: { params },
}: StaticScreenProps<EventRoutes['RelapseChecklist']>): ReactElement {
  const navigation = useNavigation();
  const store = useAccountStore();
  const today = useToday();
  const date = params?.date ?? today;
  const [event] = useState(() => (params?.eventId ? findEvent(store, params.eventId) : findRelapseOnDate(store, date)));
  const isPaused = useIsCollectionPaused() && !event;
  const savedChecklist = event?.checklist ?? EMPTY_CHECKLIST;
  const [checklist, setChecklist] = useState(savedChecklist);
  const [saveError, setSaveError] = useState<string | null>(null);
  const [isSaved, setIsSaved] = useState(false);
  const { discardDialog } = useDiscardConfirmation(!isPaused && !isSaved && checklist !== savedChecklist);

  function saveChecklist(): void {
    try {
      saveEvent(store, { kind: 'possibleRelapse', date, note: null, ...event, checklist }, event?.eventId);
    } catch {
      return setSaveError(SAVE_ERROR_TEXT);
    }
    setIsSaved(true);
  }

  // The guidance is below the questions too, but Save can be pressed without scrolling to it.
  if (isSaved) {
    return (
      <Screen
        key="saved"
        title="Saved to your event log"
        subtitle="Your answers will be on your provider report. Nobody is told about them, so here is when to get help."
        footer={<Button label="Done" onPress={navigation.goBack} />}
      >
        <CareGuidance />
      </Screen>
    );
  }

  return (
    <Screen
      eyebrow={event && `Possible relapse logged for ${formatMonthDay(event.date)}`}
      title="Relapse checklist"
      subtitle="Three things that your care team will ask. This can’t tell whether you are having a relapse."
      onClose={navigation.goBack}
      footer={
        !isPaused && (
          <>
            <InlineError message={saveError} />
            <Button label="Save to event log" onPress={saveChecklist} />
          </>
        )
      }
    >
      <Banner
        title="Nobody monitors your entries"
        message="If you are worried, call your care team. In an emergency, call 911."
      />
      {isPaused && <PausedBanner />}
      {RELAPSE_CHECKLIST_ITEMS.map(({ key, question }) => (
        <Card key={key}>
          <Text variant="label">{question}</Text>
          <SegmentedControl
            accessibilityLabel={question}
            options={ANSWER_OPTIONS}
            value={checklist[key]}
            onChange={(answer) => setChecklist({ ...checklist, [key]: answer })}
          />
        </Card>
      ))}
      <CareGuidance />
      {discardDialog}
    </Screen>
  );
}
