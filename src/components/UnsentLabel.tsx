import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RecordType } from '@domain/records';
import { useIsUnsent, useSyncStatus } from '@hooks/queries/useSyncStatus';
import { useTheme } from '@theme/useTheme';
import { AppText } from './ui/AppText';
import { HStack } from './ui/Stack';

interface UnsentLabelProps {
  recordType: RecordType;
  id: string;
}

/** Marks a record whose latest change is waiting for the network. */
export function UnsentLabel({ recordType, id }: UnsentLabelProps): ReactNode {
  return useIsUnsent(recordType, id) && <SavedLocallyLabel />;
}

/** Hidden while a send is proceeding normally, so that rows do not flicker on every save. */
function SavedLocallyLabel(): ReactNode {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { isOnline, hasFailed } = useSyncStatus();
  if (isOnline && !hasFailed) {
    return null;
  }
  return (
    <HStack gap="xs">
      <Smartphone size={13} color={tones.warning.text} />
      <AppText variant="caption" tone="warning">
        {t('common.sync.savedLocally')}
      </AppText>
    </HStack>
  );
}
