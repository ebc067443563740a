import { usePreventRemove } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { ScreenFrame, useTheme } from '../../../ui';
import { CenteredMessage } from '../centered-message';
import { SunDisc } from '../sun-disc';

const CHECK_SIZE = 80;

/** A short pause after a run, with nothing to press. */
export function FinishedStep(): ReactElement {
  const { colors } = useTheme();
  usePreventRemove(true, () => undefined);
  return (
    <ScreenFrame>
      <CenteredMessage
        title="Finished"
        message="You can relax."
        picture={
          <SunDisc>
            <Check size={CHECK_SIZE} color={colors.onAccent} />
          </SunDisc>
        }
      />
    </ScreenFrame>
  );
}
