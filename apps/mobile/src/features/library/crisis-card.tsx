import { CRISIS_ENTRY } from '@daymark/domain';
import ExternalLink from 'lucide-react-native/icons/external-link';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import { useState, type ReactElement } from 'react';
import { usePlatform } from '../../platform/ports/platform-context';
import { Button, Card, InlineError, Stack, Text, useAnnouncement } from '../../ui';
import { useOpenLibraryPage } from './use-open-library-page';

export function CrisisCard(): ReactElement {
  const { links } = usePlatform();
  const openPage = useOpenLibraryPage();
  const [error, setError] = useState<string>();
  useAnnouncement('Support is available now. Call or text 988.');
  const contactLifeline = (url: string): Promise<void> =>
    links.openExternal(url).catch(() => setError('This device can’t do that. Call or text 988 from any phone.'));
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="title3">Talk to someone now</Text>
        <Text color="textSecondary">The 988 Suicide & Crisis Lifeline is free, private and open day and night.</Text>
      </Stack>
      <Stack gap="sm">
        <Button icon={Phone} label="Call 988" onPress={() => contactLifeline('tel:988')} />
        <Button variant="secondary" icon={MessageCircle} label="Text 988" onPress={() => contactLifeline('sms:988')} />
        <InlineError message={error} />
        <Button
          variant="text"
          icon={ExternalLink}
          label="Open the 988 website"
          onPress={() => openPage(CRISIS_ENTRY)}
        />
      </Stack>
      <Text variant="caption" color="textSecondary">
        In an emergency, call 911. The study team doesn’t see your searches.
      </Text>
    </Card>
  );
}
