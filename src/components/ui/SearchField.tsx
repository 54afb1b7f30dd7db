import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps, View } from 'react-native';
import { fonts, radius, spacing } from '@/constants';
import { createThemedStyles, useTheme } from '@/lib/theme';
import { useFillStyle } from './FillContext';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { LIMITED_TEXT_SCALE } from './textScale';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  /** Also the accessible name. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  ref?: Ref<TextInput>;
}

export function SearchField(input: SearchFieldProps) {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  const { scheme, colors } = useTheme();
  return (
    <View style={[styles.field, useFillStyle()]}>
      <Icon icon={Search} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={input.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={LIMITED_TEXT_SCALE}
        maxLength={MAX_QUERY_LENGTH}
        keyboardAppearance={scheme}
        placeholderTextColor={colors.textSecondary}
        style={styles.input}
        {...input}
      />
      {input.value !== '' && (
        <IconButton
          icon={X}
          label={t('clearSearch')}
          variant="plain"
          onPress={() => input.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    borderRadius: radius.input,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 10,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
}));
