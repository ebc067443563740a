import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { accountSettingsScreens } from '../features/account-settings';
import { announcementScreens } from '../features/announcements';
import { dataExportScreens } from '../features/data-export';
import { dataSharingScreens } from '../features/data-sharing';
import { profileScreens } from '../features/enrollment';
import { eventScreens } from '../features/events';
import { healthScreens } from '../features/health';
import { reminderScreens } from '../features/reminder';
import { reportScreens } from '../features/reports';
import { studyInformationScreens } from '../features/study-information';
import { subStudyScreens } from '../features/sub-studies';
import { surveyScreens } from '../features/survey';
import { taskScreens } from '../features/tasks';
import { trendsScreens } from '../features/trends';
import { uploadScreens } from '../features/uploads';
import { volunteerScreens } from '../features/volunteering';
import { withdrawalScreens } from '../features/withdrawal';
import { useStackOptions } from '../ui';
import { TabNavigator } from './tab-navigator';

/** Each feature declares the parameters of its routes in its `routes.ts`. */
type ScreenDefinition = { component: ComponentType<never>; options?: NativeStackNavigationOptions };

const STACK_SCREENS: Record<string, ScreenDefinition> = {
  Tabs: { component: TabNavigator },
  ...surveyScreens,
  ...taskScreens,
  ...trendsScreens,
  ...healthScreens,
  ...reportScreens,
  ...eventScreens,
  ...reminderScreens,
  ...profileScreens,
  ...subStudyScreens,
  ...announcementScreens,
  ...volunteerScreens,
  ...dataSharingScreens,
  ...dataExportScreens,
  ...uploadScreens,
  ...accountSettingsScreens,
  ...studyInformationScreens,
  ...withdrawalScreens,
};

const Stack = createNativeStackNavigator();

/** The screens of an enrolled participant. */
export function ParticipantNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      {Object.entries(STACK_SCREENS).map(([name, { component, options }]) => (
        <Stack.Screen key={name} name={name} component={component as ComponentType} options={options} />
      ))}
    </Stack.Navigator>
  );
}
