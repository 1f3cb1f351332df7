import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from '@components/form/FieldFrame';
import { optionalNumberSchema, YEN_RULES } from '@components/form/fieldSchemas';
import { AppText } from '@components/ui/AppText';
import { Card } from '@components/ui/Card';
import { Input } from '@components/ui/Input';
import { Notice } from '@components/ui/Notice';
import { SectionTitle } from '@components/ui/SectionTitle';
import { HStack, VStack } from '@components/ui/Stack';
import { estimateDeduction, MAX_DEDUCTION_YEN, type DeductionYear } from '@domain/deduction';
import { formatYen } from '@i18n/format';
import { AmountText } from '@screens/costs/components/AmountText';
import { createStylesHook } from '@theme/createStylesHook';
import { radius, spacing } from '@theme/tokens';

const incomeSchema = optionalNumberSchema({ ...YEN_RULES, max: 1_000_000_000 });

export function TaxSummaryCard({ deduction }: { deduction: DeductionYear }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const [incomeText, setIncomeText] = useState('');
  const [isEditingIncome, setIsEditingIncome] = useState(false);
  const income = incomeSchema.safeParse(incomeText);
  // Valid input passes through invalid prefixes, such as `1,5`.
  const incomeError = isEditingIncome ? undefined : income.error?.issues[0]?.message;
  const { thresholdYen, deductionYen } = estimateDeduction(deduction, income.data ?? null);

  return (
    <Card>
      <SectionTitle isInCard title={t('money.tax.title')} />
      <VStack gap="sm">
        <SummaryLine label={t('money.tax.paid')} amountYen={deduction.deductibleYen} />
        <SummaryLine
          label={t(deduction.isEstimate ? 'money.tax.reimbursedEstimate' : 'money.tax.reimbursed')}
          amountYen={-deduction.reimbursedYen}
        />
        <SummaryLine label={t('money.tax.threshold')} amountYen={-thresholdYen} />
      </VStack>
      <HStack accessible wrap style={styles.result}>
        <AppText variant="bodyStrong" color="primary">
          {t('money.tax.deduction')}
        </AppText>
        <AppText variant="metric" color="primary">
          {deductionYen === null ? t('money.tax.waiting') : formatYen(deductionYen)}
        </AppText>
      </HStack>
      {deductionYen === MAX_DEDUCTION_YEN && (
        <Notice message={t('money.tax.capped', { amount: formatYen(MAX_DEDUCTION_YEN) })} />
      )}
      {deduction.incompleteClaims.map(({ claim, gap }) => (
        <Notice
          key={claim.id}
          tone="warning"
          icon={TriangleAlert}
          message={t(`money.tax.gaps.${gap}`, { name: claim.name })}
          onPress={() => navigation.navigate('ClaimEditor', { claimId: claim.id })}
        />
      ))}
      <AppText variant="caption" color="textTertiary">
        {t('money.tax.disclaimer')}
      </AppText>
      <FieldFrame
        label={t('money.tax.income')}
        hint={t('money.tax.incomeHint')}
        error={incomeError}>
        <Input
          aria-label={t('money.tax.income')}
          inputMode="numeric"
          unit={t('costs.yen')}
          hasError={incomeError !== undefined}
          value={incomeText}
          onChangeText={setIncomeText}
          onFocus={() => setIsEditingIncome(true)}
          onBlur={() => setIsEditingIncome(false)}
        />
      </FieldFrame>
    </Card>
  );
}

function SummaryLine({ label, amountYen }: { label: string; amountYen: number }): ReactNode {
  return (
    <HStack accessible gap="sm">
      <VStack grow>
        <AppText color="textSecondary">{label}</AppText>
      </VStack>
      <AmountText amountYen={amountYen} />
    </HStack>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  result: {
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.primaryTint,
  },
}));
