import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, SectionHeader } from '@/components/ui';
import { useParkVisits } from '@/hooks/sessions/useLog';
import { useFormat } from '@/hooks/useFormat';
import { getDurationSeconds } from '@/lib/sessions/time';

/** The rider's latest sessions at a park, for Park Detail. */
export function ParkVisitsSection({ park }: { park: { id: string; name: string } }) {
  const { t } = useTranslation(['sessions', 'common']);
  const navigation = useNavigation();
  const { formatDuration, formatLocalDate } = useFormat();
  const { items } = useParkVisits(park.id);
  if (items.length === 0) return null;

  const logParams = { parkId: park.id, parkName: park.name };
  return (
    <>
      <SectionHeader
        title={t('visits.title')}
        actionLabel={t('visits.openLog')}
        onAction={() =>
          navigation.navigate('Tabs', { screen: 'Log', params: logParams }, { pop: true })
        }
      />
      <ListGroup>
        {items.map(({ session }) => (
          <ListRow
            key={session.id}
            title={formatLocalDate(session.localDate)}
            subtitle={session.trickTags.join(', ')}
            value={
              session.isAutoClosed
                ? t('log.autoClosed')
                : formatDuration(getDurationSeconds(session))
            }
            onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
          />
        ))}
      </ListGroup>
    </>
  );
}
