import { useRef, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { fonts, radius, spacing } from '@/constants';
import { createThemedStyles, useTheme } from '@/lib/theme';
import { countCharacters } from '@/lib/validation';
import { Field, type FieldProps } from './Field';
import { useFillStyle } from './FillContext';
import { Text } from './Text';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  /** Shows a character counter. Longer text is kept, so that a paste loses nothing. */
  characterLimit?: number;
}

export function TextField({ label, hint, error, ref, characterLimit, ...input }: TextFieldProps) {
  const styles = useStyles();
  const { scheme, colors } = useTheme();
  const fillStyle = useFillStyle();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCharacters(input.value ?? '');
  const counter = characterLimit !== undefined && (
    <Text variant="caption" color={characterCount > characterLimit ? 'danger' : 'textSecondary'}>
      {characterCount}/{characterLimit}
    </Text>
  );
  return (
    <Field ref={ref} inputRef={inputRef} label={label} hint={hint} error={error} counter={counter}>
      <TextInput
        ref={inputRef}
        aria-label={label}
        keyboardAppearance={scheme}
        placeholderTextColor={colors.textSecondary}
        {...input}
        onFocus={(event) => {
          setIsFocused(true);
          input.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          input.onBlur?.(event);
        }}
        style={[
          styles.input,
          fillStyle,
          input.multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      />
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.input,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
  focused: { borderColor: colors.accentText },
  invalid: { borderColor: colors.danger },
}));
