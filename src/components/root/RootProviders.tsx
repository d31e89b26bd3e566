import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { RuntimeContext } from '../../hooks/useRuntime';
import { i18n } from '../../locales/i18n';
import type { Runtime } from '../../runtime';

interface RootProvidersProps {
  runtime: Runtime;
  children: ReactNode;
}

/** Provides the state that both roots share. */
export function RootProviders({
  runtime,
  children,
}: RootProvidersProps): ReactElement {
  return (
    <RuntimeContext value={runtime}>
      <StoreProvider store={runtime.store}>
        <I18nextProvider i18n={i18n}>
          <SafeAreaProvider>{children}</SafeAreaProvider>
        </I18nextProvider>
      </StoreProvider>
    </RuntimeContext>
  );
}
