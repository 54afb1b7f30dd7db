import type { ReactNode } from 'react';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
}

/** Places a label above a form control, and its hint or error and `counter` below it. */
export function Field({
  label,
  hint,
  error,
  counter,
  children,
}: FieldProps & { counter?: ReactNode; children: ReactNode }) {
  useAnnouncement(error);
  const message = error ?? hint;
  return (
    <Stack gap="sm">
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
    </Stack>
  );
}
