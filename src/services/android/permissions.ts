import { Platform } from 'react-native';
import type { Permission } from 'react-native-permissions';
import NativePerchPermissions from '../../specs/NativePerchPermissions';
import { PERMISSION_IDS, type PermissionId } from '../../types/permission';
import type { PermissionsService } from '../permissions';

/** Returns the runtime permission behind `permission` on this API level, if any. */
function findRuntimePermission(permission: PermissionId): string | null {
  const apiLevel = Number(Platform.Version);
  switch (permission) {
    case 'allFiles':
      return apiLevel < 30 ? 'android.permission.READ_EXTERNAL_STORAGE' : null;
    case 'camera':
      return 'android.permission.CAMERA';
    case 'contacts':
      return 'android.permission.READ_CONTACTS';
    case 'microphone':
      return 'android.permission.RECORD_AUDIO';
    case 'notifications':
      return apiLevel >= 33 ? 'android.permission.POST_NOTIFICATIONS' : null;
    default:
      return null;
  }
}

export const androidPermissions: PermissionsService = {
  async listGranted() {
    const grantedIds = await NativePerchPermissions.listGranted();
    return PERMISSION_IDS.filter(id => grantedIds.includes(id));
  },

  hasRequestDialog: permission => findRuntimePermission(permission) !== null,

  async showRequestDialog(permission) {
    const runtimePermission = findRuntimePermission(permission);
    if (runtimePermission === null) {
      throw new Error(`permission "${permission}" has no request dialog`);
    }
    const { request, requestNotifications } =
      await import('react-native-permissions');
    const status =
      permission === 'notifications'
        ? (await requestNotifications()).status
        : await request(runtimePermission as Permission);
    return status === 'granted' || status === 'denied' ? status : 'blocked';
  },

  openSystemSettings: permission =>
    NativePerchPermissions.openSystemSettings(permission),
  openAppInfo: () => NativePerchPermissions.openAppInfo(),
};
