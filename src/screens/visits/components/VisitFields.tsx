import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateAndTimeFields } from '@components/form/DateAndTimeFields';
import { FieldFrame } from '@components/form/FieldFrame';
import { TextField } from '@components/form/TextField';
import { Chip } from '@components/ui/Chip';
import { ChipRow } from '@components/ui/ChipRow';
import { collectSuggestions } from '@domain/suggestions';
import { VISIT_PURPOSES } from '@domain/visits';
import { useRecords } from '@hooks/queries/useRecords';
import type { VisitFormControl } from '../visitForm';

/** The fields that an appointment needs. `children` are shown under the date. */
export function VisitFields({
  control,
  children,
}: PropsWithChildren<{ control: VisitFormControl }>): ReactNode {
  const { t } = useTranslation();
  const visits = useRecords('visit');
  const clinics = useMemo(() => collectSuggestions(visits, (visit) => visit.clinic), [visits]);
  const { field: purposeField } = useController({ control, name: 'purpose' });
  const { fieldState: purposeTextState } = useController({ control, name: 'purposeText' });
  return (
    <>
      <DateAndTimeFields control={control} name="date" timeName="time" label={t('common.date')} />
      {children}
      <TextField
        control={control}
        name="clinic"
        label={t('visits.clinic')}
        placeholder={t('common.optional')}
        suggestions={clinics}
      />
      <FieldFrame label={t('visits.purpose')}>
        <ChipRow>
          {VISIT_PURPOSES.map((purpose) => (
            <Chip
              key={purpose}
              label={t(`visits.purposes.${purpose}`)}
              variant={purpose === purposeField.value ? 'selected' : 'tinted'}
              onPress={() => purposeField.onChange(purpose === purposeField.value ? null : purpose)}
            />
          ))}
        </ChipRow>
      </FieldFrame>
      {(purposeField.value === 'other' || purposeTextState.invalid) && (
        <TextField control={control} name="purposeText" label={t('visits.purposeText')} />
      )}
    </>
  );
}
