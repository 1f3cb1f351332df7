import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Switch } from 'react-native-paper';
import { Row } from './Row';

interface SwitchRowProps {
  title: string;
  detail?: string;
  icon?: LucideIcon;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  return (
    <Pressable accessible={false} onPress={() => onChange(!value)}>
      <Row
        {...rowProps}
        trailing={<Switch aria-label={rowProps.title} value={value} onValueChange={onChange} />}
      />
    </Pressable>
  );
}
