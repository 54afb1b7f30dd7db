import { ActiveSessionGate } from '@/components/sessions/ActiveSessionGate';
import { ActiveSessionView } from '@/components/sessions/ActiveSessionView';

export function ActiveSessionScreen() {
  return (
    <ActiveSessionGate>{(session) => <ActiveSessionView session={session} />}</ActiveSessionGate>
  );
}
