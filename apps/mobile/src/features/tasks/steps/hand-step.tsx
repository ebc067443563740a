import { TASK_NAMES, type TaskType } from '@daymark/domain';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import HandIcon from 'lucide-react-native/icons/hand';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, ConfirmDialog, Screen, useTheme } from '../../../ui';
import type { HandTurn, TaskSession } from '../session/task-session';
import { CenteredMessage } from '../centered-message';
import { SunDisc } from '../sun-disc';
import { DeclineButton } from './decline-button';

const HAND_ICON_SIZE = 88;

type HandStepProps = { taskType: TaskType; session: TaskSession; handTurn: HandTurn };

export function HandStep({ taskType, session, handTurn: { hand, isFirst } }: HandStepProps): ReactElement {
  const navigation = useNavigation();
  const { colors, isLargeText } = useTheme();
  const [isConfirmingStop, setIsConfirmingStop] = useState(false);
  usePreventRemove(!isFirst, () => setIsConfirmingStop(true));

  return (
    <Screen
      onClose={navigation.goBack}
      progress={{ accessibilityLabel: `${TASK_NAMES[taskType]}, hands`, value: isFirst ? 1 : 2, total: 2 }}
      footer={
        <>
          <Button label="I’m ready" onPress={session.startHand} />
          <DeclineButton taskType={taskType} label="I can’t use this hand today" onDecline={session.decline} />
        </>
      }
    >
      <CenteredMessage
        title={isFirst ? `First, your ${hand} hand` : `Now your ${hand} hand`}
        message={
          isFirst ? 'Lay the phone flat and get comfortable.' : 'Rest for as long as you like, but keep the app open.'
        }
        picture={
          !isLargeText && (
            <SunDisc>
              <View style={hand === 'left' && styles.mirrored}>
                <HandIcon size={HAND_ICON_SIZE} strokeWidth={1.5} color={colors.onAccent} />
              </View>
            </SunDisc>
          )
        }
      />
      <ConfirmDialog
        isVisible={isConfirmingStop}
        title="Stop this task?"
        message="This try won’t appear in your charts. To keep your first hand’s result, go back and choose “I can’t use this hand today”."
        confirmLabel="Yes, stop"
        cancelLabel="Go back"
        onConfirm={session.abort}
        onCancel={() => setIsConfirmingStop(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
