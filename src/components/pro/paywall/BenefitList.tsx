import Award from 'lucide-react-native/icons/award';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Download from 'lucide-react-native/icons/download';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Icon, type IconComponent, Row, Stack, Text } from '@/components/ui';
import { spacing } from '@/constants';
import { PRO_BENEFITS, type ProBenefit } from '@/lib/pro/benefits';

const BENEFIT_ICONS: Record<ProBenefit, IconComponent> = {
  history: NotebookText,
  stats: ChartColumn,
  freeze: Snowflake,
  leaderboards: Trophy,
  offlineMaps: Download,
  yearInReview: Sparkles,
  badges: Award,
};

interface BenefitListProps {
  leadingBenefit: string | undefined;
  /** Shown between the leading benefit and the others. */
  children?: ReactNode;
}

/** Every benefit, with `leadingBenefit` first and explained. */
export function BenefitList({ leadingBenefit, children }: BenefitListProps) {
  const { t } = useTranslation('pro');
  // A link can carry any text as the benefit.
  const lead = PRO_BENEFITS.find((benefit) => benefit === leadingBenefit);
  return (
    <Stack gap="sm">
      {lead && (
        <Card accessible outline="pro" style={{ padding: spacing.md, marginBottom: spacing.xs }}>
          <Row gap="md">
            <Icon icon={BENEFIT_ICONS[lead]} size={28} color="pro" />
            <Stack flex>
              <Text variant="bodyStrong">{t(`paywall.benefits.${lead}`)}</Text>
              <Text variant="caption" color="textSecondary">
                {t(`paywall.details.${lead}`)}
              </Text>
            </Stack>
          </Row>
        </Card>
      )}
      {children && <Stack style={{ marginVertical: spacing.xs }}>{children}</Stack>}
      {PRO_BENEFITS.filter((benefit) => benefit !== lead).map((benefit) => (
        <Row key={benefit} gap="md">
          <Icon icon={BENEFIT_ICONS[benefit]} color="pro" />
          <Text style={{ flex: 1 }}>{t(`paywall.benefits.${benefit}`)}</Text>
        </Row>
      ))}
    </Stack>
  );
}
