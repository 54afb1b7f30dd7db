import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Row, Stack, Text } from '@/components/ui';
import type { RelationshipControl } from '@/hooks/friends/useRelationship';

interface ProfileActionsProps extends RelationshipControl {
  handle: string;
}

/** Says what a rider is to the viewer, and offers the next step. */
export function ProfileActions({ handle, relationship, changeRelationship }: ProfileActionsProps) {
  const { t } = useTranslation('friends');
  return (
    <Stack gap="md" style={styles.container}>
      <Text variant="caption" color="textSecondary" align="center">
        {t(`profile.relationship.${relationship}`, { handle })}
      </Text>
      {relationship === 'none' && (
        <Button
          icon={UserPlus}
          label={t('actions.addFriend')}
          onPress={() => changeRelationship('sendRequest')}
        />
      )}
      {relationship === 'request_sent' && (
        <Button
          variant="secondary"
          label={t('actions.cancelRequest')}
          onPress={() => changeRelationship('cancelRequest')}
        />
      )}
      {relationship === 'request_received' && (
        <Row gap="md">
          <Button
            variant="secondary"
            label={t('actions.decline')}
            onPress={() => changeRelationship('declineRequest')}
            style={styles.half}
          />
          <Button
            label={t('actions.accept')}
            onPress={() => changeRelationship('acceptRequest')}
            style={styles.half}
          />
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  half: { flex: 1 },
});
