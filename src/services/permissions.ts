import type { PermissionId } from '../types/permission';

/** `blocked` means that Android no longer shows the dialog. */
export type PermissionRequestResult = 'granted' | 'denied' | 'blocked';

export interface PermissionsService {
  /** Includes the permissions that this API level does not require. */
  listGranted(): Promise<PermissionId[]>;
  /** False for a permission that only a system settings page grants. */
  hasRequestDialog(permission: PermissionId): boolean;
  showRequestDialog(permission: PermissionId): Promise<PermissionRequestResult>;
  /** Opens the settings page that grants `permission`. */
  openSystemSettings(permission: PermissionId): Promise<void>;
  /** Opens Perch's App info page, which allows restricted settings. */
  openAppInfo(): Promise<void>;
}
