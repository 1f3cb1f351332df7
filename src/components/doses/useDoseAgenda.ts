import { useMemo } from 'react';
import { buildDoseAgenda, getAgendaRange, type DoseAgenda } from '@domain/doses/doseAgenda';
import { toWallClock } from '@domain/doses/zonedTime';
import { useDoses } from '@hooks/queries/useDoses';
import { usePhoneClock } from './usePhoneClock';

export function useDoseAgenda(): DoseAgenda {
  const { now, timeZone } = usePhoneClock();
  const doses = useDoses(getAgendaRange(toWallClock(now, timeZone).date));
  return useMemo(() => buildDoseAgenda(doses, now, timeZone), [doses, now, timeZone]);
}
