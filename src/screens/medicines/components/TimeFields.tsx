import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DateTimeField } from '@components/form/DateTimeField';
import { Chip } from '@components/ui/Chip';
import { IconButton } from '@components/ui/IconButton';
import { Notice } from '@components/ui/Notice';
import { HStack, VStack } from '@components/ui/Stack';
import { useServices } from '@context/ServicesContext';
import { createRecordId } from '@domain/records';
import { getZoneName } from '@i18n/medicineText';
import { spacing } from '@theme/tokens';
import type { PlanForm } from '../planForm';
import { MAX_TIME_COUNT } from '../scheduleForm';

interface TimeFieldsProps {
  form: PlanForm;
  timeZone: string;
}

export function TimeFields({ form: { control }, timeZone }: TimeFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { locale } = useServices();
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'schedule.times',
    keyName: 'rowKey',
  });
  const isOneTime = useWatch({ control, name: 'schedule.repeat' }) === 'once';
  const rows = isOneTime ? fields.slice(0, 1) : fields;
  const hasSeveralRows = rows.length > 1;

  return (
    <VStack gap="sm">
      {timeZone !== locale.getTimeZone() && (
        <Notice message={t('medicines.editor.zoneHint', { zone: getZoneName(timeZone) })} />
      )}
      {rows.map(({ id }, index) => (
        <HStack key={id} gap="xs" align="flex-start">
          <VStack grow>
            <DateTimeField
              control={control}
              name={`schedule.times.${index}.time`}
              mode="time"
              label={
                hasSeveralRows
                  ? t('medicines.editor.numberedTime', { number: index + 1 })
                  : t('common.time')
              }
            />
          </VStack>
          {hasSeveralRows && (
            <VStack style={styles.remove}>
              <IconButton
                icon={X}
                variant="plain"
                accessibilityLabel={t('medicines.editor.removeTime', { number: index + 1 })}
                onPress={() => remove(index)}
              />
            </VStack>
          )}
        </HStack>
      ))}
      {!isOneTime && rows.length < MAX_TIME_COUNT && (
        <HStack>
          <Chip
            variant="dashed"
            icon={Plus}
            label={t('medicines.editor.addTime')}
            onPress={() => append({ id: createRecordId(), time: null }, { shouldFocus: false })}
          />
        </HStack>
      )}
    </VStack>
  );
}

const styles = StyleSheet.create({
  // Clears the field's label, so that the button lines up with the field's box.
  remove: { marginTop: spacing.xl },
});
