import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../hooks/useToast';
import type {
  PrivateWebViewHandle,
  PrivateWebViewProps,
  WebPageState,
  WebViewFailure,
} from '../../services/webView';

const WEB_SCHEME = /^https?:\/\//i;

interface WebPage {
  url: string;
  progress: number;
  failureKind: WebViewFailure['kind'] | undefined;
  canGoBack: boolean;
  goBack: () => void;
  reload: () => void;
  /** Changes when the web view must be replaced. */
  webViewKey: number;
  webViewProps: PrivateWebViewProps;
}

/** The navigation state of a web view that starts at `firstUrl`. */
export function useWebPage(firstUrl: string): WebPage {
  const { t } = useTranslation();
  const showToast = useToast();
  const webViewRef = useRef<PrivateWebViewHandle>(null);
  const [webView, setWebView] = useState({ key: 0, initialUrl: firstUrl });
  const [page, setPage] = useState<WebPageState | null>(null);
  const [progress, setProgress] = useState(0);
  const [failure, setFailure] = useState<WebViewFailure | null>(null);

  const url = failure?.url ?? page?.url ?? webView.initialUrl;
  const isPageCovered = failure?.kind === 'insecure' && page !== null;
  const hasHistory = failure?.kind !== 'crashed' && page?.canGoBack === true;

  const goBack = (): void => {
    setFailure(null);
    if (!isPageCovered) {
      webViewRef.current?.goBack();
    }
  };

  const reload = (): void => {
    setFailure(null);
    setProgress(0);
    if (failure && failure.kind !== 'unreachable') {
      // The view does not hold `url`, so its own reload cannot retry it.
      setPage(null);
      setWebView({ key: webView.key + 1, initialUrl: url });
    } else {
      webViewRef.current?.reload();
    }
  };

  const shouldLoadUrl = (nextUrl: string): boolean => {
    const isWebUrl = WEB_SCHEME.test(nextUrl);
    if (!isWebUrl) {
      showToast(t('browser.linkBlocked'));
    }
    return isWebUrl;
  };

  return {
    url,
    progress,
    failureKind: failure?.kind,
    canGoBack: isPageCovered || hasHistory,
    goBack,
    reload,
    webViewKey: webView.key,
    webViewProps: {
      ref: webViewRef,
      initialUrl: webView.initialUrl,
      shouldLoadUrl,
      onPageChange: setPage,
      onProgress: setProgress,
      onFailure: setFailure,
    },
  };
}
