import { useNavigation } from '@react-navigation/native';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@components/ui/Row';
import { RowGroup } from '@components/ui/RowGroup';
import { Sheet } from '@components/ui/Sheet';

interface AddSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function AddSheet({ isVisible, onClose }: AddSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openEditor(name: 'CostEditor' | 'ClaimEditor'): void {
    onClose();
    navigation.navigate(name);
  }

  return (
    <Sheet isVisible={isVisible} title={t('money.addSheet.title')} onClose={onClose}>
      <RowGroup>
        <Row
          icon={Wallet}
          title={t('money.addSheet.cost')}
          detail={t('money.addSheet.costDetail')}
          onPress={() => openEditor('CostEditor')}
        />
        <Row
          icon={HandCoins}
          title={t('money.addSheet.claim')}
          detail={t('money.addSheet.claimDetail')}
          onPress={() => openEditor('ClaimEditor')}
        />
      </RowGroup>
    </Sheet>
  );
}
