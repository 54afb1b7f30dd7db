import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DarkScheme } from '@/components/pro/DarkScheme';
import { BenefitList } from '@/components/pro/paywall/BenefitList';
import { PlanPicker } from '@/components/pro/paywall/PlanPicker';
import { PurchaseActions } from '@/components/pro/paywall/PurchaseActions';
import { skeletons } from '@/components/pro/skeletons';
import {
  ActionBar,
  BackButton,
  Banner,
  Button,
  CoverArt,
  QueryContent,
  Text,
} from '@/components/ui';
import { palettes, spacing } from '@/constants';
import { useMe } from '@/hooks/account/useMe';
import { usePlans } from '@/hooks/pro/useBilling';
import { useFormat } from '@/hooks/useFormat';
import { useIsTallWindow } from '@/hooks/useIsTallWindow';
import type { RootScreenProps } from '@/navigation/types';

export function PaywallScreen({ navigation, route }: RootScreenProps<'Paywall'>) {
  const { t } = useTranslation(['pro', 'common']);
  const insets = useSafeAreaInsets();
  const { formatDate } = useFormat();
  const { proUntil } = useMe();
  const plans = usePlans();
  const [planId, setPlanId] = useState<string>();
  const plan = plans.data?.find(({ id }) => id === planId) ?? plans.data?.[0];
  const isTall = useIsTallWindow();

  const offer = proUntil ? (
    <Banner icon={CircleCheck} message={t('paywall.activeUntil', { date: formatDate(proUntil) })} />
  ) : (
    <QueryContent compact query={plans} skeleton={skeletons.plans}>
      {(data) => <PlanPicker plans={data} selectedId={plan?.id} onSelect={setPlanId} />}
    </QueryContent>
  );

  return (
    <DarkScheme>
      <ScrollView tabIndex={0} bounces={false} contentContainerStyle={styles.scroll}>
        <CoverArt
          seed="pro"
          sky="night"
          terrain="vert"
          fadeTo={palettes.dark.background}
          style={styles.hero}
        />
        <View style={styles.content}>
          <Text role="heading" variant="title" allowFontScaling={false} style={styles.title}>
            {`${t('common:appName')} `}
            <Text variant="title" color="pro" allowFontScaling={false} style={styles.title}>
              {t('paywall.pro')}
            </Text>
          </Text>
          {/* On a small phone the plans would otherwise start out of sight. */}
          <BenefitList leadingBenefit={route.params?.benefit}>{!isTall && offer}</BenefitList>
          {isTall && offer}
        </View>
      </ScrollView>
      <ActionBar>
        {proUntil ? (
          <Button label={t('common:done')} onPress={() => navigation.goBack()} />
        ) : (
          <PurchaseActions plan={plan} />
        )}
      </ActionBar>
      <View style={[styles.close, { top: insets.top + spacing.sm }]}>
        <BackButton kind="close" variant="overlay" />
      </View>
    </DarkScheme>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 1 },
  hero: { flexGrow: 1, minHeight: 130 },
  content: {
    gap: spacing.lg,
    marginTop: -spacing.xl,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.lg,
  },
  title: { fontSize: 44, lineHeight: 48, textTransform: 'uppercase' },
  close: { position: 'absolute', right: spacing.lg },
});
