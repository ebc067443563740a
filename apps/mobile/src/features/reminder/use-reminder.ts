import { DAILY_SURVEY_ID } from '@daymark/domain';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useProfile } from '../../data';
import { usePlatform } from '../../platform/ports/platform-context';
import { scheduleReminder } from './schedule-reminder';

/** Android does not move a scheduled notification when the time zone changes, so each foreground schedules it again. */
function useReminderSchedule(): void {
  const { notifications, lifecycle } = usePlatform();
  const { reminderTime, timezone } = useProfile();
  useEffect(() => {
    // After a failure, the next foreground tries again.
    const updateSchedule = (): void => void scheduleReminder(notifications, reminderTime).catch(() => {});
    updateSchedule();
    return lifecycle.subscribe((state) => state === 'active' && updateSchedule());
  }, [notifications, lifecycle, reminderTime, timezone]);
}

function useReminderTap(): void {
  const { notifications } = usePlatform();
  const navigation = useNavigation();
  useEffect(() => {
    function handleTap(): void {
      if (notifications.consumeReminderTap())
        navigation.navigate('Survey', { surveyId: DAILY_SURVEY_ID }, { pop: true });
    }
    handleTap();
    return notifications.subscribeToReminderTaps(handleTap);
  }, [notifications, navigation]);
}

/** Keeps the reminder scheduled, and opens the survey on a tap. The session manager cancels it when a session ends. */
export function useReminder(): void {
  useReminderSchedule();
  useReminderTap();
}
