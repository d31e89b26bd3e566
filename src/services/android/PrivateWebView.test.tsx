import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import NativeWebViewModule from 'react-native-webview/lib/NativeRNCWebViewModule';
import { renderComponent } from '../../../test/support/render';
import PrivateWebView from './PrivateWebView';

jest.mock('react-native-webview/lib/NativeRNCWebViewModule', () => ({
  shouldStartLoadWithLockIdentifier: jest.fn(),
}));

const PAGE_URL = 'https://example.org/';

/** Renders the real library down to its native component. */
async function renderWebView() {
  const props = {
    shouldLoadUrl: jest.fn(() => false),
    onPageChange: jest.fn(),
    onProgress: jest.fn(),
    onFailure: jest.fn(),
  };
  await renderComponent(<PrivateWebView initialUrl={PAGE_URL} {...props} />);
  const nativeProps = screen.UNSAFE_getByType('RNCWebView').props;
  const emitEvent = (handlerName, nativeEvent) =>
    act(() =>
      nativeProps[handlerName]({
        nativeEvent,
        persist() {},
        isDefaultPrevented: () => false,
      }),
    );
  return { ...props, nativeProps, emitEvent };
}

test('loads the URL with no cache, third-party cookies, files or location', async () => {
  const { nativeProps } = await renderWebView();
  expect(nativeProps).toMatchObject({
    newSource: { uri: PAGE_URL },
    incognito: true,
    cacheEnabled: false,
    thirdPartyCookiesEnabled: false,
    allowFileAccess: false,
    geolocationEnabled: false,
    messagingEnabled: false,
  });
});

test.each(['intent://scan/#Intent;end', 'tel:123', 'x:'])(
  'refuses %s without passing it to another app',
  async url => {
    const { emitEvent, shouldLoadUrl } = await renderWebView();
    emitEvent('onShouldStartLoadWithRequest', { url, lockIdentifier: 5 });
    expect(shouldLoadUrl).toHaveBeenCalledWith(url);
    expect(
      NativeWebViewModule.shouldStartLoadWithLockIdentifier,
    ).toHaveBeenLastCalledWith(false, 5);
    expect(Linking.canOpenURL).not.toHaveBeenCalled();
  },
);

test('reports the page and its progress', async () => {
  const { emitEvent, onPageChange, onProgress } = await renderWebView();
  emitEvent('onLoadingStart', {
    url: PAGE_URL,
    canGoBack: true,
    title: 'Example',
  });
  emitEvent('onLoadingProgress', { progress: 0.4 });
  expect(onPageChange).toHaveBeenCalledWith({ url: PAGE_URL, canGoBack: true });
  expect(onProgress).toHaveBeenCalledWith(0.4);
});

test.each([
  [
    'onLoadingError',
    { code: -2, url: PAGE_URL },
    { kind: 'unreachable', url: PAGE_URL },
  ],
  [
    'onLoadingError',
    { code: 0, url: PAGE_URL },
    { kind: 'insecure', url: PAGE_URL },
  ],
  ['onRenderProcessGone', { didCrash: true }, { kind: 'crashed' }],
])(
  'reports %s %j as a failure',
  async (handlerName, nativeEvent, expectedFailure) => {
    const { emitEvent, onFailure } = await renderWebView();
    emitEvent(handlerName, nativeEvent);
    expect(onFailure).toHaveBeenCalledWith(expectedFailure);
  },
);
