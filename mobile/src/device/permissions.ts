import type { PermissionResponse } from 'expo';

import type { Permission, PermissionStatus } from '@/services/types';

function toPermissionStatus({
  granted,
  status,
  canAskAgain,
}: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  if (status === 'undetermined') return 'undetermined';
  return canAskAgain ? 'denied' : 'blocked';
}

export function createPermission(
  getResponse: () => Promise<PermissionResponse>,
  requestResponse: () => Promise<PermissionResponse>,
): Permission {
  return {
    getPermission: async () => toPermissionStatus(await getResponse()),
    requestPermission: async () => toPermissionStatus(await requestResponse()),
  };
}
