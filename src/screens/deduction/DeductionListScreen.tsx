import ReceiptJapaneseYen from 'lucide-react-native/icons/receipt-japanese-yen';
import Share from 'lucide-react-native/icons/share';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StackPage } from '@components/StackPage';
import { Button } from '@components/ui/Button';
import { Chip } from '@components/ui/Chip';
import { EmptyState } from '@components/ui/EmptyState';
import { GroupedList } from '@components/ui/GroupedList';
import { HStack } from '@components/ui/Stack';
import { groupBy, sumBy } from '@domain/collections';
import {
  buildDeductionYear,
  getDefaultDeductionYear,
  listDeductionYears,
  type DeductionRow,
} from '@domain/deduction';
import { useRecords } from '@hooks/queries/useRecords';
import { useCurrentDate } from '@hooks/useNow';
import { formatDate, formatYen, joinDetails } from '@i18n/format';
import type { MainScreenProps } from '@navigation/types';
import { CostRow } from '@screens/costs/components/CostRow';
import { TotalCard } from '@screens/money/components/TotalCard';
import { ExportSheet } from './components/ExportSheet';
import { TaxSummaryCard } from './components/TaxSummaryCard';

export function DeductionListScreen({ navigation }: MainScreenProps<'DeductionList'>): ReactNode {
  const { t } = useTranslation();
  const currentDate = useCurrentDate();
  const costs = useRecords('cost');
  const claims = useRecords('claim');
  const [year, setYear] = useState(() => getDefaultDeductionYear(costs, currentDate));
  const [isExportVisible, setIsExportVisible] = useState(false);
  const years = useMemo(() => listDeductionYears(costs, currentDate), [costs, currentDate]);
  const deduction = useMemo(() => buildDeductionYear(year, costs, claims), [year, costs, claims]);
  const hasCosts = deduction.rows.length > 0;
  const groups = [...groupBy(deduction.rows, ({ cost }) => cost.date.slice(0, 7))].map(
    ([month, rows]) => ({
      key: month,
      title: formatDate(`${month}-01`, 'month'),
      caption: formatYen(sumBy(rows, ({ cost }) => cost.amountYen)),
      data: rows,
    }),
  );

  function renderRow({ cost, reimbursedYen, isEstimate }: DeductionRow): ReactNode {
    const reimbursedKey = isEstimate ? 'reimbursedEstimate' : 'reimbursed';
    const remark = joinDetails([
      !cost.isDeductible && t('costs.notDeductible'),
      reimbursedYen > 0 &&
        t(`money.deduction.${reimbursedKey}`, { amount: formatYen(reimbursedYen) }),
    ]);
    // The group's title names the year, so the row's date omits it.
    return <CostRow cost={cost} currentDate={cost.date} remark={remark} />;
  }

  const header = (
    <>
      <HStack gap="xs" wrap>
        {years.map((option) => (
          <Chip
            key={option}
            label={t('money.deduction.year', { year: option })}
            variant={option === year ? 'selected' : 'tinted'}
            onPress={() => setYear(option)}
          />
        ))}
      </HStack>
      {hasCosts && (
        <>
          <TotalCard
            label={joinDetails([
              t('money.deduction.total', { year }),
              t('costs.count', { count: deduction.rows.length }),
            ])}
            amountYen={deduction.totalYen}
          />
          {/* The key clears the income, which differs from year to year. */}
          <TaxSummaryCard key={year} deduction={deduction} />
        </>
      )}
    </>
  );
  const emptyState = (
    <EmptyState
      icon={ReceiptJapaneseYen}
      title={t('money.deduction.emptyTitle', { year })}
      message={t('money.deduction.emptyMessage')}>
      <Button
        variant="tinted"
        label={t('costs.add')}
        onPress={() => navigation.navigate('CostEditor')}
      />
    </EmptyState>
  );
  const footer = hasCosts && (
    <Button icon={Share} label={t('money.export.open')} onPress={() => setIsExportVisible(true)} />
  );
  return (
    <StackPage title={t('money.deduction.title')} isScrollable={false} footer={footer}>
      <GroupedList groups={groups} renderRow={renderRow} header={header} emptyState={emptyState} />
      <ExportSheet
        deduction={deduction}
        isVisible={isExportVisible}
        onClose={() => setIsExportVisible(false)}
      />
    </StackPage>
  );
}
