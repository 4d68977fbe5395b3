import { useEffect, useState } from 'react';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { CodeScreen } from '../screens/signIn/CodeScreen';
import { EmailScreen } from '../screens/signIn/EmailScreen';
import { IntroScreen } from '../screens/signIn/IntroScreen';
import { NotificationPromptScreen } from '../screens/signIn/NotificationPromptScreen';
import { loadIsOnboarded } from '../services/onboarding';
import { useServices } from '../store/ServicesContext';
import type { SignInParamList } from './types';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator<SignInParamList>();

export function SignInStack() {
  const theme = useNavigationTheme();
  const { storage } = useServices();
  const [isOnboarded, setIsOnboarded] = useState<boolean | null>(null);

  useEffect(() => {
    void loadIsOnboarded(storage).then(setIsOnboarded);
  }, [storage]);

  if (isOnboarded === null) return null;
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator
        initialRouteName={isOnboarded ? 'Email' : 'Onboarding'}
        screenOptions={{ headerShown: false }}
      >
        <Stack.Screen name='Onboarding' component={IntroScreen} />
        <Stack.Screen name='NotificationPrompt' component={NotificationPromptScreen} />
        <Stack.Screen name='Email' component={EmailScreen} />
        <Stack.Screen name='Code' component={CodeScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
