import {
  type ReactNode,
  type Ref,
  type RefObject,
  use,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { type TextInput, View } from 'react-native';
import { spacing } from '@/constants';
import { ScrollToFieldContext } from './FieldScrollView';
import { Row } from './Stack';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
  /** Takes a controller's `field.ref`. A form's first invalid field then scrolls into view. */
  ref?: Ref<{ focus: () => void }>;
}

interface FieldContentProps {
  counter?: ReactNode;
  /** Takes the keyboard's focus when the form focuses the field. */
  inputRef?: RefObject<TextInput | null>;
  children: ReactNode;
}

/** Places a label above a form control, and its hint or error and `counter` below it. */
export function Field({
  label,
  hint,
  error,
  ref,
  counter,
  inputRef,
  children,
}: FieldProps & FieldContentProps) {
  useAnnouncement(error);
  const viewRef = useRef<View>(null);
  const scrollToField = use(ScrollToFieldContext);
  const [focusCount, setFocusCount] = useState(0);
  useImperativeHandle(ref, () => ({
    focus() {
      inputRef?.current?.focus();
      setFocusCount((count) => count + 1);
    },
  }));
  // In an effect, so that the field is measured with its error.
  useEffect(() => {
    if (focusCount > 0 && viewRef.current) scrollToField?.(viewRef.current);
  }, [focusCount, scrollToField]);

  const message = error ?? hint;
  return (
    <View ref={viewRef} collapsable={false} style={{ gap: spacing.sm }}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      {children}
      {Boolean(message || counter) && (
        <Row align="flex-start" gap="md">
          <Text
            variant="caption"
            color={error ? 'danger' : 'textSecondary'}
            role={error ? 'alert' : undefined}
            style={{ flex: 1 }}
          >
            {message}
          </Text>
          {counter}
        </Row>
      )}
    </View>
  );
}
