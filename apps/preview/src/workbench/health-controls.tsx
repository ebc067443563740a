import { createEmptyHealthData } from '@daymark/mobile/src/platform/fakes/health-data';
import type { ReactElement } from 'react';
import { generateHealthHistory } from '../phone/create-preview-platform';
import type { Phone } from '../phone/start-phone';
import { Choice, ControlGroup } from './controls';

export function HealthControls({ phone }: { phone: Phone }): ReactElement {
  const { healthStore } = phone;
  return (
    <ControlGroup title="Health data">
      <Choice
        label="Store"
        options={{ 'Apple Health': 'healthKit', 'Health Connect': 'healthConnect' } as const}
        value={healthStore.id}
        onChange={(id) => Object.assign(healthStore, { id })}
      />
      <Choice
        label="Contents"
        options={{ 'Phone and watch': true, Empty: false }}
        value={healthStore.data.deviceSteps.length > 0}
        onChange={(hasData) =>
          hasData ? generateHealthHistory(phone) : Object.assign(healthStore, { data: createEmptyHealthData() })
        }
      />
      <Choice
        label="Sleep access"
        options={{ Allow: false, Deny: true }}
        value={healthStore.deniedPermissions.has('sleepMinutes')}
        onChange={(isDenied) => healthStore.deniedPermissions[isDenied ? 'add' : 'delete']('sleepMinutes')}
      />
      <p className="hint">The app reads changes when it returns from the background.</p>
    </ControlGroup>
  );
}
