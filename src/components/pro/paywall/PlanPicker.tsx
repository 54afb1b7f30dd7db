import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Row, Text, useIsLargeText } from '@/components/ui';
import { spacing } from '@/constants';
import { useFormat } from '@/hooks/useFormat';
import type { Plan } from '@/lib/billing/billing';
import { formatPrice, getMonthlyPrice, getSavingPercent } from '@/lib/billing/prices';
import { useTheme } from '@/lib/theme';

interface PlanPickerProps {
  plans: Plan[];
  selectedId: string | undefined;
  onSelect: (planId: string) => void;
}

export function PlanPicker({ plans, selectedId, onSelect }: PlanPickerProps) {
  const { t } = useTranslation('pro');
  const { colors } = useTheme();
  const { locale } = useFormat();
  const isLargeText = useIsLargeText();
  return (
    <Row wrap role="radiogroup" aria-label={t('paywall.plans')} gap="md" align="stretch">
      {plans.map((plan) => {
        const isSelected = plan.id === selectedId;
        const percent = getSavingPercent(plan, plans);
        const monthlyPrice = formatPrice(getMonthlyPrice(plan), plan.currency, locale);
        return (
          <Card
            key={plan.id}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(plan.id)}
            style={[
              styles.plan,
              isLargeText && styles.fullWidth,
              { borderColor: isSelected ? colors.accent : colors.border },
            ]}
          >
            <Row wrap style={styles.name}>
              <Text variant="bodyStrong">{t(`paywall.planNames.${plan.period}`)}</Text>
              {percent > 0 && (
                <Text variant="tag" color="success">
                  {t('paywall.saving', { percent })}
                </Text>
              )}
            </Row>
            <Text variant="title">{formatPrice(plan.price, plan.currency, locale)}</Text>
            <Text variant="caption" color="textSecondary">
              {plan.period === 'year'
                ? t('paywall.pricePer.month', { price: monthlyPrice })
                : t('paywall.cancelAnyTime')}
            </Text>
            {isSelected && (
              <View style={[styles.check, { backgroundColor: colors.accent }]}>
                <Icon icon={Check} size={14} color="onAccent" />
              </View>
            )}
          </Card>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  plan: { flex: 1, padding: spacing.md, borderWidth: 2 },
  fullWidth: { minWidth: '100%' },
  // The auto margin keeps the prices aligned when one plan's name row wraps.
  name: { marginBottom: 'auto', rowGap: 0 },
  check: { position: 'absolute', top: -8, right: -6, padding: 3, borderRadius: 10 },
});
