import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar, ProBadge, Row, Stack, StatRow, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import type { Schemas } from '@/lib/api/types';

/** A longer handle is set smaller, so that it fits one line of a small phone. */
const MAX_LARGE_HANDLE_LENGTH = 14;

interface ProfileHeaderProps {
  rider: {
    handle: string;
    discipline: Schemas['Discipline'];
    isPro: boolean;
    currentStreak: number;
    totalSessions: number;
    parksVisited: number;
  };
  /** Shown after the discipline: the home city on the rider's own profile. */
  homeName?: string;
}

/** A rider's avatar, handle and three counts. */
export function ProfileHeader({ rider, homeName }: ProfileHeaderProps) {
  const { t } = useTranslation(['friends', 'common']);
  const { formatNumber } = useFormat();
  const discipline = t(`common:disciplines.${rider.discipline}`);
  const isLongHandle = rider.handle.length > MAX_LARGE_HANDLE_LENGTH;
  return (
    <Stack gap="md">
      <Row gap="md">
        <Avatar handle={rider.handle} size={78} ring={rider.isPro ? 'pro' : 'border'} />
        <Stack flex gap="xxs">
          <Row wrap>
            <Text
              role="heading"
              variant={isLongHandle ? 'numeral' : 'heading'}
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.handle}
            >
              {rider.handle}
            </Text>
            {rider.isPro && <ProBadge />}
          </Row>
          <Text color="textSecondary">{homeName ? `${discipline} · ${homeName}` : discipline}</Text>
        </Stack>
      </Row>
      <StatRow
        stats={[
          { label: t('profile.streak'), value: formatNumber(rider.currentStreak), color: 'streak' },
          { label: t('profile.sessions'), value: formatNumber(rider.totalSessions) },
          { label: t('profile.parks'), value: formatNumber(rider.parksVisited) },
        ]}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({ handle: { maxWidth: '100%' } });
