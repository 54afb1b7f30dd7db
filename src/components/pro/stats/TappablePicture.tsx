import { type ReactNode, useRef } from 'react';
import { Pressable, type PressableProps, View } from 'react-native';
import type { Point } from '@/lib/pro/stateShapes';

interface TappablePictureProps extends Pick<PressableProps, 'style' | 'onLayout'> {
  label: string;
  /** Receives the point where the tap began, relative to the picture. */
  onTap: (point: Point) => void;
  children: ReactNode;
}

/** A drawing with targets smaller than a fingertip. Offer them as ordinary controls too. */
export function TappablePicture({ label, onTap, children, ...props }: TappablePictureProps) {
  const point = useRef<Point>(undefined);
  return (
    <Pressable
      role="img"
      aria-label={label}
      onPressIn={({ nativeEvent }) => {
        point.current = { x: nativeEvent.locationX, y: nativeEvent.locationY };
      }}
      onPress={() => point.current && onTap(point.current)}
      {...props}
    >
      {/* A touch's location is relative to the view that it lands on. */}
      <View style={{ flexGrow: 1, pointerEvents: 'none' }}>{children}</View>
    </Pressable>
  );
}
