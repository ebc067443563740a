import Phone from 'lucide-react-native/icons/phone';
import { useState, type ReactElement } from 'react';
import { usePlatform } from '../../platform/ports/platform-context';
import { Button, Card, Divider, InlineError, Text } from '../../ui';

/** The same for every set of answers, so that it neither diagnoses nor reassures. */
export function CareGuidance(): ReactElement {
  const { links } = usePlatform();
  const [callError, setCallError] = useState<string | null>(null);
  const callEmergencyNumber = (): Promise<void> =>
    links.openExternal('tel:911').catch(() => setCallError('This device can’t place the call. Dial 911 on any phone.'));
  return (
    <Card>
      <Text role="heading" variant="headline">
        When to call your care team
      </Text>
      <Text>
        Call if symptoms are new or worse for over 24 hours, if you have a fever or signs of an infection, or whenever
        you are worried. Don’t wait for your next visit.
      </Text>
      <Divider />
      <Text role="heading" variant="headline">
        When to call 911
      </Text>
      <Text>
        Call now for trouble breathing or swallowing, chest pain, sudden loss of sight, sudden weakness, a drooping
        face, slurred speech, confusion, or a serious fall.
      </Text>
      <Button variant="secondary" icon={Phone} label="Call 911" onPress={callEmergencyNumber} />
      <InlineError message={callError} />
    </Card>
  );
}
