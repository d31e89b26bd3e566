import { createEmitter } from '../../src/utils/createEmitter';

/** Fakes a TurboModule's EventEmitter property. `emit` simulates an event from Kotlin. */
export function createNativeEvent() {
  const { subscribe, emit } = createEmitter();
  return Object.assign(listener => ({ remove: subscribe(listener) }), { emit });
}
