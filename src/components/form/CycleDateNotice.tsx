import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@components/ui/Notice';
import { findCycleOnDate } from '@domain/calendar';
import type { CycleStep } from '@domain/cycles';
import type { Cycle } from '@domain/records';
import { useRecords } from '@hooks/queries/useRecords';
import { getCycleTitle } from '@i18n/cycleText';
import { formatDate } from '@i18n/format';

interface CycleDateNoticeProps {
  cycle: Cycle | undefined;
  date: string;
  /** Offers the cycle that contains `date`, if it has `requiredStep`. */
  onChangeCycle?: (cycleId: string) => void;
  requiredStep?: CycleStep;
}

/** Warns that `date` is outside `cycle`. The record can still be saved. */
export function CycleDateNotice({
  cycle,
  date,
  onChangeCycle,
  requiredStep,
}: CycleDateNoticeProps): ReactNode {
  const { t } = useTranslation();
  const dateCycle = findCycleOnDate(useRecords('cycle'), date);
  if (!cycle || cycle.startDate === dateCycle?.startDate) {
    return null;
  }
  if (onChangeCycle && dateCycle && (!requiredStep || dateCycle.step === requiredStep)) {
    return (
      <Notice
        tone="warning"
        message={t('records.dateInOtherCycle', { title: getCycleTitle(dateCycle) })}
        onPress={() => onChangeCycle(dateCycle.id)}
      />
    );
  }
  return (
    date < cycle.startDate && (
      <Notice
        tone="warning"
        message={t('records.dateBeforeCycle', { date: formatDate(cycle.startDate, 'full') })}
      />
    )
  );
}
