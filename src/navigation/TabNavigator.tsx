import {
  BottomTabBar,
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import MapPin from 'lucide-react-native/icons/map-pin';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActiveSessionBar } from '@/components/sessions/ActiveSessionBar';
import { fonts, spacing } from '@/constants';
import { useFriendRequestCount } from '@/hooks/friends/useRiders';
import { createThemedStyles, useTheme } from '@/lib/theme';
import { ProfileScreen } from '@/screens/account/ProfileScreen';
import { ExploreScreen } from '@/screens/explore/ExploreScreen';
import { FriendsScreen } from '@/screens/friends/FriendsScreen';
import { RanksScreen } from '@/screens/ranks/RanksScreen';
import { LogScreen } from '@/screens/sessions/LogScreen';
import type { TabParamList } from './types';

const TAB_BAR_HEIGHT = 56;

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(title: string, Icon: LucideIcon): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ color, focused }) => (
      <Icon color={color} size={24} strokeWidth={focused ? 2.4 : 1.8} />
    ),
  };
}

export function TabNavigator() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const requestCount = useFriendRequestCount();

  return (
    <Tab.Navigator
      tabBar={(props) => (
        <>
          <ActiveSessionBar />
          <BottomTabBar {...props} />
        </>
      )}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accentText,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: styles.badge,
        tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }],
      }}
    >
      <Tab.Screen
        name="Explore"
        component={ExploreScreen}
        options={createTabOptions(t('tabs.explore'), MapPin)}
      />
      <Tab.Screen
        name="Log"
        component={LogScreen}
        options={createTabOptions(t('tabs.log'), NotebookText)}
      />
      <Tab.Screen
        name="Ranks"
        component={RanksScreen}
        options={createTabOptions(t('tabs.ranks'), Trophy)}
      />
      <Tab.Screen
        name="Friends"
        component={FriendsScreen}
        options={{
          ...createTabOptions(t('tabs.friends'), Users),
          ...(requestCount > 0 && {
            tabBarBadge: requestCount,
            tabBarAccessibilityLabel: t('tabs.friendsWithRequests', { count: requestCount }),
          }),
        }}
      />
      <Tab.Screen
        name="Profile"
        component={ProfileScreen}
        options={createTabOptions(t('tabs.profile'), CircleUserRound)}
      />
    </Tab.Navigator>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    backgroundColor: colors.background,
    borderTopColor: colors.border,
    paddingTop: spacing.xxs,
  },
  label: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 14 },
  badge: {
    backgroundColor: colors.accent,
    color: colors.onAccent,
    fontFamily: fonts.bold,
    fontSize: 11,
  },
}));
