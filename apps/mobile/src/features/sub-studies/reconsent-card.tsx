import { MAIN_STUDY_ID } from '@daymark/contracts';
import { useNavigation } from '@react-navigation/native';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import type { ReactElement } from 'react';
import { useIsCollectionPaused } from '../../data';
import { Button, Card, IconTile, Text } from '../../ui';

/** Asks for a signature while an amendment to the main consent pauses collection. */
export function ReconsentCard(): ReactElement | null {
  const navigation = useNavigation();
  if (!useIsCollectionPaused()) return null;
  return (
    <Card>
      <IconTile icon={FilePenLine} tone="accent" size="large" />
      <Text variant="title3" role="heading">
        The study’s consent has changed
      </Text>
      <Text color="textSecondary">
        Surveys, tasks and health data are paused until you sign it. You can still see your history, export it or
        withdraw.
      </Text>
      <Button
        label="Read what changed"
        onPress={() => navigation.navigate('SignConsent', { studyId: MAIN_STUDY_ID })}
      />
    </Card>
  );
}
