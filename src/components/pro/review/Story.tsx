import { useMutation } from '@tanstack/react-query';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Share2 from 'lucide-react-native/icons/share-2';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { Button, IconButton, LimitedText, Row, Stack, Text, useToast } from '@/components/ui';
import { durations, radius, spacing } from '@/constants';
import type { YearInReview } from '@/lib/api/stats';
import { createRange } from '@/lib/createRange';
import { useDependencies } from '@/lib/dependencies';
import { useTheme } from '@/lib/theme';
import { listStoryCards } from './storyCards';

function StoryProgress({ position, total }: { position: number; total: number }) {
  const { t } = useTranslation('pro');
  const { colors } = useTheme();
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={t('review.position', { position, total })}
      gap="xs"
    >
      {createRange(total).map((step) => (
        <View
          key={step}
          style={[
            styles.step,
            { backgroundColor: step < position ? colors.accent : colors.border },
          ]}
        />
      ))}
    </Row>
  );
}

/** The review as story cards. A tap on the card's first third goes back, and elsewhere forward. */
export function Story({ review }: { review: YearInReview }) {
  const { t } = useTranslation('pro');
  const { viewSharer } = useDependencies();
  const { width } = useWindowDimensions();
  const showToast = useToast();
  const cardRef = useRef<View>(null);
  const [index, setIndex] = useState(0);
  const cards = listStoryCards(review);
  const card = cards[index];
  const share = useMutation({
    mutationFn: () => viewSharer.shareAsImage(cardRef, `rollcall-${review.year}`),
    onError: () => showToast(t('review.shareFailed'), 'error'),
  });

  function moveBy(step: number): void {
    // The capture is asynchronous, and must not reach the next card, which may be private.
    if (!share.isPending && cards[index + step]) setIndex(index + step);
  }

  return (
    <LimitedText>
      <Stack flex gap="md" style={styles.story}>
        <StoryProgress position={index + 1} total={cards.length} />
        <Animated.View key={index} entering={FadeIn.duration(durations.medium)} style={styles.card}>
          <ScrollView bounces={false} contentContainerStyle={styles.fill}>
            <Pressable
              accessible={false}
              onPress={({ nativeEvent }) => moveBy(nativeEvent.pageX < width / 3 ? -1 : 1)}
              style={styles.fill}
            >
              <View ref={cardRef} collapsable={false} style={styles.fill}>
                {card && <card.Component review={review} />}
              </View>
            </Pressable>
          </ScrollView>
        </Animated.View>
        <Row gap="md" style={styles.actions}>
          <IconButton
            icon={ChevronLeft}
            label={t('review.previous')}
            disabled={index === 0}
            onPress={() => moveBy(-1)}
          />
          <Stack flex>
            {card?.isShareable ? (
              <Button
                icon={Share2}
                label={t('review.share')}
                loading={share.isPending}
                onPress={() => share.mutate()}
              />
            ) : (
              <Text variant="caption" color="textSecondary" align="center">
                {t('review.private')}
              </Text>
            )}
          </Stack>
          <IconButton
            icon={ChevronRight}
            label={t('review.next')}
            disabled={index === cards.length - 1}
            onPress={() => moveBy(1)}
          />
        </Row>
      </Stack>
    </LimitedText>
  );
}

const styles = StyleSheet.create({
  story: { paddingBottom: spacing.sm },
  step: { flex: 1, height: 3, borderRadius: radius.pill },
  card: { flex: 1, overflow: 'hidden', borderRadius: radius.sheet },
  fill: { flexGrow: 1 },
  actions: { minHeight: 56 },
});
