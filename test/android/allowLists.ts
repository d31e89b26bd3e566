// Exactly what the app's and the libraries' manifests may hold once merged.

export const ALLOWED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE', // The offline state of web suggestions
  'ACCESS_NOTIFICATION_POLICY', // Ring mode and Do Not Disturb
  'CAMERA', // QR scanner
  'FOREGROUND_SERVICE', // Screen and voice recording
  'FOREGROUND_SERVICE_MEDIA_PROJECTION',
  'FOREGROUND_SERVICE_MICROPHONE',
  'INTERNET', // Web suggestions and the private browser
  'MANAGE_EXTERNAL_STORAGE', // File search from API 30
  'PACKAGE_USAGE_STATS', // Device-wide recent apps
  'POST_NOTIFICATIONS', // Timer and recording notifications
  'READ_CONTACTS', // Contact search
  'READ_EXTERNAL_STORAGE', // File search up to API 29
  'RECEIVE_BOOT_COMPLETED', // The timer survives a reboot
  'RECORD_AUDIO', // Screen and voice recording
  'REQUEST_DELETE_PACKAGES', // Uninstall from an app's sheet
  'SCHEDULE_EXACT_ALARM', // Timer
  'VIBRATE', // Timer
  'WRITE_EXTERNAL_STORAGE', // Screen recordings up to API 28
  'WRITE_SETTINGS', // Brightness, rotation and screen timeout
];

export const ALLOWED_EXPORTED_COMPONENTS = [
  'app.perch.MainActivity',
  'app.perch.accessibility.SystemActionService',
  'app.perch.search.ExternalSearchActivity',
  'app.perch.widget.ConfigureWidgetActivity',
  'app.perch.widget.Widget4x1Provider',
  'app.perch.widget.Widget4x2Provider',
  'app.perch.widget.Widget5x1Provider',
  'app.perch.widget.Widget5x2Provider',
];
