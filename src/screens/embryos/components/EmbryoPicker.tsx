import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldError } from '@components/form/FieldError';
import { Notice } from '@components/ui/Notice';
import { RowGroup } from '@components/ui/RowGroup';
import { SectionTitle } from '@components/ui/SectionTitle';
import { VStack } from '@components/ui/Stack';
import { Touchable } from '@components/ui/Touchable';
import type { Embryo } from '@domain/records';
import { useTheme } from '@theme/useTheme';
import {
  listSelectedEmbryos,
  type TransferFormOutput,
  type TransferFormValues,
} from '../transferForm';
import { EmbryoRow } from './EmbryoRow';

interface EmbryoPickerProps {
  control: Control<TransferFormValues, unknown, TransferFormOutput>;
  embryos: readonly Embryo[];
}

export function EmbryoPicker({ control, embryos }: EmbryoPickerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { field, fieldState } = useController({ control, name: 'embryoIds' });
  const count = listSelectedEmbryos(embryos, field.value).length;

  function toggleEmbryo(embryoId: string): void {
    const otherIds = field.value.filter((id) => id !== embryoId);
    field.onChange(field.value.includes(embryoId) ? otherIds : [...otherIds, embryoId].sort());
  }

  if (embryos.length === 0) {
    return <Notice message={t('embryos.transfer.noneAvailable')} />;
  }
  return (
    <VStack gap="md">
      <SectionTitle
        title={t('embryos.transfer.pick')}
        caption={count > 0 ? t('embryos.transfer.selectedCount', { count }) : undefined}
      />
      <RowGroup>
        {embryos.map((embryo) => {
          const isSelected = field.value.includes(embryo.id);
          const checkbox = isSelected ? (
            <SquareCheck size={28} color={colors.onPrimary} fill={colors.primary} />
          ) : (
            <Square size={28} strokeWidth={1.5} color={colors.textTertiary} />
          );
          return (
            <Touchable
              key={embryo.id}
              role="checkbox"
              aria-checked={isSelected}
              onPress={() => toggleEmbryo(embryo.id)}>
              <EmbryoRow embryo={embryo} trailing={checkbox} />
            </Touchable>
          );
        })}
      </RowGroup>
      <FieldError message={fieldState.error?.message} />
    </VStack>
  );
}
