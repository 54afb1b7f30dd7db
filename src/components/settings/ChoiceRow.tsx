import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import {
  type Choice,
  DividedList,
  Icon,
  type IconComponent,
  ListRow,
  Sheet,
} from '@/components/ui';

interface ChoiceRowProps<Value> {
  title: string;
  icon: IconComponent;
  options: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that shows the chosen option and opens a sheet with all of them. */
export function ChoiceRow<Value>({ title, icon, options, value, onChange }: ChoiceRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        title={title}
        icon={icon}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <DividedList>
          {options.map((option) => (
            <ListRow
              key={option.label}
              role="radio"
              aria-checked={option.value === value}
              title={option.label}
              trailing={option.value === value ? <Icon icon={Check} color="accentText" /> : null}
              onPress={() => {
                setIsOpen(false);
                onChange(option.value);
              }}
            />
          ))}
        </DividedList>
      </Sheet>
    </>
  );
}
