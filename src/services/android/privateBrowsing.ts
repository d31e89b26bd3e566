import NativePerchPrivateBrowsing from '../../specs/NativePerchPrivateBrowsing';
import { createSerialQueue } from '../../utils/createSerialQueue';
import type { PrivateBrowsingService } from '../privateBrowsing';

/** Operations run in call order, so that a late clean-up cannot clear the next session's data. */
const enqueueOperation = createSerialQueue();

export const androidPrivateBrowsing: PrivateBrowsingService = {
  beginSession: () =>
    enqueueOperation(() => NativePerchPrivateBrowsing.beginSession()),
  endSession: () =>
    enqueueOperation(() => NativePerchPrivateBrowsing.endSession()),
};
