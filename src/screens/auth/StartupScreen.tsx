import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '@components/ui/ErrorState';
import { LoadingState } from '@components/ui/LoadingState';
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
        <LoadingState message={t('common.loading')} />
      )}
    </Screen>
  );
}
