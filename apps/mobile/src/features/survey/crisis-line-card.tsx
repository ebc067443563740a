import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import { useState, type ReactElement } from 'react';
import { usePlatform } from '../../platform/ports/platform-context';
import { Button, Card, InlineError, Text } from '../../ui';

export function CrisisLineCard(): ReactElement {
  const { links } = usePlatform();
  const [error, setError] = useState<string | null>(null);
  const openLine = (url: string): Promise<void> =>
    links
      .openExternal(url)
      .catch(() => setError('This phone couldn’t open that. You can call or text 988 from any phone.'));
  return (
    <Card>
      <Text role="heading" variant="headline">
        That sounds like a hard day
      </Text>
      <Text color="textSecondary">
        If you’d like to talk to someone, the 988 Suicide & Crisis Lifeline is free, confidential and open at any hour.
      </Text>
      <Button variant="secondary" icon={Phone} label="Call 988" onPress={() => openLine('tel:988')} />
      <Button variant="secondary" icon={MessageCircle} label="Text 988" onPress={() => openLine('sms:988')} />
      <InlineError message={error} />
    </Card>
  );
}
