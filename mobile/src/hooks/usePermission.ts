import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { PermissionStatus } from '@/services/types';

import { useServices } from './useServices';

interface PermissionState {
  /** Undefined until the phone has answered. Re-read on return from the phone's settings. */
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
