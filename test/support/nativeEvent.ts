import { createEmitter } from '../../src/utils/createEmitter';

/** Stands in for a TurboModule's EventEmitter property. `emit` plays the Kotlin side. */
export function createNativeEvent() {
  const { subscribe, emit } = createEmitter();
  return Object.assign(listener => ({ remove: subscribe(listener) }), { emit });
}
