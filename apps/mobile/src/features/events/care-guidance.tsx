import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { Card, ContactButton, Divider, Text } from '../../ui';

/** The same for every set of answers, so that it neither diagnoses nor reassures. */
export function CareGuidance(): ReactElement {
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
      <ContactButton
        icon={Phone}
        label="Call 911"
        url="tel:911"
        failureMessage="This device can’t place the call. Dial 911 on any phone."
      />
    </Card>
  );
}
