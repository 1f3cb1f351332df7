import { useEffect } from 'react';
import { useAccountConnection } from '@context/AccountContext';
import { useServices } from '@context/ServicesContext';
import { useShowToast } from '@context/ToastProvider';
import { PUSH_ID_PREFIX } from './reconcileReminders';

/** The payload of the socket's `push` event. */
export interface RelayedPush {
  title: string;
  body: string;
  doseId: string;
}

/** Shows each push that arrives on the socket. The server retries one that is not acknowledged. */
export function useRelayedPushes(): void {
  const { crashReporter, notifications } = useServices();
  const { socket, store } = useAccountConnection();
  const showToast = useShowToast();

  useEffect(() => {
    let isMounted = true;

    async function showPush({ title, body, doseId }: RelayedPush): Promise<void> {
      // This phone can hold a log that has not reached the server yet.
      if ((store.getRecord('doseLog', doseId)?.state ?? 'pending') !== 'pending') {
        return;
      }
      if ((await notifications.getPermissions()).status === 'granted') {
        // The follow-up and a repeated delivery replace the first notification of the dose.
        const id = PUSH_ID_PREFIX + doseId;
        await notifications.display({ id, title, body, doseId, isTimeSensitive: false });
      } else {
        showToast({ tone: 'warning', message: title });
      }
    }

    socket.on('push', (push: RelayedPush, acknowledge: () => void) => {
      if (isMounted) {
        showPush(push).then(
          () => acknowledge(),
          (error: Error) => crashReporter.recordError(error),
        );
      }
    });
    return () => {
      isMounted = false;
    };
  }, [crashReporter, notifications, showToast, socket, store]);
}
