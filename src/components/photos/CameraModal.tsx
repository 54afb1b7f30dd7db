import { StatusBar } from 'expo-status-bar';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import X from 'lucide-react-native/icons/x';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Row, Touchable } from '@/components/ui';
import { palettes, radius, spacing } from '@/constants';
import { useDependencies } from '@/lib/dependencies';
import type { ViewfinderHandle, ViewfinderProps } from '@/lib/device/camera';
import { triggerHaptic } from '@/lib/haptics';

interface CameraModalProps {
  onCapture: (uri: string) => void;
  onError: () => void;
  onClose: () => void;
}

/** A full-screen camera that takes one photo. Mount it once permission is granted. */
export function CameraModal({ onCapture, onError, onClose }: CameraModalProps) {
  const { t } = useTranslation(['sessions', 'common']);
  const { Viewfinder } = useDependencies().camera;
  const insets = useSafeAreaInsets();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [facing, setFacing] = useState<ViewfinderProps['facing']>('back');
  const [isReady, setIsReady] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);
  const handleReady = useCallback(() => setIsReady(true), []);

  function takePhoto() {
    setIsCapturing(true);
    triggerHaptic('impact');
    viewfinderRef.current?.takePhoto().then(onCapture, onError);
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('photos.camera')}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <View style={styles.frame}>
          <Viewfinder
            ref={viewfinderRef}
            facing={facing}
            onReady={handleReady}
            onError={onError}
            style={styles.viewfinder}
          />
        </View>
        <Row justify="space-around" style={styles.controls}>
          <IconButton icon={X} label={t('common:close')} variant="overlay" onPress={onClose} />
          <Touchable
            aria-label={t('photos.shutter')}
            disabled={!isReady || isCapturing}
            onPress={takePhoto}
            style={styles.shutterRing}
          >
            <View style={styles.shutter} />
          </Touchable>
          <IconButton
            icon={SwitchCamera}
            label={t('photos.switchCamera')}
            variant="overlay"
            disabled={isCapturing}
            onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
          />
        </Row>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palettes.dark.background },
  frame: { flex: 1, overflow: 'hidden', borderRadius: radius.sheet },
  viewfinder: { flex: 1 },
  controls: { paddingVertical: spacing.xl },
  shutterRing: {
    padding: spacing.xs,
    borderWidth: 4,
    borderColor: palettes.dark.text,
    borderRadius: radius.pill,
  },
  shutter: { width: 60, height: 60, borderRadius: 30, backgroundColor: palettes.dark.accent },
});
