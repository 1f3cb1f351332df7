import { render, waitFor } from '@testing-library/react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { Text } from 'react-native';
import { AccountProvider } from '@context/AccountProvider';
import { ServicesContext } from '@context/ServicesContext';
import { SessionProvider } from '@context/SessionProvider';
import { useSession } from '@hooks/queries/useSession';
import type { AppServices } from '@services/AppServices';

/** The app's data providers, showing as text whichever state keeps `children` unmounted. */
export function DataProviders({
  services,
  children,
}: PropsWithChildren<{ services: AppServices }>): ReactNode {
  return (
    <ServicesContext value={services}>
      <SessionProvider>
        <SessionGate>{children}</SessionGate>
      </SessionProvider>
    </ServicesContext>
  );
}

function SessionGate({ children }: PropsWithChildren): ReactNode {
  const { status } = useSession();
  if (status !== 'signedIn') {
    return <Text>{status}</Text>;
  }
  return (
    <AccountProvider
      renderPending={({ hasFailed, retry }) => (
        <Text onPress={retry}>{hasFailed ? 'failed' : 'pending'}</Text>
      )}>
      {children}
    </AccountProvider>
  );
}

/** Resolves after the first render of `useHook` on a signed-in phone. */
export async function renderAccountHook<Result>(
  services: AppServices,
  useHook: () => Result,
): Promise<{ readonly current: Result; readonly renderCount: number }> {
  const results: Result[] = [];
  function HookProbe(): null {
    results.push(useHook());
    return null;
  }
  render(
    <DataProviders services={services}>
      <HookProbe />
    </DataProviders>,
  );
  await waitFor(() => expect(results).not.toHaveLength(0), { timeout: 10_000 });
  return {
    get current() {
      return results.at(-1) as Result;
    },
    get renderCount() {
      return results.length;
    },
  };
}
