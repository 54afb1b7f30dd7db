import { type RefObject, useEffect, useRef } from 'react';
import {
  Keyboard,
  type ScrollView,
  type ScrollViewProps,
  TextInput,
  type View,
} from 'react-native';

/** Leaves room for the hint, error or counter under a field. */
const BOTTOM_MARGIN = 32;
const SCROLL_EVENT_INTERVAL_MS = 100;

/**
 * Returns `ScrollView` props that scroll the focused input into view once the keyboard has shrunk
 * the viewport. iOS does not do that for a multiline input.
 */
export function useScrollToFocusedInput() {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewport = useRef({ offset: 0, height: 0 });

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      // The callback does not run for an input outside the content.
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        (_left, top, _width, height) => {
          const offset = Math.min(top, top + height + BOTTOM_MARGIN - viewport.current.height);
          if (offset > viewport.current.offset) scrollRef.current?.scrollTo({ y: offset });
        },
      );
    });
    return () => subscription.remove();
  }, []);

  const props: ScrollViewProps = {
    innerViewRef: contentRef as RefObject<View>,
    scrollEventThrottle: SCROLL_EVENT_INTERVAL_MS,
    onScroll({ nativeEvent }) {
      viewport.current.offset = nativeEvent.contentOffset.y;
    },
    onLayout({ nativeEvent }) {
      viewport.current.height = nativeEvent.layout.height;
    },
  };
  return { ...props, ref: scrollRef };
}
