import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChoiceField } from '@components/form/ChoiceField';
import { CountField } from '@components/form/CountField';
import { TextField } from '@components/form/TextField';
import { Button } from '@components/ui/Button';
import { VStack } from '@components/ui/Stack';
import { TextButton } from '@components/ui/TextButton';
import { EMBRYO_STAGES, EMBRYO_STATUSES, getDefaultStage } from '@domain/embryos';
import { parseNumberInput } from '@domain/numberInput';
import { spacing } from '@theme/tokens';
import { EMBRYO_DAY_RULES, type EmbryoFormValues } from '../embryoForm';
import type { IvfRecordFormValues } from '../ivfRecordForm';

interface EmbryoFieldsProps {
  embryo: EmbryoFormValues;
  index: number;
  /** Called before an edit can resolve an error, so that the fields stay open afterwards. */
  onEdit: () => void;
  onRemove: () => void;
}

export function EmbryoFields({ embryo, index, onEdit, onRemove }: EmbryoFieldsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { control, getFieldState, setValue, trigger } = useFormContext<IvfRecordFormValues>();
  const path = `embryos.${index}` as const;
  const isBlastocyst = embryo.stage === 'blastocyst';

  function revalidateGrade(): void {
    onEdit();
    if (getFieldState(`${path}.grade`).invalid) {
      void trigger(`${path}.grade`);
    }
  }

  /** The stage follows the day until the user chooses another stage. */
  function updateDefaultStage(dayText: string): void {
    const previousDay = parseNumberInput(embryo.day);
    const day = parseNumberInput(dayText);
    const isStageChosen =
      previousDay.kind === 'number' && embryo.stage !== getDefaultStage(previousDay.value);
    if (day.kind === 'number' && !isStageChosen) {
      setValue(`${path}.stage`, getDefaultStage(day.value), { shouldDirty: true });
      revalidateGrade();
    }
  }

  return (
    <VStack gap="md" style={styles.fields}>
      <TextField
        control={control}
        name={`${path}.grade`}
        label={t('embryos.embryo.grade')}
        placeholder={t(
          isBlastocyst ? 'embryos.embryo.blastocystPlaceholder' : 'embryos.embryo.gradePlaceholder',
        )}
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus={embryo.grade === ''}
        onChangeText={onEdit}
      />
      <CountField
        control={control}
        name={`${path}.day`}
        label={t('embryos.embryo.day')}
        rules={EMBRYO_DAY_RULES}
        onChange={updateDefaultStage}
      />
      <ChoiceField
        control={control}
        name={`${path}.stage`}
        label={t('embryos.embryo.stage')}
        layout="row"
        options={EMBRYO_STAGES.map((value) => ({ value, label: t(`embryos.stages.${value}`) }))}
        onChange={revalidateGrade}
      />
      {embryo.status === 'transferred' ? (
        <Button
          variant="tinted"
          label={t('embryos.embryo.changeTransfer')}
          onPress={() => navigation.navigate('TransferEditor', { embryoId: embryo.id })}
        />
      ) : (
        <ChoiceField
          control={control}
          name={`${path}.status`}
          label={t('embryos.embryo.status')}
          layout="row"
          options={EMBRYO_STATUSES.filter((status) => status !== 'transferred').map((value) => ({
            value,
            label: t(`embryos.statuses.${value}`),
          }))}
        />
      )}
      <TextButton tone="error" label={t('embryos.embryo.remove')} onPress={onRemove} />
    </VStack>
  );
}

const styles = StyleSheet.create({ fields: { paddingBottom: spacing.sm } });
