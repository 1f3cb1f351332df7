import { useCallback } from 'react';
import { useShowToast } from '@context/ToastProvider';
import { getErrorMessage } from '@i18n/getErrorMessage';

/** Returns an `onError` handler that shows a failed request in a toast. */
export function useShowError(): (error: unknown) => void {
  const showToast = useShowToast();
  return useCallback(
    (error) => showToast({ tone: 'error', message: getErrorMessage(error) }),
    [showToast],
  );
}
