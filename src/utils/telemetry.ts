import type { Services } from '../services';
import type { AnalyticsEvent } from '../services/telemetry';

/** Runs `call` without awaiting it, so a provider cannot block or break the caller. */
function callProvider(call: () => void | Promise<void>): void {
  Promise.resolve()
    .then(call)
    .catch(error => console.warn('Telemetry provider failed', error));
}

export function trackEvent(services: Services, event: AnalyticsEvent): void {
  callProvider(() => services.analytics?.trackEvent(event));
}

export function reportError(services: Services, error: unknown): void {
  callProvider(() => services.crashReporter?.reportError(error));
}
