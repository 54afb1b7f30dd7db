import { ActiveSessionGate } from '@/components/sessions/ActiveSessionGate';
import { EndSessionForm } from '@/components/sessions/EndSessionForm';
import type { RootScreenProps } from '@/navigation/types';

export function EndSessionScreen({ navigation }: RootScreenProps<'EndSession'>) {
  function openSummary(sessionId: string) {
    // Going back from the summary must not return to the session that has ended.
    navigation.popToTop();
    navigation.navigate('SessionSummary', { sessionId });
  }

  return (
    <ActiveSessionGate>
      {(session) => <EndSessionForm session={session} onEnded={() => openSummary(session.id)} />}
    </ActiveSessionGate>
  );
}
