import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CoverArt, Logo, Row, type TerrainName, Text } from '@/components/ui';
import { palettes, radius, type SkyName, skies, spacing } from '@/constants';
import { useMe } from '@/hooks/account/useMe';

interface StoryFrameProps {
  year: number;
  sky: SkyName;
  terrain: TerrainName;
  lead: string;
  children: ReactNode;
}

/** One card of the story: text on the sky, above a skatepark and the rider's handle. */
export function StoryFrame({ year, sky, terrain, lead, children }: StoryFrameProps) {
  const { t } = useTranslation(['pro', 'common']);
  const { handle } = useMe();
  return (
    <View style={[styles.frame, { backgroundColor: skies[sky].top }]}>
      <View style={styles.content}>
        <Text variant="label" color="accentText">
          {t('review.yearTitle', { year })}
        </Text>
        <Text role="heading" variant="heading">
          {lead}
        </Text>
        {children}
      </View>
      <View style={styles.scene}>
        <CoverArt seed={sky} sky={sky} terrain={terrain} style={StyleSheet.absoluteFill} />
        <Row style={styles.signature}>
          <Logo size={20} />
          <Text
            variant="captionStrong"
            numberOfLines={1}
            maxFontSizeMultiplier={1}
            style={styles.handle}
          >
            {`${t('common:appName')} · @${handle}`}
          </Text>
        </Row>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, justifyContent: 'space-between' },
  content: { gap: spacing.sm, padding: spacing.xl, paddingBottom: 0 },
  // A frame wider than it is tall starts at the sky's top colour, so no seam shows.
  scene: { flexGrow: 1, minHeight: 110, maxHeight: 250, justifyContent: 'flex-end' },
  signature: {
    alignSelf: 'flex-start',
    margin: spacing.sm,
    marginHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.input,
    backgroundColor: palettes.dark.overlay,
  },
  handle: { flexShrink: 1 },
});
