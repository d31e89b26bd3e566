import type { ReactElement } from 'react';
import { RootProviders } from './components/root/RootProviders';
import type { Runtime } from './runtime';
import { SearchWindow } from './screens/searchWindow/SearchWindow';

interface SearchAppProps {
  runtime: Runtime;
}

/** The root of SearchActivity: Search, the Private Browser and the tools. */
export function SearchApp({ runtime }: SearchAppProps): ReactElement {
  return (
    <RootProviders runtime={runtime}>
      <SearchWindow />
    </RootProviders>
  );
}
