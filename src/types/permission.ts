export const PERMISSION_IDS = [
  'accessibility',
  'allFiles',
  'camera',
  'contacts',
  'doNotDisturb',
  'exactAlarms',
  'microphone',
  'notificationListener',
  'notifications',
  'usageAccess',
  'writeSettings',
] as const;

export type PermissionId = (typeof PERMISSION_IDS)[number];
