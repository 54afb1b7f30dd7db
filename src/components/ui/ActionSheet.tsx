import { durations } from '@/constants';
import type { IconComponent } from './Icon';
import { DividedList, ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction {
  label: string;
  icon?: IconComponent;
  destructive?: boolean;
  onPress: () => void;
}

interface ActionSheetProps extends Pick<SheetProps, 'visible' | 'onClose' | 'title'> {
  actions: readonly SheetAction[];
}

/** A menu that closes itself and then runs the chosen action. */
export function ActionSheet({ actions, ...sheet }: ActionSheetProps) {
  function runAction(action: SheetAction) {
    sheet.onClose();
    // iOS cannot present a picker, a share sheet or another modal until this one is dismissed.
    setTimeout(action.onPress, durations.short);
  }

  return (
    <Sheet {...sheet}>
      <DividedList>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            icon={action.icon}
            destructive={action.destructive}
            trailing={null}
            onPress={() => runAction(action)}
          />
        ))}
      </DividedList>
    </Sheet>
  );
}
