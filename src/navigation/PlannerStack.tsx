import { memo } from 'react';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ExamEditorScreen } from '../screens/exams/ExamEditorScreen';
import { AnalyticsScreen } from '../screens/grades/AnalyticsScreen';
import { GradingRulesScreen } from '../screens/grades/GradingRulesScreen';
import { ResultEditorScreen } from '../screens/grades/ResultEditorScreen';
import { TargetPlannerScreen } from '../screens/grades/TargetPlannerScreen';
import { ScanScreen } from '../screens/scan/ScanScreen';
import { ScanCropScreen } from '../screens/scan/ScanCropScreen';
import { ScanReviewScreen } from '../screens/scan/ScanReviewScreen';
import { ScanRowEditorScreen } from '../screens/scan/ScanRowEditorScreen';
import { SemesterEditorScreen } from '../screens/semesters/SemesterEditorScreen';
import { SemestersScreen } from '../screens/semesters/SemestersScreen';
import { DeleteAccountScreen } from '../screens/settings/DeleteAccountScreen';
import { ExportScreen } from '../screens/settings/ExportScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { ProfileEditorScreen } from '../screens/settings/ProfileEditorScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { ClassEditorScreen } from '../screens/timetable/ClassEditorScreen';
import { linking } from './linking';
import { MainTabs } from './MainTabs';
import type { PlannerParamList } from './types';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator<PlannerParamList>();

// Memoised, because its parent renders on every change of the profile.
export const PlannerStack = memo(function PlannerStack() {
  return (
    <NavigationContainer theme={useNavigationTheme()} linking={linking}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name='Tabs' component={MainTabs} />
        <Stack.Screen name='ClassEditor' component={ClassEditorScreen} />
        {/* A tapped reminder opens its exam above an editor that is already open. */}
        <Stack.Screen
          name='ExamEditor'
          component={ExamEditorScreen}
          getId={({ params }) => params.id}
        />
        <Stack.Screen name='ResultEditor' component={ResultEditorScreen} />
        <Stack.Screen name='Analytics' component={AnalyticsScreen} />
        <Stack.Screen name='TargetPlanner' component={TargetPlannerScreen} />
        <Stack.Screen name='GradingRules' component={GradingRulesScreen} />
        <Stack.Screen name='Semesters' component={SemestersScreen} />
        <Stack.Screen name='SemesterEditor' component={SemesterEditorScreen} />
        <Stack.Screen name='Scan' component={ScanScreen} />
        {/* The back swipe would compete with dragging a corner. */}
        <Stack.Screen
          name='ScanCrop'
          component={ScanCropScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name='ScanReview' component={ScanReviewScreen} />
        <Stack.Screen name='ScanRowEditor' component={ScanRowEditorScreen} />
        <Stack.Screen name='Settings' component={SettingsScreen} />
        <Stack.Screen name='ProfileEditor' component={ProfileEditorScreen} />
        <Stack.Screen name='Export' component={ExportScreen} />
        <Stack.Screen name='Privacy' component={PrivacyScreen} />
        <Stack.Screen name='DeleteAccount' component={DeleteAccountScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
});
