import { useNavigation } from '@react-navigation/native';
import ReceiptJapaneseYen from 'lucide-react-native/icons/receipt-japanese-yen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@components/ui/Row';
import { getDefaultDeductionYear, getYear } from '@domain/deduction';
import type { Cost } from '@domain/records';
import { useCurrentDate } from '@hooks/useNow';
import { joinDetails } from '@i18n/format';

export function DeductionListRow({ costs }: { costs: readonly Cost[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const year = getDefaultDeductionYear(costs, useCurrentDate());
  const count = costs.filter((cost) => getYear(cost.date) === year).length;
  return (
    <Row
      icon={ReceiptJapaneseYen}
      title={t('money.deduction.title')}
      detail={joinDetails([t('money.deduction.year', { year }), t('costs.count', { count })])}
      onPress={() => navigation.navigate('DeductionList')}
    />
  );
}
