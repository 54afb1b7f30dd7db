import type { LinkingOptions } from '@react-navigation/native';
import moment from 'moment';
import { accountLinks } from './accountScreens';
import { communityLinks } from './communityScreens';
import { exploreLinks } from './exploreScreens';
import { friendsLinks } from './friendsScreens';
import { offlineLinks } from './offlineScreens';
import { proLinks } from './proScreens';
import { sessionsLinks } from './sessionsScreens';
import type { RootStackParamList } from './types';

/** A link can carry any text, and formatting an invalid date throws. */
function parseDate(text: string): string | undefined {
  return moment(text, 'YYYY-MM-DD', true).isValid() ? text : undefined;
}

export const linkConfig: LinkingOptions<RootStackParamList>['config'] = {
  // A link opened from a cold start has the tabs beneath it, so Back leads into the app.
  initialRouteName: 'Tabs',
  screens: {
    Tabs: {
      screens: {
        Explore: 'explore',
        Log: { path: 'log', parse: { date: parseDate } },
        Ranks: 'ranks',
        Friends: 'friends',
        Profile: 'profile',
      },
    },
    ...accountLinks,
    ...communityLinks,
    ...exploreLinks,
    ...offlineLinks,
    ...proLinks,
    ...friendsLinks,
    ...sessionsLinks,
  },
};
