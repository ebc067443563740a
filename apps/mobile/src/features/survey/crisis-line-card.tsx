import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { Card, ContactButton, Text } from '../../ui';

const FAILURE_MESSAGE = 'This phone couldn’t open that. You can call or text 988 from any phone.';

export function CrisisLineCard({ title }: { title: string }): ReactElement {
  return (
    <Card>
      <Text role="heading" variant="headline">
        {title}
      </Text>
      <Text color="textSecondary">
        If you’d like to talk to someone, the 988 Suicide & Crisis Lifeline is free, confidential and open at any hour.
      </Text>
      <ContactButton variant="secondary" icon={Phone} label="Call 988" url="tel:988" failureMessage={FAILURE_MESSAGE} />
      <ContactButton
        variant="secondary"
        icon={MessageCircle}
        label="Text 988"
        url="sms:988"
        failureMessage={FAILURE_MESSAGE}
      />
    </Card>
  );
}
