import Snowflake from 'lucide-react-native/icons/snowflake';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, Row, Text } from '@/components/ui';
import { radius, spacing } from '@/constants';
import { useMe } from '@/hooks/account/useMe';
import { useFormat } from '@/hooks/useFormat';
import type { FreezeStatus } from '@/lib/api/stats';
import { createRange } from '@/lib/createRange';
import { createThemedStyles } from '@/lib/theme';

/** The freezes held and when more arrive, or for a free rider what Pro would give. */
export function FreezeBalance({ status }: { status: FreezeStatus }) {
  const { t } = useTranslation('pro');
  const styles = useStyles();
  const { formatDate, formatLocalDate } = useFormat();
  const { proUntil } = useMe();
  const { freezesAvailable: available, freezesPerMonth: total, nextGrantDate } = status;

  function getCaption(): string {
    if (!proUntil) return t('freeze.lockedMessage', { total });
    return nextGrantDate
      ? t('freeze.nextGrant', { total, date: formatLocalDate(nextGrantDate, 'short') })
      : t('freeze.proEnds', { date: formatDate(proUntil, 'short') });
  }

  return (
    <Card style={styles.card}>
      <Row gap="lg" style={styles.slots}>
        {createRange(total).map((slot) => (
          <View key={slot} style={[styles.slot, slot < available ? styles.held : styles.empty]}>
            <Icon icon={Snowflake} size={40} color={slot < available ? 'onStatus' : 'freeze'} />
          </View>
        ))}
      </Row>
      <Text role="heading" variant="heading" align="center">
        {proUntil ? t('freeze.held', { available, total }) : t('freeze.lockedTitle')}
      </Text>
      <Text color="textSecondary" align="center">
        {getCaption()}
      </Text>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xl },
  slots: { marginBottom: spacing.md },
  slot: {
    padding: spacing.lg,
    borderWidth: 2,
    borderColor: colors.freeze,
    borderRadius: radius.pill,
  },
  held: { backgroundColor: colors.freeze },
  empty: { borderStyle: 'dashed', opacity: 0.6 },
}));
