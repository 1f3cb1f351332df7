import { useEffect, useEffectEvent } from 'react';
import { useUpdateAccount, useUser } from '@hooks/queries/useAccount';
import { useSyncStatus } from '@hooks/queries/useSyncStatus';
import { useLanguage } from '@hooks/useLanguage';

/** Tells the server this phone's language, in which it writes the user's pushes. */
export function AccountLanguageEffect(): null {
  const language = useLanguage();
  const user = useUser();
  const { isOnline } = useSyncStatus();
  const updateAccount = useUpdateAccount();

  // `user.language` triggers nothing, or two phones in different languages would alternate forever.
  const sendLanguage = useEffectEvent(() => {
    if (isOnline && user.language !== language) {
      updateAccount.mutate({ language });
    }
  });

  useEffect(() => sendLanguage(), [language, isOnline]);

  return null;
}
