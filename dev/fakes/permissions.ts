import type { PermissionsService } from '../../src/services/permissions';
import type { PermissionId } from '../../src/types/permission';
import type { FakePhone } from './phone';

const DIALOG_PERMISSIONS: PermissionId[] = [
  'camera',
  'contacts',
  'microphone',
  'notifications',
];

export function createFakePermissions(phone: FakePhone): PermissionsService {
  const applyAnswer = (permission: PermissionId): void =>
    phone.setPermission(permission, phone.permissionAnswer === 'granted');

  return {
    listGranted: async () => [...phone.grantedPermissions],
    hasRequestDialog: permission =>
      DIALOG_PERMISSIONS.includes(permission) ||
      (permission === 'allFiles' && phone.apiLevel < 30),
    async showRequestDialog(permission) {
      applyAnswer(permission);
      return phone.permissionAnswer;
    },
    async openSystemSettings(permission) {
      await phone.openTarget('permissionSettings', permission);
      applyAnswer(permission);
    },
    openAppInfo: () => phone.openTarget('appInfo', 'Perch'),
  };
}
