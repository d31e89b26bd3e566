import type { Ref } from 'react';

export interface WebPageState {
  url: string;
  canGoBack: boolean;
}

export interface WebViewFailure {
  /**
   * `unreachable` replaces the page with an error page, `insecure` leaves the
   * previous page in the view, and `crashed` leaves the view unusable.
   */
  kind: 'unreachable' | 'insecure' | 'crashed';
  /** The URL that failed to load. Omitted for `crashed`. */
  url?: string;
}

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
  /** Reports each committed navigation, including one to an error page. */
  onPageChange(page: WebPageState): void;
  /** From 0 to 1. */
  onProgress(progress: number): void;
  onFailure(failure: WebViewFailure): void;
}
