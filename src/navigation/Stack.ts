import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { RootStackParamList } from './types';

export const Stack = createNativeStackNavigator<RootStackParamList>();

/** For a screen with a map or a photo to drag: from iOS 26, a swipe anywhere goes back. */
export const EDGE_SWIPE_ONLY = { fullScreenGestureEnabled: false } as const;
