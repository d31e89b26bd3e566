import { screen } from '@testing-library/react-native';
import { useLayoutEffect } from 'react';
import {
  advanceTime,
  pressBack,
  pressButton,
  pressControl,
  renderComponent,
} from '../../../test/support/render';
import { PrivateBrowserScreen } from './PrivateBrowserScreen';

const SEARCH_URL = 'https://duckduckgo.com/?q=gift';
const GUIDE_LINK = 'A beginner’s guide';

async function renderBrowser({ url = SEARCH_URL, ...options } = {}) {
  const onClose = jest.fn();
  const { services } = await renderComponent(
    <PrivateBrowserScreen url={url} onClose={onClose} />,
    options,
  );
  return { onClose, services, browser: services.privateBrowsing };
}

describe('session', () => {
  test('clears the cookies on close', async () => {
    const { browser } = await renderBrowser();
    expect(browser.cookies.size).toBe(1);
    screen.unmount();
    expect(browser.cookies.size).toBe(0);
  });

  test('makes the window secure only while open', async () => {
    const { services } = await renderBrowser();
    expect(services.searchWindow.isSecure).toBe(true);
    screen.unmount();
    expect(services.searchWindow.isSecure).toBe(false);
  });

  test('loads nothing until beginSession resolves', async () => {
    const { browser } = await renderBrowser({
      configure: ({ privateBrowsing }) =>
        (privateBrowsing.beginSession = () => new Promise(() => {})),
    });
    expect(browser.loadedUrls).toEqual([]);
  });

  test('calls endSession only after the web view has unmounted', async () => {
    const events = [];
    function PrivateWebView() {
      // A layout effect's clean-up runs when React removes the native view.
      useLayoutEffect(() => {
        events.push('mount');
        return () => events.push('unmount');
      }, []);
      return null;
    }
    await renderBrowser({
      configure({ views, privateBrowsing }) {
        views.PrivateWebView = PrivateWebView;
        privateBrowsing.endSession = async () => events.push('endSession');
      },
    });
    screen.unmount();
    await advanceTime();
    expect(events).toEqual(['mount', 'unmount', 'endSession']);
  });

  test('offers a retry when beginSession fails', async () => {
    const { browser } = await renderBrowser({
      configure: ({ privateBrowsing }) =>
        jest
          .spyOn(privateBrowsing, 'beginSession')
          .mockRejectedValueOnce(new Error('No WebView')),
    });
    expect(screen.getByText('Private search couldn’t start')).toBeOnTheScreen();
    await pressButton('Try again');
    expect(browser.loadedUrls).toEqual([SEARCH_URL]);
  });
});

describe('navigation', () => {
  test('shows the host that the page loads from', async () => {
    await renderBrowser({ url: 'https://bank.example@other.example/login' });
    expect(screen.getByText('other.example')).toBeOnTheScreen();
  });

  test('marks an http page as not secure', async () => {
    await renderBrowser();
    await pressControl('link', 'What worked for you?');
    expect(screen.getByText('Private · Not secure')).toBeOnTheScreen();
  });

  test('shows progress only while a page loads', async () => {
    const { browser } = await renderBrowser();
    expect(screen.queryByRole('progressbar')).toBeNull();
    browser.finalProgress = 0.5;
    await pressButton('Reload');
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  test('Back returns to the previous page, then closes', async () => {
    const { services, onClose } = await renderBrowser();
    await pressControl('link', GUIDE_LINK);
    await pressBack(services);
    expect(screen.getByText('duckduckgo.com')).toBeOnTheScreen();
    expect(onClose).not.toHaveBeenCalled();
    await pressBack(services);
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('refuses a link to another app', async () => {
    const { services, browser } = await renderBrowser();
    await pressControl('link', 'Open in the shop app');
    expect(screen.getByText(/doesn’t open other apps/)).toBeOnTheScreen();
    expect(browser.loadedUrls).toEqual([SEARCH_URL]);
    expect(services.phone.openedTargets).toEqual([]);
  });

  test.each(['file:///sdcard/notes.txt', 'data:text/html,hello', ''])(
    'does not load the URL "%s"',
    async url => {
      const { browser } = await renderBrowser({ url });
      expect(screen.getByText('This link can’t be opened')).toBeOnTheScreen();
      expect(browser.loadedUrls).toEqual([]);
    },
  );
});

describe('failures', () => {
  test('says when the phone is offline', async () => {
    await renderBrowser({ phone: { isOnline: false } });
    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  });

  test.each([
    ['unreachable', 'This page didn’t load'],
    ['insecure', 'This site isn’t secure'],
    ['crashed', 'This page stopped working'],
  ])('retries the URL that failed as %s', async (failureKind, title) => {
    const { browser } = await renderBrowser();
    browser.failureKind = failureKind;
    await pressControl('link', GUIDE_LINK);
    expect(screen.getByText(title)).toBeOnTheScreen();
    browser.failureKind = null;
    await pressButton('Try again');
    expect(screen.queryByText(title)).toBeNull();
    expect(browser.loadedUrls.at(-1)).toBe('https://fieldnotes.example/guide');
  });

  test.each(['unreachable', 'insecure'])(
    'Back leaves an %s page for the previous one',
    async failureKind => {
      const { browser } = await renderBrowser();
      browser.failureKind = failureKind;
      await pressControl('link', GUIDE_LINK);
      browser.failureKind = null;
      await pressButton('Previous page');
      expect(screen.getByText('duckduckgo.com')).toBeOnTheScreen();
      expect(screen.queryByText('Try again')).toBeNull();
    },
  );
});
