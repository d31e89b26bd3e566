import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WebView } from 'react-native-webview';
import type { PrivateWebViewProps } from '../webView';

/** The library opens a URL outside its whitelist in another app. */
const ALL_ORIGINS = ['*'];

/** Certificate error codes are non-negative; `WebViewClient.ERROR_*` codes are negative. */
const MIN_SSL_ERROR_CODE = 0;

/** Replaces the library's overlays, since the screen draws its own. */
function renderNothing(): ReactElement {
  return <></>;
}

/** Downloads, uploads and media capture are refused by the patch in patches/. */
export default function PrivateWebView({
  ref,
  initialUrl,
  shouldLoadUrl,
  onPageChange,
  onProgress,
  onFailure,
}: PrivateWebViewProps): ReactElement {
  const { t } = useTranslation();
  const webViewRef = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({
    goBack: () => webViewRef.current?.goBack(),
    reload: () => webViewRef.current?.reload(),
  }));

  return (
    <WebView
      ref={webViewRef}
      source={{ uri: initialUrl }}
      incognito
      cacheEnabled={false}
      saveFormDataDisabled
      thirdPartyCookiesEnabled={false}
      geolocationEnabled={false}
      // A link that targets a new window then loads in this view.
      setSupportMultipleWindows={false}
      originWhitelist={ALL_ORIGINS}
      lackPermissionToDownloadMessage={t('browser.downloadBlocked')}
      renderError={renderNothing}
      renderLoading={renderNothing}
      onShouldStartLoadWithRequest={({ url }) => shouldLoadUrl(url)}
      // On Android this fires when a navigation commits, not when it starts.
      onLoadStart={({ nativeEvent: { url, canGoBack } }) =>
        onPageChange({ url, canGoBack })
      }
      onLoadProgress={({ nativeEvent }) => onProgress(nativeEvent.progress)}
      onError={({ nativeEvent: { code, url } }) =>
        onFailure({
          kind: code >= MIN_SSL_ERROR_CODE ? 'insecure' : 'unreachable',
          url,
        })
      }
      onRenderProcessGone={() => onFailure({ kind: 'crashed' })}
    />
  );
}
