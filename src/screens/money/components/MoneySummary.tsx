import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@components/ui/AppText';
import { Notice } from '@components/ui/Notice';
import { HStack, VStack } from '@components/ui/Stack';
import { UnsentLabel } from '@components/UnsentLabel';
import { sumReceived } from '@domain/claims';
import { sumCosts } from '@domain/costs';
import type { Claim, Cost } from '@domain/records';
import { useActiveCycle } from '@hooks/queries/useCycles';
import { formatYen } from '@i18n/format';
import { createStylesHook } from '@theme/createStylesHook';
import { radius, spacing } from '@theme/tokens';
import { TotalCard } from './TotalCard';

interface MoneySummaryProps {
  costs: readonly Cost[];
  claims: readonly Claim[];
}

export function MoneySummary({ costs, claims }: MoneySummaryProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const activeCycle = useActiveCycle();
  const spentYen = sumCosts(costs);
  const receivedYen = sumReceived(claims);
  const netYen = spentYen - receivedYen;
  const lastEditedCost = findLastEditedCost(costs);
  return (
    <>
      <TotalCard label={t('money.summary.net')} amountYen={netYen}>
        <HStack wrap align="flex-start" style={styles.figures}>
          <Figure label={t('money.summary.spent')} amountYen={spentYen} />
          <Figure label={t('money.summary.received')} amountYen={receivedYen} />
          {activeCycle && (
            <Figure
              label={t('money.summary.activeCycle')}
              amountYen={sumCosts(costs.filter((cost) => cost.cycleId === activeCycle.id))}
            />
          )}
        </HStack>
      </TotalCard>
      {/* Costs have no rows on this screen. The queue is sent in order, so the last edit suffices. */}
      {lastEditedCost && <UnsentLabel recordType="cost" id={lastEditedCost.id} />}
      {netYen < 0 && <Notice message={t('money.summary.negativeNote')} />}
    </>
  );
}

function findLastEditedCost(costs: readonly Cost[]): Cost | undefined {
  return costs.reduce<Cost | undefined>(
    (latest, cost) => (latest && latest.updatedAt > cost.updatedAt ? latest : cost),
    undefined,
  );
}

function Figure({ label, amountYen }: { label: string; amountYen: number }): ReactNode {
  const styles = useStyles();
  return (
    <VStack accessible style={styles.figure}>
      <AppText variant="bodyStrong" color="onGradient" align="center" style={styles.amount}>
        {formatYen(amountYen)}
      </AppText>
      <AppText variant="caption" color="onGradientSecondary" align="center">
        {label}
      </AppText>
    </VStack>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  figures: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radius.button,
    backgroundColor: colors.gradientInset,
  },
  figure: { flexGrow: 1 },
  amount: { fontVariant: ['tabular-nums'] },
}));
