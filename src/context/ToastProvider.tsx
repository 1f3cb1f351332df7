import { createContext, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Toast, type ToastProps } from '@components/ui/Toast';
import { useRequiredContext } from './useRequiredContext';

const TOAST_DURATION_MS = 3500;

type ShowToast = (toast: ToastProps) => void;

const ToastContext = createContext<ShowToast | null>(null);
ToastContext.displayName = 'ToastContext';

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<ToastProps | null>(null);

  useEffect(() => {
    if (!toast) {
      return;
    }
    const timeout = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Toast {...toast} />}
    </ToastContext>
  );
}

export function useShowToast(): ShowToast {
  return useRequiredContext(ToastContext);
}
