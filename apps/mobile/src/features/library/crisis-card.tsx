import { CRISIS_ENTRY } from '@daymark/domain';
import ExternalLink from 'lucide-react-native/icons/external-link';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { Button, Card, ContactButton, Stack, Text, useAnnouncement } from '../../ui';
import { useOpenLibraryPage } from './use-open-library-page';

const FAILURE_MESSAGE = 'This phone couldn’t open that. You can call or text 988 from any phone.';

export function CrisisCard(): ReactElement {
  const openPage = useOpenLibraryPage();
  useAnnouncement('Support is available now. Call or text 988.');
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="title3">Call or text 988</Text>
        <Text color="textSecondary">The Suicide & Crisis Lifeline is free, confidential and open now.</Text>
      </Stack>
      <Stack gap="sm">
        <ContactButton variant="primary" icon={Phone} label="Call 988" url="tel:988" failureMessage={FAILURE_MESSAGE} />
        <ContactButton icon={MessageCircle} label="Text 988" url="sms:988" failureMessage={FAILURE_MESSAGE} />
        <Button variant="text" icon={ExternalLink} label="988 website" onPress={() => openPage(CRISIS_ENTRY)} />
      </Stack>
      <Text variant="caption" color="textSecondary">
        In an emergency, call 911. Nobody monitors your searches.
      </Text>
    </Card>
  );
}
