import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, LimitedText, Row, Stack, Text, Touchable, useIsLargeText } from '@/components/ui';
import { MIN_TOUCH_TARGET, spacing } from '@/constants';
import type { RiderSummary } from '@/lib/api/friends';
import { RiderName } from './RiderName';

interface RiderRowProps {
  rider: RiderSummary;
  /** Replaces the handle. */
  name?: string;
  /** Replaces the discipline. */
  subtitle?: string;
  /** False for a rider whose profile the viewer cannot open. */
  isLink?: boolean;
  /** Called before the profile opens, so that a sheet can close. */
  onOpen?: () => void;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

export function RiderRow(props: RiderRowProps) {
  const { rider, name = rider.handle, isLink = true, onOpen, children } = props;
  const { t } = useTranslation(['friends', 'common']);
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const subtitle = props.subtitle ?? t(`common:disciplines.${rider.discipline}`);

  function openProfile() {
    onOpen?.();
    navigation.navigate('PublicProfile', { handle: rider.handle });
  }

  const identityStyle = [styles.identity, isLargeText && styles.fullWidth];
  const identity = (
    <>
      {!isLargeText && <Avatar handle={rider.handle} />}
      <Stack flex>
        <RiderName name={name} isPro={rider.isPro} />
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
      </Stack>
    </>
  );
  return (
    <Row wrap={isLargeText}>
      {isLink ? (
        <Touchable aria-label={`${name}, ${subtitle}`} onPress={openProfile} style={identityStyle}>
          {identity}
        </Touchable>
      ) : (
        <View style={identityStyle}>{identity}</View>
      )}
      <LimitedText>{children}</LimitedText>
    </Row>
  );
}

const styles = StyleSheet.create({
  fullWidth: { minWidth: '100%' },
  identity: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
