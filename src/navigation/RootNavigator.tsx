import { NavigationContainer } from '@react-navigation/native';
import { getNavigationTheme, useTheme } from '@/lib/theme';
import { ProfileSetupScreen } from '@/screens/account/ProfileSetupScreen';
import { SignInScreen } from '@/screens/account/SignInScreen';
import { accountScreens } from './accountScreens';
import { communityScreens, publicCommunityScreens } from './communityScreens';
import { exploreScreens } from './exploreScreens';
import { linking } from './linking';
import { offlineScreens } from './offlineScreens';
import { proScreens } from './proScreens';
import { ranksScreens } from './ranksScreens';
import { Stack } from './Stack';
import { sessionsScreens } from './sessionsScreens';
import { TabNavigator } from './TabNavigator';

const SCREENS_BY_STAGE = {
  signIn: <Stack.Screen name="SignIn" component={SignInScreen} />,
  profileSetup: <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />,
  main: (
    <>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {accountScreens}
      {communityScreens}
      {exploreScreens}
      {offlineScreens}
      {proScreens}
      {ranksScreens}
      {sessionsScreens}
    </>
  ),
};

export function RootNavigator({ stage }: { stage: keyof typeof SCREENS_BY_STAGE }) {
  const { scheme } = useTheme();
  return (
    // Links are read in the main stage only, so one that arrives earlier opens after sign-in.
    <NavigationContainer
      theme={getNavigationTheme(scheme)}
      linking={stage === 'main' ? linking : undefined}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {SCREENS_BY_STAGE[stage]}
        {publicCommunityScreens}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
