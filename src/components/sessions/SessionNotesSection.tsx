import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { Card, Icon, Row, SectionHeader, Text } from '@/components/ui';
import type { LoggedSession } from '@/lib/sessions/logRows';

/** A session's notes, or an invitation to write some if the session can be edited. */
export function SessionNotesSection({ session }: { session: LoggedSession }) {
  const { t } = useTranslation('sessions');
  const navigation = useNavigation();
  if (!session.notes && session.isQueued) return null;
  return (
    <>
      <SectionHeader title={t('form.notes')} />
      {session.notes ? (
        <Card>
          <Text selectable>{session.notes}</Text>
        </Card>
      ) : (
        <Card onPress={() => navigation.navigate('EditSession', { sessionId: session.id })}>
          <Row gap="md">
            <Icon icon={Pencil} color="accentText" />
            <Text color="textSecondary" style={{ flex: 1 }}>
              {t('form.notesPlaceholder')}
            </Text>
          </Row>
        </Card>
      )}
    </>
  );
}
