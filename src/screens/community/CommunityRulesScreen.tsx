import Camera from 'lucide-react-native/icons/camera';
import Flag from 'lucide-react-native/icons/flag';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, CoverArt, Icon, Row, Screen, SectionHeader, Stack, Text } from '@/components/ui';
import { radius, spacing } from '@/constants';

const RULE_ICONS = {
  respect: HeartHandshake,
  privacy: ShieldCheck,
  honesty: MessageSquareText,
  photos: Camera,
  parks: MapPinCheck,
  spam: MegaphoneOff,
  enforcement: Flag,
};
const RULES = ['respect', 'privacy', 'honesty', 'photos', 'parks', 'spam'] as const;

function RuleCard({ rule }: { rule: keyof typeof RULE_ICONS }) {
  const { t } = useTranslation('community');
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <Icon icon={RULE_ICONS[rule]} size={22} color="accentText" />
        <Stack flex gap="xs">
          <Text role="heading" variant="subheading">
            {t(`rules.${rule}.title`)}
          </Text>
          <Text color="textSecondary">{t(`rules.${rule}.text`)}</Text>
        </Stack>
      </Row>
    </Card>
  );
}

export function CommunityRulesScreen() {
  const { t } = useTranslation('community');
  return (
    <Screen scroll title={t('rules.title')}>
      <CoverArt seed="rules" sky="sunset" terrain="miniRamp" style={styles.art} />
      <Stack gap="xs" style={styles.intro}>
        <Text variant="title">{t('rules.headline')}</Text>
        <Text color="textSecondary">{t('rules.intro')}</Text>
      </Stack>
      {RULES.map((rule) => (
        <RuleCard key={rule} rule={rule} />
      ))}
      <SectionHeader title={t('rules.enforcementSection')} />
      <RuleCard rule="enforcement" />
    </Screen>
  );
}

const styles = StyleSheet.create({
  art: { height: 140, borderRadius: radius.card },
  intro: { marginVertical: spacing.xs },
});
