import type { Unsubscribe } from '../../types/subscription';

/** Converts a React Native event subscription to the services' convention. */
export function toUnsubscribe(subscription: { remove(): void }): Unsubscribe {
  return () => subscription.remove();
}
