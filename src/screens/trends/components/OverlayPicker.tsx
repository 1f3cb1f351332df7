import Layers from 'lucide-react-native/icons/layers';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '@components/ui/OptionSheet';
import { Row } from '@components/ui/Row';
import type { Cycle } from '@domain/records';
import { getCycleOption, getCycleTitle } from '@i18n/cycleText';

/** Not a valid record id, since it contains a space. */
const NO_OVERLAY = 'no overlay';

interface OverlayPickerProps {
  cycles: readonly Cycle[];
  overlayCycle: Cycle | undefined;
  onChange: (cycleId: string | null) => void;
}

export function OverlayPicker({ cycles, overlayCycle, onChange }: OverlayPickerProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const title = t('trends.overlayPicker.title');
  const noOverlayLabel = t('trends.overlayPicker.none');
  return (
    <>
      <Row
        icon={Layers}
        title={title}
        detail={overlayCycle ? getCycleTitle(overlayCycle) : noOverlayLabel}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={title}
        options={[{ value: NO_OVERLAY, label: noOverlayLabel }, ...cycles.map(getCycleOption)]}
        value={overlayCycle?.id ?? NO_OVERLAY}
        onChange={(value) => onChange(value === NO_OVERLAY ? null : value)}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
