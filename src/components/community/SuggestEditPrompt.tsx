import { useNavigation } from '@react-navigation/native';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useTranslation } from 'react-i18next';
import { Icon, ListGroup, ListRow } from '@/components/ui';
import type { ParkDetail } from '@/lib/api/parks';
import { countUnknownFacts } from '@/lib/community/parkValues';

/** Invites an edit while any of the park's facts is unknown. */
export function SuggestEditPrompt({ park }: { park: ParkDetail }) {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const count = countUnknownFacts(park);
  if (count === 0 || park.status !== 'approved') return null;
  return (
    <ListGroup>
      <ListRow
        leading={<Icon icon={PencilLine} color="accentText" />}
        title={t('edit.promptTitle')}
        subtitle={t('edit.promptMessage', { count })}
        onPress={() => navigation.navigate('SuggestEdit', { parkId: park.id })}
      />
    </ListGroup>
  );
}
