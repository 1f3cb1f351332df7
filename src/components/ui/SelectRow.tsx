import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import type { Option } from './ChoiceGroup';
import { OptionSheet } from './OptionSheet';
import { Row } from './Row';

interface SelectRowProps<Value extends string> {
  icon: LucideIcon;
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that shows the chosen option, and opens a sheet to change it. */
export function SelectRow<Value extends string>({
  icon,
  ...sheetProps
}: SelectRowProps<Value>): ReactNode {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { title, options, value } = sheetProps;
  return (
    <>
      <Row
        icon={icon}
        title={title}
        detail={options.find((option) => option.value === value)?.label}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        {...sheetProps}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
