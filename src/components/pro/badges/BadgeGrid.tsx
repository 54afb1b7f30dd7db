import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LimitedText, SectionHeader, useIsLargeText } from '@/components/ui';
import { spacing } from '@/constants';
import { useMe } from '@/hooks/account/useMe';
import type { BadgeStatus } from '@/lib/api/badges';
import { BadgeTile } from './BadgeTile';

interface BadgeGridProps {
  items: BadgeStatus[];
  onSelect: (status: BadgeStatus) => void;
}

/** Tiles under one heading for each category. */
export function BadgeGrid({ items, onSelect }: BadgeGridProps) {
  const { t } = useTranslation('pro');
  const { pinnedBadgeIds } = useMe();
  const width = useIsLargeText() ? '50%' : '33.33%';
  const categories = [...new Set(items.map(({ badge }) => badge.category))];

  return categories.map((category) => (
    <Fragment key={category}>
      <SectionHeader title={t(`badges.categories.${category}`)} />
      <View style={styles.grid}>
        {items
          .filter(({ badge }) => badge.category === category)
          .map((status) => (
            <View key={status.badge.id} style={[styles.cell, { width }]}>
              <LimitedText>
                <BadgeTile
                  status={status}
                  isPinned={pinnedBadgeIds.includes(status.badge.id)}
                  onPress={() => onSelect(status)}
                />
              </LimitedText>
            </View>
          ))}
      </View>
    </Fragment>
  ));
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
});
