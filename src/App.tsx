import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { RootProviders } from './components/root/RootProviders';
import { MainWindow } from './navigation/MainWindow';
import type { Runtime } from './runtime';

interface AppProps {
  runtime: Runtime;
}

/** The root of MainActivity. */
export function App({ runtime }: AppProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <RootProviders runtime={runtime}>
        <MainWindow />
      </RootProviders>
    </GestureHandlerRootView>
  );
}
