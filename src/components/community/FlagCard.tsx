import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Divider, Row, Stack, Tag, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import type { FlaggedTarget } from '@/lib/api/moderation';
import { DecisionButton } from './DecisionButton';
import { FlagReasons } from './FlagReasons';
import { TargetPreview } from './TargetPreview';
import type { Decisions } from './useDecisions';

interface FlagCardProps {
  target: FlaggedTarget;
  decisions: Decisions;
}

function FlagActions({ target: { id, type, content, flags }, decisions }: FlagCardProps) {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const flagId = flags[0]?.id;
  const target = { targetType: type, targetId: id, flagId };
  const { author, park } = content;
  const position = park ? { lat: park.lat, lng: park.lng } : undefined;
  return (
    <Row wrap>
      <DecisionButton decisions={decisions} request={{ type: 'dismiss', ...target }} />
      {author && (
        <DecisionButton
          decisions={decisions}
          request={
            type === 'user'
              ? { type: 'suspend', ...target }
              : { type: 'suspend', targetType: 'user', targetId: author.id }
          }
          confirmation={{ kind: 'suspend', name: author.handle }}
          variant={type === 'user' ? 'danger' : 'secondary'}
        />
      )}
      {author && type !== 'user' && (
        <DecisionButton
          decisions={decisions}
          request={{ type: 'hide', ...target }}
          confirmation={{ kind: 'hide', name: author.handle }}
          variant="danger"
        />
      )}
      {type === 'park' && (
        <Button
          size="small"
          label={t('moderation.inspectPark')}
          onPress={() => navigation.navigate('ModeratePark', { parkId: id, position, flagId })}
          style={styles.button}
        />
      )}
    </Row>
  );
}

/** One reported target, with its reports and the actions that answer them. */
export function FlagCard({ target, decisions }: FlagCardProps) {
  const { t } = useTranslation('community');
  const { formatRelativeTime } = useFormat();
  const { flagCount } = target;
  return (
    <Card testID="flag-card">
      <Stack gap="md">
        <Row wrap justify="space-between">
          <Text variant="label" color="textSecondary">
            {t(`moderation.targets.${target.type}`)} · {formatRelativeTime(target.createdAt)}
          </Text>
          <Tag icon={Flag} color="danger" label={t('moderation.flagCount', { count: flagCount })} />
        </Row>
        <TargetPreview {...target} />
        <Divider />
        <FlagReasons target={target} />
        <FlagActions target={target} decisions={decisions} />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
