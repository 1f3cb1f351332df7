import { useEffect } from 'react';
import { useAccountConnection } from '@context/AccountContext';
import { useServices } from '@context/ServicesContext';
import { useShowToast } from '@context/ToastProvider';
import { PUSH_ID_PREFIX } from './reconcileReminders';

/** The payload of the socket's `push` event. */
interface RelayedPush {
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

    function handlePush(push: RelayedPush, acknowledge: () => void): void {
      showPush(push).then(
        () => acknowledge(),
        (error: Error) => crashReporter.recordError(error),
      );
    }

    socket.on('push', handlePush);
    return () => void socket.off('push');
  }, [crashReporter, notifications, showToast, socket, store]);
}
