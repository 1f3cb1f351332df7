import type { ReactNode } from 'react';
import { ChoiceGroup, type Option } from './ChoiceGroup';
import { Sheet } from './Sheet';

interface OptionSheetProps<Value extends string> {
  isVisible: boolean;
  title: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** A sheet that closes as soon as an option is chosen. */
export function OptionSheet<Value extends string>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactNode {
  function selectOption(selectedValue: Value): void {
    sheetProps.onClose();
    onChange(selectedValue);
  }

  return (
    <Sheet {...sheetProps}>
      <ChoiceGroup
        accessibilityLabel={sheetProps.title}
        options={options}
        value={value}
        onChange={selectOption}
      />
    </Sheet>
  );
}
