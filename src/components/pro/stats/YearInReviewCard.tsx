import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, CoverArt, Icon, Row, Stack, Text } from '@/components/ui';
import { radius, spacing } from '@/constants';
import { useMe } from '@/hooks/account/useMe';
import { UpgradeCard } from '../UpgradeCard';

/** `year` is the latest that has a review, if any has. */
export function YearInReviewCard({ year }: { year: number | undefined }) {
  const { t } = useTranslation('pro');
  const navigation = useNavigation();
  const { isPro } = useMe();
  const title = year ? t('review.yearTitle', { year }) : t('review.title');
  const message = t(year ? 'review.teaser' : 'review.teaserNotReady');
  const art = <CoverArt seed="review" sky="sunset" terrain="miniRamp" style={styles.art} />;

  if (!isPro) {
    return <UpgradeCard benefit="yearInReview" title={title} message={message} preview={art} />;
  }
  return (
    <Card onPress={() => navigation.navigate('YearInReview')} style={styles.card}>
      {art}
      <Row>
        <Stack flex>
          <Text variant="heading">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {message}
          </Text>
        </Stack>
        <Icon icon={ChevronRight} color="textSecondary" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  art: { height: 120, borderRadius: radius.thumbnail },
});
