import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Screen } from '../../ui';
import { CareGuidance } from '../events';
import { CrisisLineCard } from '../survey';

export function WhenToSeekCareScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen
      title="When to seek care"
      subtitle="Nobody monitors your entries, so Daymark can’t get help for you."
      onBack={navigation.goBack}
    >
      <CareGuidance />
      <CrisisLineCard title="When you feel low or unsafe" />
    </Screen>
  );
}
