import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { AssistantScreen } from '../screens/assistant/AssistantScreen';
import { ExamsScreen } from '../screens/exams/ExamsScreen';
import { GradesScreen } from '../screens/grades/GradesScreen';
import { TimetableScreen } from '../screens/timetable/TimetableScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { TabBar } from './TabBar';
import type { TabParamList } from './types';
import { usePhotoRecovery, useReminderTaps } from './useLaunchRoutes';

const Tabs = createBottomTabNavigator<TabParamList>();

export function MainTabs() {
  useReminderTaps();
  usePhotoRecovery();
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    >
      <Tabs.Screen name='Today' component={TodayScreen} />
      <Tabs.Screen name='Timetable' component={TimetableScreen} />
      <Tabs.Screen name='Grades' component={GradesScreen} />
      <Tabs.Screen name='Exams' component={ExamsScreen} />
      <Tabs.Screen name='Assistant' component={AssistantScreen} />
    </Tabs.Navigator>
  );
}
