import type { PathConfigMap } from '@react-navigation/native';
import { PhotoViewerScreen } from '@/screens/photos/PhotoViewerScreen';
import { ActiveSessionScreen } from '@/screens/sessions/ActiveSessionScreen';
import { CheckInScreen } from '@/screens/sessions/CheckInScreen';
import { EditSessionScreen } from '@/screens/sessions/EditSessionScreen';
import { EndSessionScreen } from '@/screens/sessions/EndSessionScreen';
import { SessionDetailScreen } from '@/screens/sessions/SessionDetailScreen';
import { SessionSummaryScreen } from '@/screens/sessions/SessionSummaryScreen';
import { EDGE_SWIPE_ONLY, Stack } from './Stack';

export type SessionsParamList = {
  CheckIn: { parkId: string };
  ActiveSession: undefined;
  EndSession: undefined;
  SessionSummary: { sessionId: string; parkId: string };
  SessionDetail: { sessionId: string };
  EditSession: { sessionId: string };
  /** A photo in `ownPhotoIds` can be deleted; any other can be reported. */
  PhotoViewer: { photoIds: string[]; ownPhotoIds?: string[]; initialIndex?: number };
};

export const sessionsLinks: PathConfigMap<SessionsParamList> = {
  ActiveSession: 'active-session',
  SessionDetail: 'sessions/:sessionId',
};

const RISE = { animation: 'slide_from_bottom' } as const;
const FADE = { animation: 'fade' } as const;

export const sessionsScreens = (
  <Stack.Group>
    <Stack.Screen name="CheckIn" component={CheckInScreen} options={FADE} />
    <Stack.Screen name="ActiveSession" component={ActiveSessionScreen} options={RISE} />
    <Stack.Screen name="EndSession" component={EndSessionScreen} />
    <Stack.Screen name="SessionSummary" component={SessionSummaryScreen} options={FADE} />
    <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
    <Stack.Screen name="EditSession" component={EditSessionScreen} options={RISE} />
    <Stack.Screen
      name="PhotoViewer"
      component={PhotoViewerScreen}
      options={{ ...FADE, ...EDGE_SWIPE_ONLY }}
    />
  </Stack.Group>
);
