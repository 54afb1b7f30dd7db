import Download from 'lucide-react-native/icons/download';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash-2';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { IconButton, Row } from '@/components/ui';
import type { LabelledPackRow } from '@/hooks/offline/usePackRows';
import type { PackStatus } from '@/lib/offline/packs/packRows';

export interface PackHandlers {
  onStart: (row: LabelledPackRow) => void;
  onCancel: (row: LabelledPackRow) => void;
  onDelete: (row: LabelledPackRow) => void;
}

const actions = {
  download: { icon: Download, variant: 'default', handler: 'onStart' },
  resume: { icon: Download, variant: 'accent', handler: 'onStart' },
  update: { icon: RefreshCw, variant: 'accent', handler: 'onStart' },
  cancel: { icon: X, variant: 'default', handler: 'onCancel' },
  delete: { icon: Trash, variant: 'default', handler: 'onDelete' },
} as const;

const actionNamesByStatus: Record<PackStatus, (keyof typeof actions)[]> = {
  available: ['download'],
  downloading: ['cancel'],
  paused: ['resume', 'cancel'],
  current: ['delete'],
  outdated: ['update', 'delete'],
  locked: ['delete'],
};

export function PackActions({ row, ...handlers }: PackHandlers & { row: LabelledPackRow }) {
  const { t } = useTranslation('offline');
  return (
    <Row>
      {actionNamesByStatus[row.status].map((name) => (
        <IconButton
          key={name}
          icon={actions[name].icon}
          variant={actions[name].variant}
          label={t(`actions.${name}`, { country: row.label })}
          onPress={() => handlers[actions[name].handler](row)}
        />
      ))}
    </Row>
  );
}
