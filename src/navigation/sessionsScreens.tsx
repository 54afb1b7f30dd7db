import type { PathConfigMap } from '@react-navigation/native';
import { Stack } from './Stack';

export const LogScreen = () => null;

export type SessionsTabParamList = { Log: { view?: 'sessions' | 'stats' } | undefined };

export type SessionsParamList = {
  CheckIn: { parkId: string };
  ActiveSession: undefined;
  EndSession: undefined;
  SessionSummary: { sessionId: string };
  SessionDetail: { sessionId: string };
  PhotoViewer: { photoIds: string[]; initialIndex?: number };
};

export const sessionsLinks: PathConfigMap<SessionsParamList> = {
  ActiveSession: 'active-session',
  SessionDetail: 'sessions/:sessionId',
};

export const sessionsScreens = <Stack.Group>{null}</Stack.Group>;
