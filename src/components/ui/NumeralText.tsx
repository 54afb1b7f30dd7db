import { type TextVariant, typography } from '@/constants';
import { Text, type TextProps } from './Text';

const UNIT_SIZE_RATIO = 0.7;
/** Splitting by it puts the words at the odd indexes. */
const WORD_PATTERN = /([^\d\s.,–]+)/;

interface NumeralTextProps extends TextProps {
  variant: TextVariant;
  children: string;
}

/** A number with words, such as "1 h 45 min". The words are set smaller than the digits. */
export function NumeralText({ children, ...props }: NumeralTextProps) {
  const { variant, color } = props;
  const unitStyle = { fontSize: typography[variant].fontSize * UNIT_SIZE_RATIO };
  return (
    <Text numberOfLines={1} {...props}>
      {[...children.split(WORD_PATTERN).entries()].map(([index, part]) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text key={index} variant={variant} color={color} style={unitStyle}>
            {part}
          </Text>
        ),
      )}
    </Text>
  );
}
