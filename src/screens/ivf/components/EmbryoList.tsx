import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pill } from '@components/ui/Pill';
import { Row } from '@components/ui/Row';
import { RowGroup } from '@components/ui/RowGroup';
import { SectionTitle } from '@components/ui/SectionTitle';
import { VStack } from '@components/ui/Stack';
import { UnsentLabel } from '@components/UnsentLabel';
import { useConfirm } from '@context/ConfirmProvider';
import { getEmbryoDescription } from '@i18n/embryoText';
import { EMBRYO_APPEARANCE } from '@screens/embryos/embryoAppearance';
import { createEmbryoFormValues, normalizeGrade } from '../embryoForm';
import type { IvfRecordFormValues } from '../ivfRecordForm';
import { EmbryoFields } from './EmbryoFields';

/** One row an embryo. The tapped row, and every row with an error, shows its fields. */
export function EmbryoList(): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { control, clearErrors, getValues, setValue } = useFormContext<IvfRecordFormValues>();
  const embryos = useWatch({ control, name: 'embryos' });
  const { errors } = useFormState({ control, name: 'embryos' });
  const [expandedId, setExpandedId] = useState<string | null>(null);

  function addEmbryo(): void {
    const embryo = createEmbryoFormValues(embryos.at(-1));
    setValue('embryos', [...embryos, embryo], { shouldDirty: true });
    setExpandedId(embryo.id);
  }

  async function removeEmbryo(id: string): Promise<void> {
    const isConfirmed = await confirm({
      title: t('embryos.embryo.removeTitle'),
      message: t('embryos.embryo.removeMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      const otherEmbryos = getValues('embryos').filter((embryo) => embryo.id !== id);
      // Errors are stored by index, and the removal shifts the indexes.
      clearErrors('embryos');
      setValue('embryos', otherEmbryos, { shouldDirty: true });
    }
  }

  return (
    <VStack gap="md">
      <SectionTitle
        title={t('embryos.title')}
        caption={embryos.length > 0 ? t('embryos.count', { count: embryos.length }) : undefined}
      />
      <RowGroup>
        {embryos.map((embryo, index) => {
          const { icon, tone } = EMBRYO_APPEARANCE[embryo.status];
          const isExpanded = embryo.id === expandedId || errors.embryos?.[index] !== undefined;
          return (
            <VStack key={embryo.id}>
              <Row
                icon={icon}
                tone={tone}
                title={normalizeGrade(embryo.grade) || t('embryos.noGrade')}
                detail={getEmbryoDescription(embryo)}
                footnote={<UnsentLabel recordType="embryo" id={embryo.id} />}
                trailing={<Pill tone={tone} label={t(`embryos.statuses.${embryo.status}`)} />}
                onPress={() => setExpandedId(isExpanded ? null : embryo.id)}
              />
              {isExpanded && (
                <EmbryoFields
                  embryo={embryo}
                  index={index}
                  onEdit={() => setExpandedId(embryo.id)}
                  onRemove={() => void removeEmbryo(embryo.id)}
                />
              )}
            </VStack>
          );
        })}
        <Row
          icon={Plus}
          title={t('embryos.embryo.add')}
          detail={embryos.length === 0 ? t('embryos.record.noEmbryos') : undefined}
          trailing={false}
          onPress={addEmbryo}
        />
      </RowGroup>
    </VStack>
  );
}
