import { useNavigation, useRoute } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePendingCount, useSyncStatus } from '@hooks/queries/useSyncStatus';
import { spacing } from '@theme/tokens';
import { Notice } from './ui/Notice';
import { VStack } from './ui/Stack';

export function SyncBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const { isOnline, hasFailed, rejectedCount } = useSyncStatus();
  const showsRejected = rejectedCount > 0 && route.name !== 'UnsavedChanges';

  if (isOnline && !hasFailed && !showsRejected) {
    return null;
  }
  return (
    <VStack gap="sm" style={styles.banner}>
      {!isOnline && <Notice tone="warning" icon={CloudOff} message={t('common.sync.offline')} />}
      {hasFailed && <FailureNotice />}
      {showsRejected && (
        <Notice
          tone="error"
          icon={CloudAlert}
          message={t('common.sync.rejected', { count: rejectedCount })}
          onPress={() => navigation.navigate('UnsavedChanges')}
        />
      )}
    </VStack>
  );
}

function FailureNotice(): ReactNode {
  const { t } = useTranslation();
  const messageKey = usePendingCount() > 0 ? 'common.sync.failed' : 'common.sync.unreachable';
  return <Notice tone="warning" icon={CloudAlert} message={t(messageKey)} />;
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
