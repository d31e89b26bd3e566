import type { LaunchRoute } from '../src/types/launch';
import { PERMISSION_IDS, type PermissionId } from '../src/types/permission';
import type { PhoneOptions } from './fakes/phone';

export interface PreviewOptions extends PhoneOptions {
  /** The launcher, the main app, or a route of the search window. */
  start: 'launcher' | 'app' | LaunchRoute;
  isFreshInstall: boolean;
  hasProviders: boolean;
  fontScale: number;
}

/** Reads `?start=app&fresh&offline&sideloaded&api=29&fontScale=2&deny=contacts,allFiles`. */
export function parsePreviewOptions(queryString: string): PreviewOptions {
  const parameters = new URLSearchParams(queryString);
  const isFreshInstall = parameters.has('fresh');
  const deniedPermissions = parameters.get('deny')?.split(',') as
    PermissionId[] | undefined;
  return {
    start: (parameters.get('start') ?? 'launcher') as PreviewOptions['start'],
    isFreshInstall,
    hasProviders: parameters.has('providers'),
    fontScale: Number(parameters.get('fontScale') ?? 1),
    apiLevel: Number(parameters.get('api') ?? 36),
    isOnline: !parameters.has('offline'),
    isSideloaded: parameters.has('sideloaded'),
    deniedPermissions:
      deniedPermissions ?? (isFreshInstall ? PERMISSION_IDS : []),
  };
}
