import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Card, Chip, ChipGroup, IconButton, NumeralText, Row, Stack, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { getDurationSeconds } from '@/lib/sessions/time';

const STEP_SECONDS = 5 * 60;
const PRESET_SECONDS = [30, 60, 90, 120, 180].map((minutes) => minutes * 60);
/** From this length on, the rider may have forgotten to end the session, so presets are shown. */
const LONG_SESSION_SECONDS = 3 * 60 * 60;

interface EndTimeFieldProps {
  startedAt: string;
  timeZone: string;
  /** Null means now. */
  endedAt: string | null;
  originalEndedAt: string | null;
  onChange: (endedAt: string) => void;
}

/** Sets a session's end in 5-minute steps, between its start and the earlier of now and the limit. */
export function EndTimeField({
  startedAt,
  timeZone,
  endedAt,
  originalEndedAt,
  onChange,
}: EndTimeFieldProps) {
  const { t } = useTranslation('sessions');
  const { formatDuration, formatTime } = useFormat();
  const seconds = getDurationSeconds({ startedAt, endedAt });
  const maxSeconds = getDurationSeconds({ startedAt });
  const hasPresets =
    getDurationSeconds({ startedAt, endedAt: originalEndedAt }) >= LONG_SESSION_SECONDS;
  const getEnd = (durationSeconds: number) =>
    new Date(Date.parse(startedAt) + Math.min(durationSeconds, maxSeconds) * 1000).toISOString();
  const stepCount = Math.round(seconds / 60) / (STEP_SECONDS / 60);

  return (
    <Stack gap="sm">
      <Card>
        <Row gap="md">
          <IconButton
            icon={Minus}
            label={t('form.endEarlier')}
            disabled={stepCount <= 1}
            onPress={() => onChange(getEnd((Math.ceil(stepCount) - 1) * STEP_SECONDS))}
          />
          <Stack flex align="center" aria-live="polite">
            <NumeralText variant="title">{formatDuration(seconds)}</NumeralText>
            <Text variant="caption" color="textSecondary" align="center">
              {t('timeRange', {
                start: formatTime(startedAt, timeZone),
                end: formatTime(getEnd(seconds), timeZone),
              })}
            </Text>
          </Stack>
          <IconButton
            icon={Plus}
            label={t('form.endLater')}
            disabled={maxSeconds - seconds < 60}
            onPress={() => onChange(getEnd((Math.floor(stepCount) + 1) * STEP_SECONDS))}
          />
        </Row>
      </Card>
      {hasPresets && (
        <ChipGroup role="radiogroup" aria-label={t('rideTime')}>
          {PRESET_SECONDS.map((preset) => (
            <Chip
              key={preset}
              role="radio"
              label={formatDuration(preset)}
              selected={preset === seconds}
              onPress={() => onChange(getEnd(preset))}
            />
          ))}
        </ChipGroup>
      )}
    </Stack>
  );
}
