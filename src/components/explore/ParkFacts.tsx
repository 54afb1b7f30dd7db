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
  ListGroup,
  ListRow,
  Row,
  SectionHeader,
  Stack,
  Text,
} from '@/components/ui';
import { spacing } from '@/constants';
import type { ParkDetail } from '@/lib/api/parks';

interface FactProps {
  icon: IconComponent;
  label: string;
  /** Null when unknown. */
  value: string | null;
}

function Fact({ icon, label, value }: FactProps) {
  const { t } = useTranslation('explore');
  const text = value ?? t('detail.unknown');
  return (
    <Row accessible role="group" aria-label={`${label}: ${text}`} style={styles.fact}>
      <Icon icon={icon} size={18} color={value ? 'accentText' : 'textSecondary'} />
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

/** Surface, admission, hours and features. Facts wrap, so a long hours note gets its own line. */
export function ParkFacts({ park }: { park: ParkDetail }) {
  const { t } = useTranslation('explore');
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
        <Fact icon={Clock} label={t('detail.hours')} value={park.hoursNote} />
      </Card>
      {park.features.length > 0 && (
        <ChipGroup role="group" aria-label={t('filters.features')}>
          {park.features.map((feature) => (
            <Chip key={feature} label={t(`features.${feature}`)} />
          ))}
        </ChipGroup>
      )}
    </>
  );
}

export function ParkAmenities({ park }: { park: ParkDetail }) {
  const { t } = useTranslation('explore');

  function formatAnswer(value: boolean | null): string {
    if (value === null) return t('detail.unknown');
    return value ? t('detail.yes') : t('detail.no');
  }

  return (
    <>
      <SectionHeader title={t('detail.goodToKnow')} />
      <ListGroup>
        {park.admissionNote && (
          <ListRow icon={Ticket} title={t('detail.admission')} subtitle={park.admissionNote} />
        )}
        {park.features.length === 0 && (
          <ListRow icon={Layers} title={t('filters.features')} value={t('detail.unknown')} />
        )}
        <ListRow
          icon={Baby}
          title={t('filters.switches.kidFriendly')}
          value={formatAnswer(park.kidFriendly)}
        />
        <ListRow
          icon={Warehouse}
          title={t('filters.switches.indoor')}
          value={formatAnswer(park.indoor)}
        />
        <ListRow
          icon={Lightbulb}
          title={t('filters.switches.lit')}
          value={formatAnswer(park.lit)}
        />
      </ListGroup>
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
