import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from '@components/form/FieldFrame';
import { RowGroup } from '@components/ui/RowGroup';
import { SwitchRow } from '@components/ui/SwitchRow';
import type { MedicationPlan } from '@domain/records';

interface ContinuingPlansProps {
  plans: readonly MedicationPlan[];
  stoppedIds: readonly string[];
  onChange: (stoppedIds: string[]) => void;
}

export function ContinuingPlans({ plans, stoppedIds, onChange }: ContinuingPlansProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FieldFrame label={t('cycles.closing.plans')}>
      <RowGroup>
        {plans.map(({ id, name }) => (
          <SwitchRow
            key={id}
            title={name}
            detail={t(
              stoppedIds.includes(id) ? 'cycles.closing.stops' : 'cycles.closing.continues',
            )}
            value={!stoppedIds.includes(id)}
            onChange={(continues) =>
              onChange(
                continues
                  ? stoppedIds.filter((stoppedId) => stoppedId !== id)
                  : [...stoppedIds, id],
              )
            }
          />
        ))}
      </RowGroup>
    </FieldFrame>
  );
}
