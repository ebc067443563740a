import { MAIN_STUDY_ID } from '@daymark/contracts';
import { useNavigation } from '@react-navigation/native';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import type { ReactElement } from 'react';
import { Banner } from '../../ui';

export function PausedBanner({ title = 'New entries are paused' }: { title?: string }): ReactElement {
  const { navigate } = useNavigation();
  return (
    <Banner
      icon={FilePenLine}
      title={title}
      message="The study’s consent has changed. Sign it to continue."
      action={{ label: 'Read what changed', onPress: () => navigate('SignConsent', { studyId: MAIN_STUDY_ID }) }}
    />
  );
}
