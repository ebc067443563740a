import type { StudyInformation } from '@daymark/contracts';
import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { Button, Card, ContactButton, EmptyState, Note, Screen, Stack, Text } from '../../ui';
import { LoadingState } from './loading-state';
import { useStudyInformation } from './use-study-information';

function ContactCard({ role, name, email, phone }: StudyInformation['contacts'][number]): ReactElement {
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="captionStrong" color="accentText">
          {role}
        </Text>
        <Text variant="headline" role="heading">
          {name}
        </Text>
        <Text selectable color="textSecondary">
          {[phone, email].filter(Boolean).join('\n')}
        </Text>
      </Stack>
      {phone && (
        <ContactButton
          icon={Phone}
          label="Call"
          accessibilityLabel={`Call ${name}`}
          url={`tel:${phone.replace(/[^\d+,]/g, '')}`}
          failureMessage="This phone can’t place the call. Dial the number on another phone."
        />
      )}
      {email && (
        <ContactButton
          icon={Mail}
          label="Email"
          accessibilityLabel={`Email ${name}`}
          url={`mailto:${email}`}
          failureMessage="No email app is set up here. Write to the address from any device."
        />
      )}
    </Card>
  );
}

export function StudyContactsScreen(): ReactElement {
  const navigation = useNavigation();
  const { information, query } = useStudyInformation();
  return (
    <Screen
      title="Study contacts"
      subtitle="For questions about the study, your data or your rights."
      onBack={navigation.goBack}
    >
      {information?.contacts.map((contact) => <ContactCard key={contact.role + contact.name} {...contact} />) ?? (
        <LoadingState query={query} subject="the contacts" />
      )}
      {information?.contacts.length === 0 && (
        <EmptyState
          illustration="emptySearch"
          title="Reach the team by email"
          message="No contact is listed yet. Reply to any email from the study, such as the one with your signed consent."
        />
      )}
      <Note>The study team can’t give medical advice, and nobody monitors your entries.</Note>
      <Button variant="inline" label="When to seek care" onPress={() => navigation.navigate('WhenToSeekCare')} />
    </Screen>
  );
}
