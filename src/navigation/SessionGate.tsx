import { useEffect } from 'react';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { FirstSyncScreen } from '../screens/signIn/FirstSyncScreen';
import { ProfileSetupScreen } from '../screens/signIn/ProfileSetupScreen';
import { ChatProvider } from '../store/ChatProvider';
import { PlannerProvider, useRecords } from '../store/PlannerProvider';
import { AccountContext, useAccount, useSession } from '../store/SessionProvider';
import { useSelector } from '../store/useObservable';
import { PlannerStack } from './PlannerStack';
import { SignInStack } from './SignInStack';

/** Chooses between the sign-in screens and the signed-in account's screens. */
export function SessionGate() {
  const session = useSession();

  useEffect(() => {
    if (session.status !== 'loading') hideSplashScreen();
  }, [session.status]);

  if (session.status === 'signedOut') return <SignInStack />;
  if (session.status !== 'signedIn') return null;
  return (
    <AccountContext value={session.account}>
      <AccountScreens />
    </AccountContext>
  );
}

function AccountScreens() {
  const { replica } = useAccount();
  const hasCompletedPull = useSelector(replica.state, ({ progress }) => progress.hasCompletedPull);
  const [profile] = useRecords('profile');

  if (!hasCompletedPull) return <FirstSyncScreen />;
  if (!profile) return <ProfileSetupScreen />;
  return (
    <PlannerProvider profile={profile}>
      <ChatProvider>
        <PlannerStack />
      </ChatProvider>
    </PlannerProvider>
  );
}
