import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '@components/ui/OptionSheet';
import type { Cycle } from '@domain/records';
import { useCycles } from '@hooks/queries/useCycles';
import { getCycleOption, getCycleTitle } from '@i18n/cycleText';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './FieldProps';
import { PickerButton } from './PickerButton';

interface CycleFieldProps<Values extends FieldValues, Output> extends Omit<
  FieldProps<Values, Output>,
  'label'
> {
  /** The choices. The default is all cycles. */
  cycles?: readonly Cycle[];
  /** Offers a button that sets the value to null. */
  isOptional?: boolean;
  hint?: string;
}

export function CycleField<Values extends FieldValues, Output>({
  control,
  name,
  cycles: offeredCycles,
  isOptional,
  hint,
}: CycleFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const allCycles = useCycles();
  const { field, fieldState } = useController({ control, name });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const cycles = offeredCycles ?? allCycles;
  const cycle = cycles.find(({ id }) => id === field.value);
  const label = t('cycles.cycle');

  if (cycles.length === 0) {
    return null;
  }
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <PickerButton
        label={label}
        valueText={cycle ? getCycleTitle(cycle) : null}
        placeholder={t('cycles.noCycle')}
        icon={ChevronDown}
        hasError={fieldState.invalid}
        onPress={() => setIsSheetVisible(true)}
        onClear={isOptional ? () => field.onChange(null) : undefined}
      />
      {isSheetVisible && (
        <OptionSheet<string>
          isVisible
          title={label}
          options={cycles.map(getCycleOption)}
          value={field.value}
          onChange={field.onChange}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </FieldFrame>
  );
}
