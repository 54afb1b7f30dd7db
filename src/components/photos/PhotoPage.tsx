import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { Button, Text } from '@/components/ui';
import { palettes, spacing } from '@/constants';
import type { DisplayPhoto } from '@/hooks/photos/useSessionPhotos';
import { PhotoImage } from './PhotoImage';

const MAX_ZOOM_SCALE = 4;

interface PhotoPageProps {
  photo: DisplayPhoto;
  label: string;
  size: { width: number; height: number };
}

/** One page of the viewer. iOS zooms it with a pinch. */
export function PhotoPage({ photo, label, size }: PhotoPageProps) {
  const { t } = useTranslation(['sessions', 'common']);
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  if (status === 'failed') {
    return (
      <View style={[styles.centered, size]}>
        <Text color="onOverlay" align="center">
          {t('photos.loadFailed')}
        </Text>
        <Button label={t('common:retry')} size="small" onPress={() => setStatus('loading')} />
      </View>
    );
  }
  return (
    <ScrollView maximumZoomScale={MAX_ZOOM_SCALE} centerContent style={size}>
      {status === 'loading' && (
        <View style={[styles.centered, StyleSheet.absoluteFill]}>
          <ActivityIndicator aria-hidden color={palettes.dark.textSecondary} />
        </View>
      )}
      <PhotoImage
        photo={photo}
        label={label}
        size="full"
        contentFit="contain"
        onLoad={() => setStatus('loaded')}
        onError={() => setStatus('failed')}
        style={size}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  centered: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
});
