import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@components/ui/AppText';
import { Row } from '@components/ui/Row';
import { UnsentLabel } from '@components/UnsentLabel';
import type { Cost } from '@domain/records';
import { getCostDetail, getCostTitle } from '@i18n/costText';
import { CATEGORY_STYLES } from '../categoryStyles';
import { AmountText } from './AmountText';

interface CostRowProps {
  cost: Cost;
  currentDate: string;
  /** A line under the date. */
  remark?: string | null;
}

export const CostRow = memo(function CostRow({
  cost,
  currentDate,
  remark,
}: CostRowProps): ReactNode {
  // Subscribes to the language, which the text functions read.
  useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      {...CATEGORY_STYLES[cost.category]}
      title={getCostTitle(cost)}
      detail={getCostDetail(cost, currentDate)}
      footnote={
        <>
          {remark ? (
            <AppText variant="caption" color="textSecondary" numberOfLines={2}>
              {remark}
            </AppText>
          ) : null}
          <UnsentLabel recordType="cost" id={cost.id} />
        </>
      }
      trailing={<AmountText amountYen={cost.amountYen} />}
      onPress={() => navigation.navigate('CostEditor', { costId: cost.id })}
    />
  );
});
