import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { useStackOptions } from '../../ui';

const Stack = createNativeStackNavigator();

/** A stack that starts at the first of `screens`. */
export function EnrollmentStack({ screens }: { screens: Record<string, { component: ComponentType }> }): ReactElement {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      {Object.entries(screens).map(([name, { component }]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
