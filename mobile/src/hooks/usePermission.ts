import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { PermissionStatus } from '@/services/types';

import { useServices } from './useServices';

interface PermissionState {
  /** Undefined while loading. Refetched on foreground, since the system settings can change it. */
  status: PermissionStatus | undefined;
  requestPermission: () => Promise<PermissionStatus>;
}

export function usePermission(name: 'camera' | 'location'): PermissionState {
  const permission = useServices()[name];
  const queryClient = useQueryClient();
  const queryKey = ['permission', name];
  const { data: status } = useQuery({ queryKey, queryFn: () => permission.getPermission() });

  async function requestPermission() {
    const newStatus = await permission.requestPermission();
    queryClient.setQueryData(queryKey, newStatus);
    return newStatus;
  }

  return { status, requestPermission };
}
