import Angry from 'lucide-react-native/icons/angry';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Construction from 'lucide-react-native/icons/construction';
import Droplet from 'lucide-react-native/icons/droplet';
import Leaf from 'lucide-react-native/icons/leaf';
import Meh from 'lucide-react-native/icons/meh';
import Smile from 'lucide-react-native/icons/smile';
import Sun from 'lucide-react-native/icons/sun';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import UsersRound from 'lucide-react-native/icons/users-round';
import Wind from 'lucide-react-native/icons/wind';

/** Crowd levels, vibes and surface conditions share no value, so one map serves all three. */
export const CONDITION_ICONS = {
  empty: Wind,
  quiet: User,
  busy: Users,
  packed: UsersRound,
  chill: Smile,
  mixed: Meh,
  tense: Angry,
  dry: Sun,
  damp: Droplet,
  wet: CloudRain,
  debris: Leaf,
  damaged: Construction,
};

export type ConditionValue = keyof typeof CONDITION_ICONS;
