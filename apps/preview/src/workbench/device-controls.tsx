import { MS_PER_DAY, MS_PER_HOUR } from '@daymark/domain';
import { formatTime, formatWeekdayDate } from '@daymark/mobile/src/ui';
import type { ReactElement, ReactNode } from 'react';
import type { Phone } from '../phone/start-phone';
import { Actions, Choice, ControlGroup } from './controls';

export function DisplayControls({ phone, children }: { phone: Phone; children: ReactNode }): ReactElement {
  const { colorScheme, fontScale, isReduceMotionEnabled } = phone.display.getValues();
  return (
    <ControlGroup title="Display">
      <Choice
        label="Theme"
        options={{ Light: 'light', Dark: 'dark' } as const}
        value={colorScheme}
        onChange={(value) => phone.display.setValues({ colorScheme: value })}
      />
      <Choice
        label="Text size"
        options={{ '100%': 1, '135%': 1.35, '200%': 2 }}
        value={fontScale}
        onChange={(value) => phone.display.setValues({ fontScale: value })}
      />
      <Choice
        label="Motion"
        options={{ Full: false, Reduced: true }}
        value={isReduceMotionEnabled}
        onChange={(value) => phone.display.setValues({ isReduceMotionEnabled: value })}
      />
      {children}
    </ControlGroup>
  );
}

export function PhoneControls({ phone }: { phone: Phone }): ReactElement {
  return (
    <ControlGroup title="Phone">
      <Choice
        label="Network"
        options={{ Online: true, Offline: false }}
        value={phone.network.isConnected()}
        onChange={phone.network.setConnected}
      />
      <Choice
        label="App"
        options={{ Open: 'active', Switcher: 'inactive', Background: 'background' } as const}
        value={phone.lifecycle.getState()}
        onChange={phone.lifecycle.setState}
      />
      <Choice
        label="Walking task"
        options={{ Walking: 'walking', Still: 'standing', 'No sensor': 'missingSensor' } as const}
        value={phone.motionSensor.getMotion()}
        onChange={phone.motionSensor.setMotion}
      />
      <Actions label="Reset" actions={{ 'Restart app': phone.launchApp, 'Erase phone': phone.erase }} />
    </ControlGroup>
  );
}

export function ClockControls({ phone: { clock, notifications, lifecycle } }: { phone: Phone }): ReactElement {
  const { date, time } = clock.getLocalNow();
  const reminder = notifications.permission === 'granted' ? notifications.scheduledReminder : null;

  /** The app learns of a changed clock when it returns from the system settings. */
  function resetClock(): void {
    lifecycle.setState('background');
    clock.setNow(new Date());
    lifecycle.setState('active');
  }

  function tapReminder(): void {
    lifecycle.setState('active');
    notifications.tapReminder();
  }

  return (
    <ControlGroup title="Clock and reminder">
      <p className="readout">
        {formatWeekdayDate(date)}, {formatTime(time)}
      </p>
      <Actions
        label="Skip ahead"
        actions={{
          '1 hour': () => clock.advance(MS_PER_HOUR),
          '1 day': () => clock.advance(MS_PER_DAY),
          'Back to now': resetClock,
        }}
      />
      <Choice
        label="Notifications"
        options={{ Ask: 'undetermined', Allow: 'granted', Deny: 'denied' } as const}
        value={notifications.permission}
        onChange={(permission) => Object.assign(notifications, { permission })}
      />
      {reminder ? (
        <button className="notification" onClick={tapReminder}>
          <small>Daily at {formatTime(reminder.time)} · tap to open</small>
          <strong>{reminder.title}</strong>
          {reminder.body}
        </button>
      ) : (
        <p className="hint">No reminder is scheduled.</p>
      )}
    </ControlGroup>
  );
}
