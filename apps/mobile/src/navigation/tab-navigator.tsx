import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { useAnnouncementRefresh } from '../features/announcements';
import { useHealthSync } from '../features/health';
import { HomeScreen } from '../features/home';
import { LibraryScreen } from '../features/library';
import { MoreScreen } from '../features/more';
import { useReminder } from '../features/reminder';
import { useWeeklyReportGeneration } from '../features/reports';
import { useTimeZoneRecording, useUploadNotices } from '../features/shell';
import { TasksScreen, useInterruptedTaskRecovery } from '../features/tasks';
import { TrendsScreen } from '../features/trends';
import { TabBar } from '../ui';

type TabRoutes = {
  Home: undefined;
  Tasks: undefined;
  Trends: { metricKeys?: string[]; dayCount?: 7 | 30 | 90 } | undefined;
  Library: { topic?: string } | undefined;
  More: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Tabs: NavigatorScreenParams<TabRoutes> | undefined;
    }
  }
}

const Tab = createBottomTabNavigator<TabRoutes>();

function buildTabOptions(TabIcon: LucideIcon): BottomTabNavigationOptions {
  return { tabBarIcon: ({ color, size }) => <TabIcon color={color} size={size} /> };
}

/** Work that runs for as long as a participant is enrolled. It is its own component, so that it re-renders no screen. */
function BackgroundWork(): null {
  useReminder();
  useTimeZoneRecording();
  useInterruptedTaskRecovery();
  useHealthSync();
  useWeeklyReportGeneration();
  useAnnouncementRefresh();
  useUploadNotices();
  return null;
}

export function TabNavigator(): ReactElement {
  return (
    <>
      <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        <Tab.Screen name="Home" component={HomeScreen} options={buildTabOptions(House)} />
        <Tab.Screen name="Tasks" component={TasksScreen} options={buildTabOptions(ClipboardCheck)} />
        <Tab.Screen name="Trends" component={TrendsScreen} options={buildTabOptions(ChartLine)} />
        <Tab.Screen name="Library" component={LibraryScreen} options={buildTabOptions(BookOpen)} />
        <Tab.Screen name="More" component={MoreScreen} options={buildTabOptions(Ellipsis)} />
      </Tab.Navigator>
      <BackgroundWork />
    </>
  );
}
