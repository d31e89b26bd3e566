import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { EngineId } from '../../constants/engines';
import { useAppSelector } from '../../hooks/useStore';
import { buildSections, listSourceIds, type SearchView } from './buildSections';
import { KeyboardStrip } from './KeyboardStrip';
import { ResultList } from './ResultList';
import { GROUP_SIZE } from './resultRows';
import { useResultGroups } from './useResultGroups';
import { useTouchFreeze } from './useTouchFreeze';

const SCOPE_PAGE_SIZE = 100;

/** In landscape with the keyboard up, the strip would leave no room for results. */
const MIN_HEIGHT_FOR_STRIP = 260;

interface SearchResultsProps {
  view: SearchView;
  mustStayOnDevice: boolean;
  onSelectEngine: (engineId: EngineId) => void;
}

function getListKey({ scope, query }: SearchView): string {
  return `${scope}:${query}`;
}

export function SearchResults({
  view,
  mustStayOnDevice,
  onSelectEngine,
}: SearchResultsProps): ReactElement {
  const { query, engineId, scope } = view;
  const settings = useAppSelector(state => state.settings);
  const frame = useSafeAreaFrame();
  const listKey = getListKey(view);
  const [extendedLimit, setExtendedLimit] = useState({
    listKey,
    limit: SCOPE_PAGE_SIZE,
  });
  const scopeLimit =
    extendedLimit.listKey === listKey ? extendedLimit.limit : SCOPE_PAGE_SIZE;

  // One result beyond the group's size shows whether to offer "More".
  const limit = scope ? scopeLimit : GROUP_SIZE + 1;
  const latestGroups = useResultGroups(listSourceIds(view), {
    query,
    limit,
    engineId,
    mustStayOnDevice,
  });
  const [groups, touchHandlers] = useTouchFreeze(latestGroups, listKey);

  // Sources report from an effect. Following them there renders the list once
  // per keystroke, and never pairs the new view with the previous results.
  const [answeredView, setAnsweredView] = useState(view);
  useEffect(() => setAnsweredView(view), [view]);
  const sections = useMemo(
    () => buildSections(answeredView, groups, settings),
    [answeredView, groups, settings],
  );

  const hasNextPage = scope !== null && groups[scope].results.length === limit;
  const loadNextPage = (): void =>
    setExtendedLimit({ listKey, limit: limit * 2 });

  return (
    <View testID="search-results" style={styles.results} {...touchHandlers}>
      <ResultList
        sections={sections}
        scrollResetKey={getListKey(answeredView)}
        onEndReached={hasNextPage ? loadNextPage : undefined}
      />
      {!scope && frame.height >= MIN_HEIGHT_FOR_STRIP && (
        <KeyboardStrip
          suggestions={groups.web.results}
          engineId={engineId}
          onSelectEngine={onSelectEngine}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  results: { flex: 1 },
});
