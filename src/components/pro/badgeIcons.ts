import Anchor from 'lucide-react-native/icons/anchor';
import Award from 'lucide-react-native/icons/award';
import Backpack from 'lucide-react-native/icons/backpack';
import Binoculars from 'lucide-react-native/icons/binoculars';
import Building from 'lucide-react-native/icons/building';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Compass from 'lucide-react-native/icons/compass';
import Crown from 'lucide-react-native/icons/crown';
import Flag from 'lucide-react-native/icons/flag';
import Flame from 'lucide-react-native/icons/flame';
import Globe from 'lucide-react-native/icons/globe';
import Hourglass from 'lucide-react-native/icons/hourglass';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Medal from 'lucide-react-native/icons/medal';
import Milestone from 'lucide-react-native/icons/milestone';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Mountain from 'lucide-react-native/icons/mountain';
import Orbit from 'lucide-react-native/icons/orbit';
import Plane from 'lucide-react-native/icons/plane';
import Repeat from 'lucide-react-native/icons/repeat';
import Rocket from 'lucide-react-native/icons/rocket';
import Route from 'lucide-react-native/icons/route';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Timer from 'lucide-react-native/icons/timer';
import Trophy from 'lucide-react-native/icons/trophy';
import Zap from 'lucide-react-native/icons/zap';
import type { IconComponent } from '@/components/ui';

const BADGE_ICONS: Record<string, IconComponent> = {
  first_drop: MapPin,
  scout: Binoculars,
  ten_parks: Compass,
  road_tripper: MapIcon,
  trailblazer: Route,
  collector: Trophy,
  city_hopper: Building,
  state_line: Milestone,
  border_run: Flag,
  warmed_up: Zap,
  full_week: Flame,
  on_a_roll: Repeat,
  iron_month: CalendarCheck,
  unstoppable: Rocket,
  full_orbit: Orbit,
  hooked: Anchor,
  regular: CalendarDays,
  century: Medal,
  lifer: InfinityIcon,
  trick_bag: Backpack,
  time_served: Hourglass,
  dawn_patrol: Sunrise,
  night_owl: MoonStar,
  marathon: Timer,
  local_legend: Crown,
  five_states: Mountain,
  passport: Globe,
  world_tour: Plane,
};

export function getBadgeIcon(badgeId: string): IconComponent {
  return BADGE_ICONS[badgeId] ?? Award;
}
