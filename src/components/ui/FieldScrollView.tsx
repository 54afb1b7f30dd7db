import { createContext, useCallback, useEffect, useRef } from 'react';
import {
  Keyboard,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  TextInput,
  View,
} from 'react-native';
import { spacing } from '@/constants';

/** Leaves room for the hint, error or counter under an input. */
const INPUT_BOTTOM_MARGIN = 32;
const FIELD_MARGIN = spacing.md;
const SCROLL_EVENT_INTERVAL_MS = 100;

/** Scrolls `field` into view. Of one taller than the viewport, it shows the end, with the error. */
export const ScrollToFieldContext = createContext<((field: View) => void) | null>(null);

/** A `ScrollView` that keeps the focused input above the keyboard, and can scroll to a `Field`. */
export function FieldScrollView({ contentContainerStyle, children, ...props }: ScrollViewProps) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewport = useRef({ offset: 0, height: 0 });

  // iOS does not scroll to a multiline input.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      // The callback does not run for an input outside the content.
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        (_left, top, _width, height) => {
          const y = Math.min(top, top + height + INPUT_BOTTOM_MARGIN - viewport.current.height);
          if (y > viewport.current.offset) scrollRef.current?.scrollTo({ y });
        },
      );
    });
    return () => subscription.remove();
  }, []);

  const scrollToField = useCallback((field: View) => {
    if (!contentRef.current) return;
    field.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minOffset = top + height + FIELD_MARGIN - viewport.current.height;
      const y = Math.max(0, minOffset, Math.min(viewport.current.offset, top - FIELD_MARGIN));
      if (y !== viewport.current.offset) scrollRef.current?.scrollTo({ y });
    });
  }, []);

  return (
    <ScrollView
      {...props}
      ref={scrollRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      onScroll={({ nativeEvent }) => {
        viewport.current.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height;
      }}
    >
      <View ref={contentRef} collapsable={false} style={contentContainerStyle}>
        <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
