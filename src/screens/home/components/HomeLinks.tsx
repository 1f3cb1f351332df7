import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@components/ui/Row';
import { RowGroup } from '@components/ui/RowGroup';
import { useActiveCycle } from '@hooks/queries/useCycles';
import { usePartner } from '@hooks/queries/useMembers';
import { useRecords } from '@hooks/queries/useRecords';

/** Leads to the cycle list, and offers a solo user the ways to link with a partner. */
export function HomeLinks(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const partner = usePartner();
  const activeCycle = useActiveCycle();
  const cycleCount = useRecords('cycle').length;
  return (
    <RowGroup>
      {cycleCount > 0 && !activeCycle && (
        <Row
          icon={Plus}
          title={t('cycles.startNew')}
          onPress={() => navigation.navigate('CycleEditor')}
        />
      )}
      {cycleCount > 0 && (
        <Row
          icon={RefreshCw}
          title={t('cycles.editor.allCycles')}
          detail={t('home.cyclesDetail')}
          onPress={() => navigation.navigate('CycleList')}
        />
      )}
      {cycleCount === 0 && !partner && (
        <Row
          icon={KeyRound}
          title={t('home.join.title')}
          detail={t('home.join.detail')}
          onPress={() => navigation.navigate('Join')}
        />
      )}
      {!partner && (
        <Row
          icon={UserPlus}
          title={t('home.invite.title')}
          detail={t('home.invite.detail')}
          onPress={() => navigation.navigate('Partner')}
        />
      )}
    </RowGroup>
  );
}
