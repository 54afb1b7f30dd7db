import Star from 'lucide-react-native/icons/star';
import StarHalf from 'lucide-react-native/icons/star-half';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Touchable } from './Touchable';

const STAR_COUNTS = [1, 2, 3, 4, 5];

function RatingStar({ isFilled, size }: { isFilled: boolean; size: number }) {
  return (
    <Icon icon={Star} size={size} color={isFilled ? 'star' : 'textSecondary'} filled={isFilled} />
  );
}

function HalfStar({ size }: { size: number }) {
  return (
    <View>
      <Icon icon={Star} size={size} color="star" />
      <View style={StyleSheet.absoluteFill}>
        <Icon icon={StarHalf} size={size} color="star" filled />
      </View>
    </View>
  );
}

/** Draws `stars` to the nearest half. */
export function StarRating({ stars, size = 14 }: { stars: number; size?: number }) {
  const { t } = useTranslation('ui');
  const roundedStars = Math.round(stars * 2) / 2;
  return (
    <Row accessible role="img" aria-label={t('rating', { stars })} gap="xxs">
      {STAR_COUNTS.map((count) =>
        count - 0.5 === roundedStars ? (
          <HalfStar key={count} size={size} />
        ) : (
          <RatingStar key={count} isFilled={count <= roundedStars} size={size} />
        ),
      )}
    </Row>
  );
}

interface StarRatingInputProps {
  /** The accessible name of the group. */
  label: string;
  /** 0 until a rating is chosen. */
  stars: number;
  onChange: (stars: number) => void;
}

export function StarRatingInput({ label, stars, onChange }: StarRatingInputProps) {
  const { t } = useTranslation('ui');
  return (
    <Row role="radiogroup" aria-label={label} gap="xxs">
      {STAR_COUNTS.map((count) => (
        <Touchable
          key={count}
          role="radio"
          aria-label={t('stars', { count })}
          aria-checked={count === stars}
          onPress={() => onChange(count)}
          style={styles.target}
        >
          <RatingStar isFilled={count <= stars} size={36} />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  target: { width: 48, height: 48, alignItems: 'center', justifyContent: 'center' },
});
