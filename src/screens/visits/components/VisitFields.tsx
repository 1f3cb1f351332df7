import { useMemo, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DateTimeField } from '@components/form/DateTimeField';
import { FieldFrame } from '@components/form/FieldFrame';
import { TextField } from '@components/form/TextField';
import { Chip } from '@components/ui/Chip';
import { ChipRow } from '@components/ui/ChipRow';
import { HStack } from '@components/ui/Stack';
import { collectSuggestions } from '@domain/suggestions';
import { VISIT_PURPOSES } from '@domain/visits';
import { useRecords } from '@hooks/queries/useRecords';
import type { VisitFormControl } from '../visitForm';

/** When, where and why: all that an appointment needs. */
export function VisitFields({ control }: { control: VisitFormControl }): ReactNode {
  const { t } = useTranslation();
  const visits = useRecords('visit');
  const clinics = useMemo(() => collectSuggestions(visits, (visit) => visit.clinic), [visits]);
  const { field: purposeField } = useController({ control, name: 'purpose' });
  return (
    <>
      <HStack gap="sm" align="flex-start">
        <View style={styles.date}>
          <DateTimeField control={control} name="date" mode="date" label={t('common.date')} />
        </View>
        <View style={styles.time}>
          <DateTimeField
            control={control}
            name="time"
            mode="time"
            label={t('common.time')}
            isOptional
          />
        </View>
      </HStack>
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
      {purposeField.value === 'other' && (
        <TextField control={control} name="purposeText" label={t('visits.purposeText')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ date: { flex: 4 }, time: { flex: 3 } });
