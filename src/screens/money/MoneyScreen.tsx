import { useNavigation } from '@react-navigation/native';
import Wallet from 'lucide-react-native/icons/wallet';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { TabPage } from '@components/TabPage';
import { Button } from '@components/ui/Button';
import { EmptyState } from '@components/ui/EmptyState';
import { RowGroupItem } from '@components/ui/RowGroup';
import { screenStyles } from '@components/ui/Screen';
import { VStack } from '@components/ui/Stack';
import { TextButton } from '@components/ui/TextButton';
import { sortClaims } from '@domain/claims';
import type { Claim, Cost } from '@domain/records';
import { useRecords } from '@hooks/queries/useRecords';
import { ClaimRow } from '@screens/claims/components/ClaimRow';
import { spacing } from '@theme/tokens';
import { AddSheet } from './components/AddSheet';
import { CycleCostChart } from './components/CycleCostChart';
import { DeductionListRow } from './components/DeductionListRow';
import { MoneySummary } from './components/MoneySummary';

const COLLAPSED_CLAIM_COUNT = 3;

export function MoneyScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const costs = useRecords('cost');
  const claims = useRecords('claim');
  const [isAddSheetVisible, setIsAddSheetVisible] = useState(false);
  const isEmpty = costs.length === 0 && claims.length === 0;
  return (
    <TabPage
      title={t('common.tabs.Money')}
      isScrollable={isEmpty}
      addAction={{ label: t('money.add'), onPress: () => setIsAddSheetVisible(true) }}>
      {isEmpty ? (
        <EmptyState icon={Wallet} title={t('money.emptyTitle')} message={t('money.emptyMessage')}>
          <Button
            label={t('money.addFirstCost')}
            onPress={() => navigation.navigate('CostEditor')}
          />
        </EmptyState>
      ) : (
        <MoneyOverview costs={costs} claims={claims} />
      )}
      <AddSheet isVisible={isAddSheetVisible} onClose={() => setIsAddSheetVisible(false)} />
    </TabPage>
  );
}

interface MoneyOverviewProps {
  costs: readonly Cost[];
  claims: readonly Claim[];
}

function MoneyOverview({ costs, claims }: MoneyOverviewProps): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const sortedClaims = useMemo(() => sortClaims(claims), [claims]);
  const visibleClaims = isExpanded ? sortedClaims : sortedClaims.slice(0, COLLAPSED_CLAIM_COUNT);
  const expandButton = (
    <TextButton
      key="expand"
      label={isExpanded ? t('claims.showFewer') : t('claims.showAll', { count: claims.length })}
      onPress={() => setIsExpanded(!isExpanded)}
    />
  );
  const rows: ReactElement[] = [
    ...visibleClaims.map((claim) => <ClaimRow key={claim.id} claim={claim} />),
    ...(claims.length > COLLAPSED_CLAIM_COUNT ? [expandButton] : []),
    <DeductionListRow key="deduction" costs={costs} />,
  ];
  return (
    <FlatList
      data={rows}
      contentContainerStyle={screenStyles.listContent}
      ListHeaderComponent={
        <VStack gap="md" style={styles.header}>
          <MoneySummary costs={costs} claims={claims} />
          {costs.length > 0 && <CycleCostChart costs={costs} />}
        </VStack>
      }
      renderItem={({ item, index }) => (
        <RowGroupItem index={index} rowCount={rows.length}>
          {item}
        </RowGroupItem>
      )}
    />
  );
}

const styles = StyleSheet.create({ header: { marginBottom: spacing.md } });
