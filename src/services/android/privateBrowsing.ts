import NativePerchPrivateBrowsing from '../../specs/NativePerchPrivateBrowsing';
import type { PrivateBrowsingService } from '../privateBrowsing';

let lastOperation: Promise<void> = Promise.resolve();

/** Runs operations in call order, so that a late clean-up cannot wipe the next session. */
function enqueueOperation(operation: () => Promise<void>): Promise<void> {
  lastOperation = lastOperation.then(operation, operation);
  return lastOperation;
}

export const androidPrivateBrowsing: PrivateBrowsingService = {
  beginSession: () =>
    enqueueOperation(() => NativePerchPrivateBrowsing.beginSession()),
  endSession: () =>
    enqueueOperation(() => NativePerchPrivateBrowsing.endSession()),
};
