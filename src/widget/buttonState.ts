import { BUTTONS, type ButtonKey } from '../constants/buttons';
import type { PermissionId } from '../types/permission';
import type { ButtonState } from '../types/widget';

export interface ButtonEnvironment {
  apiLevel: number;
  /** Null until the first read, when no button is flagged yet. */
  grantedPermissions: readonly PermissionId[] | null;
  failedButtons: readonly ButtonKey[];
}

export function getButtonState(
  key: ButtonKey,
  { apiLevel, grantedPermissions, failedButtons }: ButtonEnvironment,
): ButtonState {
  const { minApi = 0, requiredPermission } = BUTTONS[key];
  if (apiLevel < minApi) {
    return 'unsupported';
  }
  if (
    requiredPermission &&
    grantedPermissions &&
    !grantedPermissions.includes(requiredPermission)
  ) {
    return 'needsPermission';
  }
  return failedButtons.includes(key) ? 'unsupported' : 'ready';
}
