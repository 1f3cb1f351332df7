import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { queryKeys } from '@api/queryKeys';
import { useServices } from '@context/ServicesContext';
import type { NotificationPermissions } from '@services/Notifications';
import { useAppForeground } from './useAppForeground';

interface NotificationPermissionsResult {
  /** Undefined until the system has answered. */
  permissions: NotificationPermissions | undefined;
  /** Shows the system's prompt, which appears only while the status is undetermined. */
  requestPermission: () => void;
}

/** Reads the permissions again on foreground, because they change in the system's settings. */
export function useNotificationPermissions(): NotificationPermissionsResult {
  const { notifications } = useServices();
  const queryClient = useQueryClient();
  const { data: permissions, refetch } = useQuery({
    queryKey: queryKeys.notificationPermissions,
    queryFn: () => notifications.getPermissions(),
  });
  const { mutate: requestPermission } = useMutation({
    mutationFn: () => notifications.requestPermission(),
    onSettled: () => queryClient.invalidateQueries({ queryKey: queryKeys.notificationPermissions }),
  });
  useAppForeground(() => void refetch({ cancelRefetch: false }));
  return { permissions, requestPermission };
}
