import { useNavigation } from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@components/ui/Avatar';
import { Row } from '@components/ui/Row';
import { RowGroup } from '@components/ui/RowGroup';
import { isPaidTierActive } from '@domain/subscription';
import { useCouple, useUser } from '@hooks/queries/useAccount';
import { useNow } from '@hooks/useNow';
import { DisplayNameSheet } from './DisplayNameSheet';

export function ProfileSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const isPaid = isPaidTierActive(useCouple(), useNow());
  const [isEditingName, setIsEditingName] = useState(false);
  const displayName = user.displayName ?? '';
  return (
    <>
      <RowGroup>
        <Row
          leading={<Avatar name={displayName} />}
          title={displayName}
          detail={user.email}
          onPress={() => setIsEditingName(true)}
        />
        <Row
          icon={Crown}
          tone="paid"
          title={t('settings.subscription')}
          detail={t(isPaid ? 'subscription.productName' : 'settings.freeTier')}
          onPress={() => navigation.navigate('Subscription')}
        />
      </RowGroup>
      {isEditingName && (
        <DisplayNameSheet displayName={displayName} onClose={() => setIsEditingName(false)} />
      )}
    </>
  );
}
