import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toNumberText } from '@components/form/fieldSchemas';
import { TextField } from '@components/form/TextField';
import { Card } from '@components/ui/Card';
import { SectionTitle } from '@components/ui/SectionTitle';
import { FOLLICLE_SIDES, type FollicleSide } from '@domain/visits';
import { formatNumber } from '@i18n/format';
import type { FollicleRow } from '../resultSchemas';
import type { VisitFormControl } from '../visitForm';
import { getPreviousValueHint, type VisitHistory } from '../visitHistory';
import { FollicleList } from './FollicleList';

interface UltrasoundCardProps {
  control: VisitFormControl;
  history: VisitHistory;
}

export function UltrasoundCard({ control, history }: UltrasoundCardProps): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'follicles' });
  const [selection, setSelection] = useState<Pick<FollicleRow, 'id' | 'side'> | null>(null);

  function getFollicleHint(side: FollicleSide): string | undefined {
    return getPreviousValueHint(history, ({ visit, follicles }) =>
      // Follicles grow within one cycle, so those of another cycle are no reference.
      follicles
        .filter((follicle) => follicle.side === side && visit.cycleId === history.position.cycleId)
        .map(({ sizeMm }) => formatNumber(sizeMm))
        .join(', '),
    );
  }

  return (
    <Card>
      <SectionTitle
        isInCard
        title={t('visits.ultrasound.title')}
        caption={t('visits.ultrasound.caption')}
      />
      {FOLLICLE_SIDES.map((side) => (
        <FollicleList
          key={side}
          side={side}
          hint={getFollicleHint(side)}
          allRows={field.value}
          onChange={field.onChange}
          selectedId={selection?.side === side ? selection.id : null}
          onSelect={(id) => setSelection({ id, side })}
        />
      ))}
      <TextField
        control={control}
        name="endometriumMm"
        label={t('visits.ultrasound.endometrium')}
        hint={getPreviousValueHint(history, ({ visit }) => toNumberText(visit.endometriumMm))}
        unit={t('visits.millimetres')}
        inputMode="decimal"
        isInline
        onFocus={() => setSelection(null)}
      />
      <TextField
        control={control}
        name="smallFollicleCount"
        label={t('visits.ultrasound.smallFollicles')}
        hint={
          getPreviousValueHint(history, ({ visit }) => toNumberText(visit.smallFollicleCount)) ??
          t('visits.ultrasound.smallFolliclesHint')
        }
        inputMode="numeric"
        isInline
        onFocus={() => setSelection(null)}
      />
    </Card>
  );
}
