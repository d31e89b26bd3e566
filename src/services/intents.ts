/** Starts other apps. Each call rejects when no app can handle it. */
export interface IntentsService {
  /** Rejects any scheme other than http and https. */
  openWebUrl(url: string): Promise<void>;
  dialNumber(phoneNumber: string): Promise<void>;
  composeMessage(phoneNumber: string): Promise<void>;
  composeEmail(address: string): Promise<void>;
  openFile(path: string, mimeType: string): Promise<void>;
  openSettingsPage(action: string): Promise<void>;
  /** Returns the subset of `actions` that an exported activity handles. */
  filterResolvableActions(actions: string[]): Promise<string[]>;
  /** Runs the system speech recogniser. Null when cancelled. */
  recognizeSpeech(): Promise<string | null>;
}
