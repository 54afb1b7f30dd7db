import { StackActions, useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Navigation from 'lucide-react-native/icons/navigation';
import Route from 'lucide-react-native/icons/route';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import Timer from 'lucide-react-native/icons/timer';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { BackButton, Button, HeroScreen, type IconComponent } from '@/components/ui';
import type { ButtonProps } from '@/components/ui/Button';
import { useOpenExplore } from '@/hooks/explore/useOpenExplore';
import { useCheckIn } from '@/hooks/sessions/useCheckIn';
import type { CheckInPark } from '@/hooks/sessions/useCheckInPark';
import { getDirectionsUrl } from '@/lib/links';
import type { CheckInProblem } from '@/lib/sessions/checkIn';
import { CHECK_IN_RADIUS_METERS } from '@/lib/sessions/limits';
import { CheckInStatus } from './CheckInStatus';
import { HeroCover } from './HeroCover';

type Action =
  'retry' | 'directions' | 'appSettings' | 'locationSettings' | 'switchPark' | 'explore' | 'cancel';

/** The first action is the primary one. */
const PROBLEM_LAYOUTS: Record<CheckInProblem['kind'], { icon: IconComponent; actions: Action[] }> =
  {
    tooFar: { icon: Route, actions: ['directions', 'retry'] },
    imprecise: { icon: Locate, actions: ['appSettings', 'retry'] },
    timeout: { icon: SatelliteDish, actions: ['retry'] },
    denied: { icon: MapPinOff, actions: ['appSettings', 'retry'] },
    unavailable: { icon: LocateOff, actions: ['locationSettings', 'retry'] },
    activeElsewhere: { icon: Timer, actions: ['switchPark', 'cancel'] },
    parkClosed: { icon: Ban, actions: ['explore'] },
    parkNotApproved: { icon: Hourglass, actions: ['explore'] },
    failed: { icon: CircleAlert, actions: ['retry'] },
  };

/** iOS has no public link to the system's location switch. */
function openLocationSettings(): Promise<void> {
  return Platform.OS === 'android'
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : Linking.openSettings();
}

/** Checks in at `park` and opens the session, or explains why that is not possible. */
export function CheckInAttempt({ park }: { park: CheckInPark }) {
  const { t } = useTranslation(['sessions', 'common']);
  const navigation = useNavigation();
  const openExplore = useOpenExplore();
  const { result, attempt } = useCheckIn(park);
  const isCheckedIn = result?.kind === 'checkedIn';
  const problem = isCheckedIn ? undefined : result;

  useEffect(() => {
    if (isCheckedIn) navigation.dispatch(StackActions.replace('ActiveSession'));
  }, [isCheckedIn, navigation]);

  const buttons: Record<Action, ButtonProps> = {
    retry: { label: t('common:retry'), onPress: () => attempt({}) },
    directions: {
      label: t('checkIn.directions'),
      icon: Navigation,
      onPress: () => Linking.openURL(getDirectionsUrl(park)),
    },
    appSettings: { label: t('common:openSettings'), onPress: () => Linking.openSettings() },
    locationSettings: { label: t('common:openSettings'), onPress: openLocationSettings },
    switchPark: {
      label: t('checkIn.switchPark'),
      onPress: () => attempt({ endsActiveSession: true }),
    },
    explore: { label: t('findPark'), onPress: () => openExplore() },
    cancel: { label: t('common:cancel'), onPress: () => navigation.goBack() },
  };
  const layout = problem ? PROBLEM_LAYOUTS[problem.kind] : undefined;
  const footer = layout?.actions.map((action, index) => (
    <Button key={action} variant={index === 0 ? 'primary' : 'secondary'} {...buttons[action]} />
  ));
  const textKey = `checkIn.${problem?.kind ?? 'locating'}` as const;
  const values = { ...problem, radiusMeters: CHECK_IN_RADIUS_METERS };

  return (
    <HeroScreen
      title={park.name}
      renderHero={(height) => <HeroCover park={park} height={height} />}
      renderBackButton={(variant) => <BackButton kind="close" variant={variant} />}
      footer={footer}
    >
      <CheckInStatus
        icon={layout?.icon ?? LocateFixed}
        isLocating={!problem}
        parkName={park.name}
        title={t(`${textKey}.title`, { replace: values })}
        message={t(`${textKey}.message`, { replace: values })}
      />
    </HeroScreen>
  );
}
