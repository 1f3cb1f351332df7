import Check from 'lucide-react-native/icons/check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from '@components/form/FieldFrame';
import { PickerButton } from '@components/form/PickerButton';
import { Chip } from '@components/ui/Chip';
import { HStack } from '@components/ui/Stack';
import type { RecordFields } from '@domain/records';
import { useRecords } from '@hooks/queries/useRecords';
import { getCostsSummary } from '@i18n/costText';
import type { ClaimFormValues } from '../claimForm';
import { getSelectionState, toggleCosts } from '../costSelection';
import { CostPicker } from './CostPicker';

interface CoveredCostsFieldProps {
  control: Control<ClaimFormValues, unknown, RecordFields<'claim'>>;
}

export function CoveredCostsField({ control }: CoveredCostsFieldProps): ReactNode {
  const { t } = useTranslation();
  const costs = useRecords('cost');
  const cycleId = useWatch({ control, name: 'cycleId' });
  const { field, fieldState } = useController({ control, name: 'costIds' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectedIds = new Set(field.value);
  const selectedCosts = costs.filter((cost) => selectedIds.has(cost.id));
  const summary = selectedCosts.length > 0 ? getCostsSummary(selectedCosts) : null;
  const cycleCosts = cycleId === null ? [] : costs.filter((cost) => cost.cycleId === cycleId);
  const isCycleSelected = getSelectionState(selectedIds, cycleCosts) === true;
  const label = t('claims.coveredCosts.label');

  return (
    <FieldFrame
      label={label}
      hint={t('claims.coveredCosts.hint')}
      error={fieldState.error?.message}>
      <PickerButton
        label={label}
        valueText={summary}
        placeholder={t('claims.coveredCosts.placeholder')}
        icon={ListChecks}
        hasError={fieldState.invalid}
        onPress={() => setIsPickerOpen(true)}
        onClear={() => field.onChange([])}
      />
      {cycleCosts.length > 0 && (
        <HStack>
          <Chip
            label={t('claims.coveredCosts.cycleShortcut')}
            icon={isCycleSelected ? Check : Plus}
            variant={isCycleSelected ? 'selected' : 'dashed'}
            onPress={() => field.onChange(toggleCosts(selectedIds, cycleCosts))}
          />
        </HStack>
      )}
      {isPickerOpen && (
        <CostPicker
          cycleId={cycleId}
          selectedIds={selectedIds}
          summary={summary}
          onChange={field.onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
