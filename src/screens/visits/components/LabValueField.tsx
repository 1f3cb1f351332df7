import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { TextField } from '@components/form/TextField';
import { Chip } from '@components/ui/Chip';
import { IconButton } from '@components/ui/IconButton';
import { HStack, VStack } from '@components/ui/Stack';
import { getLabKey, splitComparator, type Comparator, type LabTest } from '@domain/labValues';
import type { VisitDetails } from '@domain/visits';
import { formatLabValue, formatLabValueWithUnit } from '@i18n/visitText';
import { createStylesHook } from '@theme/createStylesHook';
import { radius, spacing } from '@theme/tokens';
import type { VisitFormControl } from '../visitForm';
import { getPreviousValueHint, type VisitHistory } from '../visitHistory';

const COMPARATORS = [
  { symbol: '<', labelKey: 'visits.lab.lessThan' },
  { symbol: '>', labelKey: 'visits.lab.greaterThan' },
] as const;

interface LabValueFieldProps {
  control: VisitFormControl;
  index: number;
  history: VisitHistory;
  unitSuggestions: readonly string[];
  /** Shows the row's actions, among them `<` and `>`, which a decimal pad lacks. */
  isSelected: boolean;
  onSelect: () => void;
  onRemove: () => void;
}

export function LabValueField({
  control,
  index,
  history,
  unitSuggestions,
  isSelected,
  onSelect,
  onRemove,
}: LabValueFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  const [name, unit] = useWatch({
    control,
    name: [`labValues.${index}.name`, `labValues.${index}.unit`],
  });
  const { field } = useController({ control, name: `labValues.${index}.value` });
  const [showsDetails, setShowsDetails] = useState(name === '');
  const { comparator, numberText } = splitComparator(field.value);

  function toggleComparator(symbol: Comparator): void {
    field.onChange(symbol === comparator ? numberText : symbol + numberText);
    inputRef.current?.focus();
  }

  return (
    <VStack gap={showsDetails ? 'sm' : 'xs'} style={showsDetails && styles.details}>
      {showsDetails && (
        <>
          <TextField
            control={control}
            name={`labValues.${index}.name`}
            label={t('visits.lab.name')}
            autoCorrect={false}
            autoFocus={name === ''}
            onFocus={onSelect}
          />
          <TextField
            control={control}
            name={`labValues.${index}.unit`}
            label={t('visits.lab.unit')}
            suggestions={unitSuggestions}
            autoCapitalize="none"
            autoCorrect={false}
            onFocus={onSelect}
          />
        </>
      )}
      <TextField
        ref={inputRef}
        control={control}
        name={`labValues.${index}.value`}
        label={showsDetails ? t('visits.lab.value') : name}
        hint={getPreviousValueHint(history, (details) => getLabValueText(details, { name, unit }))}
        unit={unit}
        inputMode="decimal"
        autoFocus={isSelected && !showsDetails}
        isInline
        onFocus={onSelect}
      />
      {isSelected && (
        <HStack gap="xs" wrap style={styles.actions}>
          {COMPARATORS.map(({ symbol, labelKey }) => (
            <Chip
              key={symbol}
              label={symbol}
              accessibilityLabel={t(labelKey)}
              variant={symbol === comparator ? 'selected' : 'tinted'}
              onPress={() => toggleComparator(symbol)}
            />
          ))}
          {!showsDetails && (
            <IconButton
              icon={Pencil}
              variant="plain"
              accessibilityLabel={t('visits.lab.editDetails')}
              onPress={() => setShowsDetails(true)}
            />
          )}
          <IconButton
            icon={Trash}
            variant="plain"
            accessibilityLabel={t('visits.removeNamed', { name: name || t('visits.lab.value') })}
            onPress={onRemove}
          />
        </HStack>
      )}
    </VStack>
  );
}

/** The visit's result of `test`, with its unit if that differs; empty if it has none. */
function getLabValueText({ labValues }: VisitDetails, test: LabTest): string {
  const labValue = labValues.find(({ name }) => getLabKey(name) === getLabKey(test.name));
  if (!labValue) {
    return '';
  }
  const hasSameUnit = getLabKey(labValue.unit) === getLabKey(test.unit);
  return hasSameUnit ? formatLabValue(labValue) : formatLabValueWithUnit(labValue);
}

const useStyles = createStylesHook(({ colors }) => ({
  details: {
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
  actions: { justifyContent: 'flex-end' },
}));
