import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ErrorState } from '@components/ui/ErrorState';
import { Logo } from '@components/ui/Logo';
import { Screen } from '@components/ui/Screen';

/** Continues the launch screen while data loads. With `onRetry`, reports that loading failed. */
export function StartupScreen({ onRetry }: { onRetry?: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen isCentered>
      {onRetry ? (
        <ErrorState
          title={t('common.loadFailed.title')}
          message={t('common.loadFailed.message')}
          onRetry={onRetry}
        />
      ) : (
        <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.logo}>
          <Logo width={112} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ logo: { alignItems: 'center' } });
