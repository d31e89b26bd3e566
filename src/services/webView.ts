import type { Ref } from 'react';

export interface WebPageState {
  url: string;
  canGoBack: boolean;
}

/** `crashed` leaves the view unusable, so it must be mounted again. */
export type WebViewFailure = 'unreachable' | 'insecure' | 'crashed';

export interface PrivateWebViewHandle {
  goBack(): void;
  reload(): void;
}

/** A web view that starts no download and opens no other app. */
export interface PrivateWebViewProps {
  ref: Ref<PrivateWebViewHandle>;
  /** The first page. It must be an http or https URL. */
  initialUrl: string;
  /** Decides on each later navigation. */
  shouldLoadUrl(url: string): boolean;
  /** Also reports a page that failed to load. */
  onPageChange(page: WebPageState): void;
  /** From 0 to 1. */
  onProgress(progress: number): void;
  onFailure(failure: WebViewFailure): void;
}
