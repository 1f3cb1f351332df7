import Trash from 'lucide-react-native/icons/trash';
import { useMemo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CostCategoryFields } from '@components/form/CostCategoryFields';
import { RoleField } from '@components/form/RoleField';
import { TextField } from '@components/form/TextField';
import { AppText } from '@components/ui/AppText';
import { IconButton } from '@components/ui/IconButton';
import { HStack, VStack } from '@components/ui/Stack';
import { collectSuggestions } from '@domain/suggestions';
import { useRecords } from '@hooks/queries/useRecords';
import { formatDate } from '@i18n/format';
import { createStylesHook } from '@theme/createStylesHook';
import { spacing } from '@theme/tokens';
import { getDefaultPayee } from '../visitChanges';
import type { VisitFormControl } from '../visitForm';

interface VisitCostFieldsProps {
  control: VisitFormControl;
  index: number;
  paymentDate: string;
  isNew: boolean;
  /** True when the visit may have treated either member. */
  showsRecipientField: boolean;
  onRemove: () => void;
}

export function VisitCostFields({
  control,
  index,
  paymentDate,
  isNew,
  showsRecipientField,
  onRemove,
}: VisitCostFieldsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const path = `costs.${index}.fields` as const;
  const [clinic, category] = useWatch({ control, name: ['clinic', `${path}.category`] });
  const costs = useRecords('cost');
  const payees = useMemo(() => collectSuggestions(costs, ({ payee }) => payee), [costs]);
  return (
    <VStack gap="md" style={index > 0 && styles.divided}>
      <TextField
        control={control}
        name={`${path}.amountYen`}
        label={t('costs.amount')}
        unit={t('costs.yen')}
        inputMode="numeric"
        autoFocus={isNew}
        isInline
      />
      <CostCategoryFields
        control={control}
        name={`${path}.category`}
        deductibleName={`${path}.isDeductible`}
      />
      <TextField
        control={control}
        name={`${path}.payee`}
        label={t('costs.payee')}
        placeholder={getDefaultPayee(category, clinic) || t('costs.payeePlaceholder')}
        suggestions={payees}
      />
      {showsRecipientField && (
        <RoleField control={control} name={`${path}.recipientRole`} label={t('costs.recipient')} />
      )}
      <HStack style={styles.footer}>
        <AppText variant="caption" color="textTertiary" style={styles.date}>
          {t('visits.costs.paidOn', { date: formatDate(paymentDate, 'full') })}
        </AppText>
        <IconButton
          icon={Trash}
          variant="plain"
          accessibilityLabel={t('visits.costs.remove')}
          onPress={onRemove}
        />
      </HStack>
    </VStack>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  divided: { paddingTop: spacing.md, borderTopWidth: 1, borderColor: colors.border },
  footer: { marginVertical: -spacing.sm },
  date: { flex: 1 },
}));
