import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';
import type { PrivateBrowsingService } from '../../src/services/privateBrowsing';
import type {
  PrivateWebViewProps,
  WebViewFailure,
} from '../../src/services/webView';
import { SamplePage } from '../sample/SamplePage';
import type { FakePhone } from './phone';

export interface FakeBrowser extends PrivateBrowsingService {
  PrivateWebView: ComponentType<PrivateWebViewProps>;
  /** The cookie jar, by origin. Each page that loads sets a cookie. */
  readonly cookies: Map<string, string>;
  readonly loadedUrls: string[];
  /** The progress at which loads stop; 1 completes them. */
  finalProgress: number;
  /** Makes loads fail. They also fail while the phone is offline. */
  failureKind: WebViewFailure['kind'] | null;
}

export function createFakeBrowser(phone: FakePhone): FakeBrowser {
  function PrivateWebView({
    ref,
    ...props
  }: PrivateWebViewProps): ReactElement {
    const [urls, setUrls] = useState([props.initialUrl]);
    useImperativeHandle(ref, () => ({
      goBack: () => setUrls(urls.slice(0, -1)),
      reload: () => setUrls([...urls]),
    }));

    const loadUrl = useEffectEvent((url: string, canGoBack: boolean) => {
      const kind = phone.isOnline ? browser.failureKind : 'unreachable';
      if (kind) {
        props.onFailure({ kind, url });
      } else {
        browser.loadedUrls.push(url);
        browser.cookies.set(url.split('/', 3).join('/'), 'visitor=1');
      }
      if (kind !== 'insecure') {
        props.onPageChange({ url, canGoBack });
      }
      props.onProgress(browser.finalProgress);
    });
    useEffect(() => loadUrl(urls[urls.length - 1], urls.length > 1), [urls]);

    return (
      <SamplePage
        onOpenLink={url => props.shouldLoadUrl(url) && setUrls([...urls, url])}
      />
    );
  }

  const browser: FakeBrowser = {
    PrivateWebView,
    cookies: new Map(),
    loadedUrls: [],
    finalProgress: 1,
    failureKind: null,
    beginSession: async () => browser.cookies.clear(),
    endSession: async () => browser.cookies.clear(),
  };
  return browser;
}
