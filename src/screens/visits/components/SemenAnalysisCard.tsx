import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toNumberText } from '@components/form/fieldSchemas';
import { TextField } from '@components/form/TextField';
import { Card } from '@components/ui/Card';
import { IconButton } from '@components/ui/IconButton';
import { Notice } from '@components/ui/Notice';
import { SectionTitle } from '@components/ui/SectionTitle';
import { parseNumberInput } from '@domain/numberInput';
import { SEMEN_FIELDS, type SemenField } from '@domain/visits';
import type { VisitFormControl } from '../visitForm';
import { getPreviousValueHint, type VisitHistory } from '../visitHistory';

/** Japanese clinics also report the concentration in 10,000s per mL, a number 100 times as large. */
const MAX_LIKELY_CONCENTRATION = 500;

interface SemenAnalysisCardProps {
  control: VisitFormControl;
  index: number;
  history: VisitHistory;
  onRemove: () => void;
}

export function SemenAnalysisCard({
  control,
  index,
  history,
  onRemove,
}: SemenAnalysisCardProps): ReactNode {
  const { t } = useTranslation();
  const title = t('visits.semen.title');
  const concentration = parseNumberInput(
    useWatch({ control, name: `semenAnalyses.${index}.concentrationMPerMl` }),
  );

  function getHint(field: SemenField): string | undefined {
    const previousValueHint = getPreviousValueHint(history, ({ semenAnalyses }) =>
      toNumberText(semenAnalyses[0]?.[field] ?? null),
    );
    const unitHint =
      field === 'concentrationMPerMl' ? t('visits.semen.concentrationHint') : undefined;
    return previousValueHint ?? unitHint;
  }

  return (
    <Card>
      <SectionTitle
        isInCard
        title={title}
        action={
          <IconButton
            icon={Trash}
            variant="plain"
            accessibilityLabel={t('visits.removeNamed', { name: title })}
            onPress={onRemove}
          />
        }
      />
      {SEMEN_FIELDS.map((field) => (
        <TextField
          key={field}
          control={control}
          name={`semenAnalyses.${index}.${field}`}
          label={t(`visits.semen.fields.${field}`)}
          hint={getHint(field)}
          unit={t(`visits.semen.units.${field}`)}
          inputMode="decimal"
          isInline
        />
      ))}
      {concentration.kind === 'number' && concentration.value > MAX_LIKELY_CONCENTRATION && (
        <Notice tone="warning" message={t('visits.semen.checkUnit')} />
      )}
    </Card>
  );
}
