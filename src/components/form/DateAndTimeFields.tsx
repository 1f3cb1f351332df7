import type { ReactNode } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { HStack, VStack } from '@components/ui/Stack';
import { DateTimeField } from './DateTimeField';
import type { FieldProps } from './FieldProps';

interface DateAndTimeFieldsProps<Values extends FieldValues, Output> extends FieldProps<
  Values,
  Output
> {
  timeName: FieldPath<Values>;
}

/** The required date `name` beside the optional time `timeName`. They stack when they do not fit. */
export function DateAndTimeFields<Values extends FieldValues, Output>({
  timeName,
  ...dateProps
}: DateAndTimeFieldsProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  return (
    <HStack gap="md" align="flex-start" wrap>
      <VStack style={styles.date}>
        <DateTimeField {...dateProps} mode="date" />
      </VStack>
      <VStack style={styles.time}>
        <DateTimeField
          control={dateProps.control}
          name={timeName}
          mode="time"
          label={t('common.time')}
          isOptional
        />
      </VStack>
    </HStack>
  );
}

const styles = StyleSheet.create({
  date: { flexGrow: 1, minWidth: 180 },
  time: { flexGrow: 1, minWidth: 130 },
});
