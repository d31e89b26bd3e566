import type { PermissionRequestResult } from '../../src/services/permissions';
import { PERMISSION_IDS, type PermissionId } from '../../src/types/permission';
import { createEmitter, type Emitter } from '../../src/utils/createEmitter';

export interface PhoneOptions {
  apiLevel?: number;
  isOnline?: boolean;
  isSideloaded?: boolean;
  deniedPermissions?: readonly PermissionId[];
}

/** Something that Perch asked another app to open. */
export interface OpenedTarget {
  kind: string;
  value: string;
}

/** The state that the fake services share. Tests and the preview change it. */
export interface FakePhone {
  readonly apiLevel: number;
  readonly isSideloaded: boolean;
  readonly grantedPermissions: Set<PermissionId>;
  readonly openedTargets: OpenedTarget[];
  /** Target kinds that no installed app handles. */
  readonly unhandledKinds: Set<string>;
  readonly connectivityChanges: Emitter<boolean>;
  readonly foregroundChanges: Emitter<boolean>;
  readonly targetOpenings: Emitter<OpenedTarget>;
  isOnline: boolean;
  /** How the user answers a permission dialog or settings page. */
  permissionAnswer: PermissionRequestResult;
  setOnline(isOnline: boolean): void;
  /** Leaves the app, changes `permission` in system settings, and returns. */
  setPermission(permission: PermissionId, isGranted: boolean): void;
  openTarget(kind: string, value: string): Promise<void>;
}

export function createFakePhone({
  apiLevel = 36,
  isOnline = true,
  isSideloaded = false,
  deniedPermissions = [],
}: PhoneOptions): FakePhone {
  const phone: FakePhone = {
    apiLevel,
    isOnline,
    isSideloaded,
    grantedPermissions: new Set(
      PERMISSION_IDS.filter(id => !deniedPermissions.includes(id)),
    ),
    openedTargets: [],
    unhandledKinds: new Set(),
    connectivityChanges: createEmitter(),
    foregroundChanges: createEmitter(),
    targetOpenings: createEmitter(),
    permissionAnswer: 'granted',
    setOnline(value) {
      phone.isOnline = value;
      phone.connectivityChanges.emit(value);
    },
    setPermission(permission, isGranted) {
      phone.foregroundChanges.emit(false);
      if (isGranted) {
        phone.grantedPermissions.add(permission);
      } else {
        phone.grantedPermissions.delete(permission);
      }
      phone.foregroundChanges.emit(true);
    },
    async openTarget(kind, value) {
      if (phone.unhandledKinds.has(kind)) {
        throw new Error(`No activity handles target kind "${kind}"`);
      }
      phone.openedTargets.push({ kind, value });
      phone.targetOpenings.emit({ kind, value });
    },
  };
  return phone;
}
