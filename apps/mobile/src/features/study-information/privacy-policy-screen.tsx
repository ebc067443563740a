import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Screen, SectionHeading, Stack, Text } from '../../ui';
import { LoadingState } from './loading-state';
import { useStudyInformation } from './use-study-information';

export function PrivacyPolicyScreen(): ReactElement {
  const navigation = useNavigation();
  const { information, query } = useStudyInformation();
  return (
    <Screen
      title="Privacy policy"
      subtitle="What Daymark collects, who can see it, and what you control."
      onBack={navigation.goBack}
    >
      {information?.privacyPolicy.map(({ title, paragraphs }) => (
        <Stack key={title}>
          <SectionHeading title={title} />
          {paragraphs.map((paragraph) => (
            <Text key={paragraph}>{paragraph}</Text>
          ))}
        </Stack>
      )) ?? <LoadingState query={query} subject="the privacy policy" />}
    </Screen>
  );
}
