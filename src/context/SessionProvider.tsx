import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { createQueryClient } from '@api/createQueryClient';
import { createSessionStore } from '@store/sessionStore';
import { useServices } from './ServicesContext';
import { SessionContext } from './SessionContext';

export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const [sessionStore] = useState(() => createSessionStore(services));
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    void sessionStore.getState().restoreSession();
  }, [sessionStore]);

  return (
    <SessionContext value={sessionStore}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}
