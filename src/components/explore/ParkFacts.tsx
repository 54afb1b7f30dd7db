import Baby from 'lucide-react-native/icons/baby';
import Clock from 'lucide-react-native/icons/clock';
import Layers from 'lucide-react-native/icons/layers';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Ticket from 'lucide-react-native/icons/ticket';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Card,
  Chip,
  ChipGroup,
  Icon,
  type IconComponent,
  Row,
  SectionHeader,
  Stack,
  Text,
} from '@/components/ui';
import { spacing } from '@/constants';
import { useFormat } from '@/hooks/useFormat';
import type { ParkDetail } from '@/lib/api/parks';

interface FactProps {
  icon: IconComponent;
  label: string;
  /** Null when unknown. */
  value: string | null;
  /** Whether the icon takes the accent. By default, that of any known value does. */
  isHighlighted?: boolean;
}

function Fact({ icon, label, value, isHighlighted = Boolean(value) }: FactProps) {
  const { t } = useTranslation('explore');
  const text = value ?? t('detail.unknown');
  return (
    <Row accessible role="group" aria-label={`${label}: ${text}`} style={styles.fact}>
      <Icon icon={icon} size={18} color={isHighlighted ? 'accentText' : 'textSecondary'} />
      <Stack style={styles.factText}>
        <Text variant="control" color={value ? 'text' : 'textSecondary'}>
          {text}
        </Text>
        <Text variant="caption" color="textSecondary" style={styles.factLabel}>
          {label}
        </Text>
      </Stack>
    </Row>
  );
}

const AMENITIES = [
  { name: 'kidFriendly', icon: Baby },
  { name: 'indoor', icon: Warehouse },
  { name: 'lit', icon: Lightbulb },
] as const;

/** Surface, admission and hours, which wrap if long, then the features and confirmed amenities. */
export function ParkFacts({ park }: { park: ParkDetail }) {
  const { t } = useTranslation('explore');
  const { formatOpeningHours } = useFormat();
  const amenities = AMENITIES.filter(({ name }) => park[name]);
  return (
    <>
      <Card style={styles.facts}>
        <Fact
          icon={Layers}
          label={t('detail.surface')}
          value={park.surface && t(`surfaces.${park.surface}`)}
        />
        <Fact
          icon={Ticket}
          label={t('detail.admission')}
          value={park.admission && t(`admissions.${park.admission}`)}
        />
        <Fact
          icon={Clock}
          label={t('detail.hours')}
          value={park.hoursNote && formatOpeningHours(park.hoursNote)}
        />
      </Card>
      {park.features.length + amenities.length > 0 && (
        <ChipGroup role="group" aria-label={t('filters.features')}>
          {park.features.map((feature) => (
            <Chip key={feature} label={t(`features.${feature}`)} />
          ))}
          {amenities.map(({ name, icon }) => (
            <Chip key={name} icon={icon} label={t(`filters.chips.${name}`)} />
          ))}
        </ChipGroup>
      )}
    </>
  );
}

export function ParkAmenities({ park }: { park: ParkDetail }) {
  const { t } = useTranslation('explore');
  const formatAnswer = (value: boolean) => t(value ? 'detail.yes' : 'detail.no');
  return (
    <>
      <SectionHeader title={t('detail.goodToKnow')} />
      <Card style={styles.facts}>
        {AMENITIES.map(({ name, icon }) => (
          <Fact
            key={name}
            icon={icon}
            label={t(`filters.switches.${name}`)}
            value={park[name] === null ? null : formatAnswer(park[name])}
            isHighlighted={park[name] === true}
          />
        ))}
        {park.admissionNote && (
          <Fact icon={Ticket} label={t('detail.admission')} value={park.admissionNote} />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    rowGap: spacing.md,
    paddingVertical: spacing.md,
  },
  fact: { flexGrow: 1, gap: 6, maxWidth: '100%' },
  factText: { flexShrink: 1 },
  factLabel: { fontSize: 12, lineHeight: 16 },
});
