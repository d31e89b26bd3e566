import {
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import { App } from '../src/App';
import type { Runtime } from '../src/runtime';
import { SearchApp } from '../src/SearchApp';
import type { FakeServices } from './fakes/createFakeServices';
import { LauncherScreen } from './LauncherScreen';

interface PhoneScreenProps {
  runtime: Runtime;
  services: FakeServices;
  startsInApp: boolean;
}

/** Stacks the launcher and the two activities as Android does. Escape is Back. */
export function PhoneScreen({
  runtime,
  services,
  startsInApp,
}: PhoneScreenProps): ReactElement {
  const { device, searchWindow } = services;
  const [isAppOpen, setIsAppOpen] = useState(startsInApp);
  const isSearchOpen = useSyncExternalStore(
    searchWindow.onStateChange,
    () => searchWindow.isOpen,
  );
  const blurRadius = useSyncExternalStore(
    searchWindow.onStateChange,
    () => searchWindow.blurRadius,
  );

  useEffect(() => {
    const handleKey = ({ key }: KeyboardEvent): void => {
      if (key === 'Escape' && !device.pressBack()) {
        setIsAppOpen(false);
      } else if (key === 'GoHome') {
        searchWindow.finish();
        setIsAppOpen(false);
      }
    };
    window.addEventListener('keydown', handleKey, { capture: true });
    return () =>
      window.removeEventListener('keydown', handleKey, { capture: true });
  }, [device, searchWindow]);

  return (
    <>
      <div className="activity" inert={isSearchOpen} aria-hidden={isSearchOpen}>
        {isAppOpen ? (
          <App runtime={runtime} />
        ) : (
          <LauncherScreen
            runtime={runtime}
            services={services}
            onOpenApp={() => setIsAppOpen(true)}
          />
        )}
      </div>
      {isSearchOpen && (
        <div
          className="activity"
          style={{ backdropFilter: `blur(${blurRadius}px)` }}
        >
          <SearchApp runtime={runtime} />
        </div>
      )}
    </>
  );
}
