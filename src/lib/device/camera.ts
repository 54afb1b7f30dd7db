import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface ViewfinderHandle {
  /** Resolves to the URI of a temporary image file. Call it only after `onReady`. */
  takePhoto(): Promise<string>;
}

export interface ViewfinderProps {
  facing: 'back' | 'front';
  onReady: () => void;
  onError: () => void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<ViewfinderHandle>;
}

export interface Camera {
  /** Resolves to whether access is granted. It prompts only while the system allows it. */
  requestPermission(): Promise<boolean>;
  Viewfinder: ComponentType<ViewfinderProps>;
}
