import { useEffect, useState, type ReactNode } from 'react';
import { AccountProvider } from '@context/AccountProvider';
import { useServices } from '@context/ServicesContext';
import { useUser } from '@hooks/queries/useAccount';
import { useSession } from '@hooks/queries/useSession';
import { DisplayNameScreen } from '@screens/auth/DisplayNameScreen';
import { StartupScreen } from '@screens/auth/StartupScreen';
import { AuthNavigator } from './AuthNavigator';
import { InviteLinkQueue } from './InviteLinkQueue';
import { MainNavigator, type MainNavigatorProps } from './MainNavigator';

export function RootNavigator(): ReactNode {
  const { storage } = useServices();
  const session = useSession();
  const [inviteLinks] = useState(() => new InviteLinkQueue(storage));

  useEffect(() => inviteLinks.start(), [inviteLinks]);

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
          <AccountNavigator linking={inviteLinks.linking} />
        </AccountProvider>
      );
  }
}

function AccountNavigator(props: MainNavigatorProps): ReactNode {
  return useUser().displayName === null ? <DisplayNameScreen /> : <MainNavigator {...props} />;
}
