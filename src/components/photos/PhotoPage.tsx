import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button, Text } from '@/components/ui';
import { palettes, spacing } from '@/constants';
import type { DisplayPhoto } from '@/hooks/photos/useSessionPhotos';
import { PhotoImage } from './PhotoImage';
import { ZoomableView, type ZoomProps } from './ZoomableView';
import type { Size } from './zoom';

interface PhotoPageProps extends ZoomProps {
  photo: DisplayPhoto;
  label: string;
  size: Size;
}

/** One page of the viewer. */
export function PhotoPage({ photo, label, size, ...zoom }: PhotoPageProps) {
  const { t } = useTranslation(['sessions', 'common']);
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const [photoSize, setPhotoSize] = useState(size);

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
    <ZoomableView size={size} contentSize={photoSize} {...zoom}>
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
        onLoad={({ source: { width, height } }) => {
          setPhotoSize({ width, height });
          setStatus('loaded');
        }}
        onError={() => {
          if (zoom.isZoomed) zoom.onZoomedChange(false);
          setStatus('failed');
        }}
        style={size}
      />
    </ZoomableView>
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
