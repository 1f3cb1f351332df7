import type { ReactNode } from 'react';
import { AccountProvider } from '@context/AccountProvider';
import { useUser } from '@hooks/queries/useAccount';
import { useSession } from '@hooks/queries/useSession';
import { DisplayNameScreen } from '@screens/auth/DisplayNameScreen';
import { StartupScreen } from '@screens/auth/StartupScreen';
import { AuthNavigator } from './AuthNavigator';
import { MainNavigator } from './MainNavigator';

export function RootNavigator(): ReactNode {
  const session = useSession();
  switch (session.status) {
    case 'loading':
      return <StartupScreen />;
    case 'error':
      return <StartupScreen onRetry={session.retry} />;
    case 'signedOut':
      return <AuthNavigator />;
    case 'signedIn':
      return (
        <AccountProvider
          renderPending={({ hasFailed, retry }) => (
            <StartupScreen onRetry={hasFailed ? retry : undefined} />
          )}>
          <AccountNavigator />
        </AccountProvider>
      );
  }
}

function AccountNavigator(): ReactNode {
  return useUser().displayName === null ? <DisplayNameScreen /> : <MainNavigator />;
}
