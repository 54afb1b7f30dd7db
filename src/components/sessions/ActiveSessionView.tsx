import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import {
  Button,
  Confetti,
  HeroScreen,
  IconButton,
  Row,
  Stack,
  Text,
  useToast,
} from '@/components/ui';
import { durations, palettes, radius, spacing, typography } from '@/constants';
import { useSaveDraft } from '@/hooks/sessions/useOutbox';
import { useFormat } from '@/hooks/useFormat';
import type { OutboxSession } from '@/lib/offline/outboxTypes';
import { createThemedStyles } from '@/lib/theme';
import { ActiveSessionActions } from './ActiveSessionActions';
import { DiscardSessionSheet } from './DiscardSessionSheet';
import { HeroCover } from './HeroCover';
import { SessionTimer } from './SessionTimer';
import { TrickPicker } from './TrickPicker';

/** The largest font size, as a share of the window's width, at which "5:59:59" fits. */
const TIMER_WIDTH_RATIO = 0.26;
/** A session younger than this when the screen opens has just been checked in to. */
const NEW_SESSION_AGE_MS = 3000;

export function ActiveSessionView({ session }: { session: OutboxSession }) {
  const { t } = useTranslation('sessions');
  const navigation = useNavigation();
  const styles = useStyles();
  const saveDraft = useSaveDraft(session.id);
  const showToast = useToast();
  const { formatTime } = useFormat();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const { id, park, startedAt, visitNumber } = session;
  const [isNewSession] = useState(() => Date.now() - Date.parse(startedAt) < NEW_SESSION_AGE_MS);
  const fontSize = Math.min(
    typography.hero.fontSize,
    useWindowDimensions().width * TIMER_WIDTH_RATIO,
  );
  const captions = [
    t('active.checkedInAt', { time: formatTime(startedAt, park.timeZone) }),
    visitNumber && t('active.visit', { count: visitNumber, ordinal: true }),
  ];

  return (
    <HeroScreen
      title={park.name}
      status={
        <Row style={styles.status}>
          <View style={styles.statusDot} />
          <Text variant="control" color="onOverlay">
            {t('active.ridingNow')}
          </Text>
        </Row>
      }
      renderHero={(height) => <HeroCover park={park} height={height} />}
      renderBackButton={(variant) => (
        <IconButton
          icon={ChevronDown}
          label={t('active.minimize')}
          variant={variant}
          onPress={() => navigation.goBack()}
        />
      )}
      renderActions={(variant) => (
        <IconButton
          icon={Trash}
          label={t('discard.action')}
          variant={variant}
          onPress={() => setIsDiscarding(true)}
        />
      )}
      footer={<Button label={t('active.end')} onPress={() => navigation.navigate('EndSession')} />}
    >
      <Stack align="center" gap="xxs" style={styles.heading}>
        {isNewSession && <Confetti color="success" radius={190} delayMs={durations.medium} />}
        <SessionTimer
          startedAt={startedAt}
          variant="hero"
          maxFontSizeMultiplier={1}
          style={{ fontSize, lineHeight: fontSize }}
        />
        <Text role="heading" variant="subheading" align="center">
          {park.name}
        </Text>
        <Text variant="caption" color="textSecondary" align="center">
          {captions.filter(Boolean).join(' · ')}
        </Text>
      </Stack>
      <TrickPicker
        label={t('active.tricks')}
        tricks={session.details.trickTags}
        onChange={(trickTags) => saveDraft({ trickTags })}
      />
      <ActiveSessionActions session={session} />
      {isDiscarding && (
        <DiscardSessionSheet
          sessionId={id}
          onClose={() => setIsDiscarding(false)}
          onDiscarded={() => {
            showToast(t('discard.done'));
            navigation.goBack();
          }}
        />
      )}
    </HeroScreen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  status: {
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: radius.pill,
    backgroundColor: colors.overlay,
  },
  statusDot: { width: 7, height: 7, borderRadius: 4, backgroundColor: palettes.dark.success },
  heading: { marginBottom: spacing.lg },
}));
