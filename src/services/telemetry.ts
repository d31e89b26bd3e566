/** Events are bare names, so that none can carry a query, contact or file name. */
export type AnalyticsEvent =
  'historyCleared' | 'resultOpened' | 'webSearched' | 'widgetSaved';

export interface Analytics {
  trackEvent(event: AnalyticsEvent): void | Promise<void>;
}

export interface CrashReporter {
  reportError(error: unknown): void | Promise<void>;
}
