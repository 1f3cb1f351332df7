import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { FieldError } from '@components/form/FieldError';
import { toNumberText } from '@components/form/fieldSchemas';
import { AppText } from '@components/ui/AppText';
import { Button } from '@components/ui/Button';
import { Chip } from '@components/ui/Chip';
import { ChipRow } from '@components/ui/ChipRow';
import { IconButton } from '@components/ui/IconButton';
import { Input } from '@components/ui/Input';
import { HStack, VStack } from '@components/ui/Stack';
import { createRecordId } from '@domain/records';
import type { FollicleSide } from '@domain/visits';
import { joinDetails } from '@i18n/format';
import { follicleRowSchema, type FollicleRow } from '../resultSchemas';

interface FollicleListProps {
  side: FollicleSide;
  hint: string | undefined;
  /** The rows of both sides. */
  allRows: FollicleRow[];
  onChange: (allRows: FollicleRow[]) => void;
  /** The row that the input edits, which exists from its first character. Null hides the input. */
  selectedId: string | null;
  onSelect: (id: string) => void;
}

/** The follicles of one ovary as chips. Typing writes into the form, so Save never misses one. */
export function FollicleList({
  side,
  hint,
  allRows,
  onChange,
  selectedId,
  onSelect,
}: FollicleListProps): ReactNode {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const name = t(`visits.ultrasound.follicles.${side}`);
  const rows = allRows.filter((row) => row.side === side && row.sizeMm.trim() !== '');
  const selectedRow = allRows.find((row) => row.id === selectedId);
  const invalidRow = rows.find(getSizeError);

  function changeSize(id: string, sizeMm: string): void {
    const changedRow = { id, side, sizeMm };
    onChange(
      selectedRow
        ? allRows.map((row) => (row.id === id ? changedRow : row))
        : [...allRows, changedRow],
    );
  }

  function selectRow(id: string): void {
    onSelect(id);
    inputRef.current?.focus();
  }

  /** An invalid row stays selected until it is corrected. */
  function selectNextRow(): void {
    selectRow(invalidRow?.id ?? createRecordId());
  }

  function removeSelectedRow(): void {
    onChange(allRows.filter((row) => row.id !== selectedId));
    selectRow(createRecordId());
  }

  return (
    <VStack gap="xs">
      <HStack gap="md" align="flex-start">
        <AppText variant="captionStrong" color="textSecondary">
          {joinDetails([
            t(`visits.ultrasound.sides.${side}`),
            rows.length > 0 && String(rows.length),
          ])}
        </AppText>
        {hint !== undefined && (
          <AppText variant="caption" color="textTertiary" align="right" style={styles.hint}>
            {hint}
          </AppText>
        )}
      </HStack>
      {/* The input is above the chips, so that a new line of chips never pushes it under the keyboard. */}
      {selectedId !== null && (
        <HStack gap="xs">
          <VStack grow>
            <Input
              ref={inputRef}
              aria-label={name}
              placeholder={t('visits.ultrasound.size')}
              unit={t('visits.millimetres')}
              inputMode="decimal"
              autoFocus
              submitBehavior="submit"
              hasError={invalidRow?.id === selectedId}
              value={selectedRow?.sizeMm ?? ''}
              onChangeText={(text) => changeSize(selectedId, text)}
              onSubmitEditing={selectNextRow}
            />
          </VStack>
          {/* The decimal pad of iOS has no return key. */}
          <Button
            label={t('visits.ultrasound.next')}
            onPress={selectNextRow}
            style={styles.nextButton}
          />
          <IconButton
            icon={Trash}
            variant="plain"
            accessibilityLabel={t('visits.ultrasound.removeFollicle')}
            onPress={removeSelectedRow}
          />
        </HStack>
      )}
      <FieldError message={invalidRow && `${invalidRow.sizeMm}: ${getSizeError(invalidRow)}`} />
      <ChipRow>
        {rows.map((row) => (
          <Chip
            key={row.id}
            label={formatSize(row)}
            accessibilityLabel={t('visits.ultrasound.follicleChip', {
              name,
              size: formatSize(row),
            })}
            variant={row.id === selectedId ? 'selected' : 'tinted'}
            onPress={() => selectRow(row.id)}
          />
        ))}
        <Chip
          icon={Plus}
          variant="dashed"
          accessibilityLabel={t(`visits.ultrasound.addFollicle.${side}`)}
          onPress={selectNextRow}
        />
      </ChipRow>
    </VStack>
  );
}

/** An invalid size is shown as typed. */
function formatSize(row: FollicleRow): string {
  const { data } = follicleRowSchema.safeParse(row);
  return data ? toNumberText(data.sizeMm) : row.sizeMm;
}

function getSizeError(row: FollicleRow): string | undefined {
  return follicleRowSchema.safeParse(row).error?.issues[0]?.message;
}

const styles = StyleSheet.create({
  hint: { flex: 1 },
  nextButton: { minHeight: 48, minWidth: 72 },
});
