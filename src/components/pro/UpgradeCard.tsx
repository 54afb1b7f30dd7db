import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Icon, Row, Stack, Text, useIsLargeText } from '@/components/ui';
import type { ProBenefit } from '@/lib/pro/benefits';

interface UpgradeCardProps {
  /** The benefit that the Paywall leads with. */
  benefit: ProBenefit;
  title: string;
  message: string;
  /** A picture of what is locked, shown above the text. */
  preview?: ReactNode;
}

export function UpgradeCard({ benefit, title, message, preview }: UpgradeCardProps) {
  const { t } = useTranslation('pro');
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const lockIcon = <Icon icon={Lock} size={22} color="pro" />;
  const texts = (
    <Stack>
      <Text variant="bodyStrong">{title}</Text>
      <Text variant="caption" color="textSecondary">
        {message}
      </Text>
    </Stack>
  );
  const action = (
    <Text
      variant="bodyStrong"
      color="pro"
      align="right"
      style={!isLargeText && { maxWidth: '30%' }}
    >
      {t('goPro')}
    </Text>
  );
  return (
    <Card
      outline={preview ? undefined : 'pro'}
      onPress={() => navigation.navigate('Paywall', { benefit })}
    >
      <Stack gap="lg">
        {preview}
        {isLargeText ? (
          <Stack gap="sm">
            {texts}
            <Row>
              {lockIcon}
              {action}
            </Row>
          </Stack>
        ) : (
          <Row gap="md">
            {lockIcon}
            <Stack flex>{texts}</Stack>
            {action}
          </Row>
        )}
      </Stack>
    </Card>
  );
}
