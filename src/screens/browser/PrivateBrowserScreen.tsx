import { Suspense, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { Screen } from '../../components/Screen';
import { useBackAction } from '../../hooks/useBackAction';
import { useServices } from '../../hooks/useRuntime';
import { useTheme } from '../../hooks/useTheme';
import { parseWebUrl } from '../../utils/parseWebUrl';
import { BrowserError, type BrowserErrorKind } from './BrowserError';
import { BrowserToolbar } from './BrowserToolbar';
import { usePrivateSession } from './usePrivateSession';
import { useWebPage } from './useWebPage';

/** Shows that loading has begun before the web view reports any progress. */
const MIN_PROGRESS = 0.1;

interface PrivateBrowserScreenProps {
  /** Read on mount only. */
  url: string;
  onClose: () => void;
}

export function PrivateBrowserScreen({
  url,
  onClose,
}: PrivateBrowserScreenProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width: windowWidth } = useWindowDimensions();
  const { PrivateWebView } = useServices().views;
  const webUrl = parseWebUrl(url);
  const session = usePrivateSession();
  const page = useWebPage(webUrl?.href ?? url);
  useBackAction(page.canGoBack ? page.goBack : onClose);

  let errorKind: BrowserErrorKind | undefined = page.failureKind;
  let reload: (() => void) | undefined = page.reload;
  if (!webUrl) {
    errorKind = 'unsupported';
    reload = undefined;
  } else if (session.status === 'failed') {
    errorKind = 'sessionFailed';
    reload = session.restart;
  }

  return (
    <Screen backgroundColor={colors.privateContainer} maxWidth={windowWidth}>
      <BrowserToolbar
        url={page.url}
        onBack={page.canGoBack ? page.goBack : undefined}
        onReload={reload}
        onClose={onClose}
      />
      <View style={styles.progress}>
        {!errorKind && page.progress < 1 && (
          <ProgressBar
            aria-label={t('common.loading')}
            progress={Math.max(page.progress, MIN_PROGRESS)}
            color={colors.private}
            style={[
              styles.progress,
              { backgroundColor: colors.privateContainer },
            ]}
          />
        )}
      </View>
      <View style={[styles.fill, { backgroundColor: colors.background }]}>
        <View aria-hidden={!!errorKind} collapsable={false} style={styles.fill}>
          {webUrl && session.status === 'ready' && (
            <Suspense>
              <PrivateWebView key={page.webViewKey} {...page.webViewProps} />
            </Suspense>
          )}
        </View>
        {errorKind && (
          <BrowserError kind={errorKind} onRetry={reload} onClose={onClose} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { height: 3 },
  fill: { flex: 1 },
});
