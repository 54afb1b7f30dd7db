import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Icon, Row, Stack, Text } from '@/components/ui';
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
  return (
    <Card
      outline={preview ? undefined : 'pro'}
      onPress={() => navigation.navigate('Paywall', { benefit })}
    >
      <Stack gap="lg">
        {preview}
        <Row gap="md">
          <Icon icon={Lock} size={22} color="pro" />
          <Stack flex>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="caption" color="textSecondary">
              {message}
            </Text>
          </Stack>
          <Text variant="bodyStrong" color="pro" align="right" style={{ maxWidth: '30%' }}>
            {t('goPro')}
          </Text>
        </Row>
      </Stack>
    </Card>
  );
}
