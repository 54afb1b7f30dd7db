import { ActiveSessionGate } from '@/components/sessions/ActiveSessionGate';
import { EndSessionForm } from '@/components/sessions/EndSessionForm';
import type { OutboxSession } from '@/lib/offline/outboxTypes';
import type { RootScreenProps } from '@/navigation/types';

export function EndSessionScreen({ navigation }: RootScreenProps<'EndSession'>) {
  function openSummary({ id, park }: OutboxSession) {
    // Going back from the summary must not return to the session that has ended.
    navigation.popToTop();
    navigation.navigate('SessionSummary', { sessionId: id, parkId: park.id });
  }

  return (
    <ActiveSessionGate>
      {(session) => <EndSessionForm session={session} onEnded={() => openSummary(session)} />}
    </ActiveSessionGate>
  );
}
