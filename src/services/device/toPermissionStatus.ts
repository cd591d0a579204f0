import { type PermissionResponse, PermissionStatus as NativePermissionStatus } from 'expo';

import type { PermissionStatus } from '../types';

export function toPermissionStatus(response: PermissionResponse): PermissionStatus {
  if (response.status === NativePermissionStatus.GRANTED) return 'granted';
  // Android 13+ reports `denied` with `canAskAgain` before its first notification prompt. It also
  // sets `granted` when the permission is held but notifications are off, which no prompt fixes.
  return response.canAskAgain && !response.granted ? 'undetermined' : 'denied';
}
