import { useEffect } from 'react';
import { useAccountConnection } from '@context/AccountContext';
import { useServices } from '@context/ServicesContext';
import { navigationRef } from '@navigation/navigationRef';

/** A tap syncs, because the partner may have logged the dose, and opens it. */
export function useNotificationTaps(): void {
  const { notifications } = useServices();
  const { scheduler } = useAccountConnection();

  useEffect(() => {
    function subscribeToTaps(): () => void {
      return notifications.subscribeToTaps((doseId) => {
        scheduler.requestSync();
        if (doseId !== null) {
          navigationRef.navigate('Dose', { doseId });
        }
      });
    }

    if (navigationRef.isReady()) {
      return subscribeToTaps();
    }
    // `notifications` holds the tap that launched the app until there is a subscriber.
    let unsubscribeFromTaps: (() => void) | undefined;
    const unsubscribeFromReady = navigationRef.addListener('ready', () => {
      unsubscribeFromTaps = subscribeToTaps();
    });
    return () => {
      unsubscribeFromReady();
      unsubscribeFromTaps?.();
    };
  }, [notifications, scheduler]);
}
