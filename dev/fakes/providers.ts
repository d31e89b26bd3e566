import type { Services } from '../../src/services';

/** The optional providers, doing nothing. The phone's entry point passes none. */
export const NO_OP_PROVIDERS: Pick<
  Services,
  'AdSlot' | 'analytics' | 'crashReporter'
> = {
  AdSlot: () => null,
  analytics: { trackEvent: () => undefined },
  crashReporter: { reportError: () => undefined },
};
