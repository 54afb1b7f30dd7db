import { NavigationContainer } from '@react-navigation/native';
import { getNavigationTheme, useTheme } from '@/lib/theme';
import { ProfileSetupScreen } from '@/screens/account/ProfileSetupScreen';
import { SignInScreen } from '@/screens/account/SignInScreen';
import { accountScreens } from './accountScreens';
import { communityScreens, publicCommunityScreens } from './communityScreens';
import { exploreScreens } from './exploreScreens';
import { friendsScreens } from './friendsScreens';
import { offlineScreens } from './offlineScreens';
import { proScreens } from './proScreens';
import { Stack } from './Stack';
import { sessionsScreens } from './sessionsScreens';
import { TabNavigator } from './TabNavigator';
import type { AppLinking } from './useLinking';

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
      {friendsScreens}
      {sessionsScreens}
    </>
  ),
};

interface RootNavigatorProps {
  stage: keyof typeof SCREENS_BY_STAGE;
  linking?: AppLinking;
}

export function RootNavigator({ stage, linking }: RootNavigatorProps) {
  const { scheme } = useTheme();
  return (
    <NavigationContainer theme={getNavigationTheme(scheme)} linking={linking}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {SCREENS_BY_STAGE[stage]}
        {publicCommunityScreens}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
