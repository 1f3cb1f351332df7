import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps extends PropsWithChildren {
  title: string;
  message: string;
  onRetry: () => void;
}

export function ErrorState({ title, message, onRetry, children }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState icon={CircleAlert} title={title} message={message}>
      <Button label={t('common.retry')} onPress={onRetry} />
      {children}
    </EmptyState>
  );
}
