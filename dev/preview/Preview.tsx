import { useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { App } from '@/App';
import { DeviceControls } from './DeviceControls';
import { previewDependencies } from './previewDependencies';

const NOTCHED_PHONE_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const SMALL_PHONE_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };
const MIN_NOTCHED_PHONE_HEIGHT = 700;

/** The app with a phone's safe area, and the controls that stand in for its sensors. */
export function Preview() {
  const { width, height } = useWindowDimensions();
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  const insets = height < MIN_NOTCHED_PHONE_HEIGHT ? SMALL_PHONE_INSETS : NOTCHED_PHONE_INSETS;

  return (
    <View style={{ flex: 1 }}>
      <SafeAreaFrameContext value={frame}>
        <SafeAreaInsetsContext value={insets}>
          <App dependencies={previewDependencies} />
        </SafeAreaInsetsContext>
      </SafeAreaFrameContext>
      {!window.rollcallPreviewConfig?.hideControls && <DeviceControls />}
    </View>
  );
}
