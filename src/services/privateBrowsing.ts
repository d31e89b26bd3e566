export interface PrivateBrowsingService {
  /** Clears leftover data and marks the session for clean-up after process death. */
  beginSession(): Promise<void>;
  /** Clears cookies, cache and web storage. */
  endSession(): Promise<void>;
}
