import { useEffect, useMemo, useState } from 'react';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppSelector } from '../../hooks/useStore';
import type {
  SourceId,
  SourceResults,
} from '../../search/sources/createSearchSources';
import type {
  ResultGroup,
  SearchRequest,
} from '../../search/sources/searchSource';

/** A group with the query that it answers, which can trail the field by a frame. */
export type AnsweredGroup<Result> = ResultGroup<Result> & { query: string };
export type ResultGroups = {
  [Id in SourceId]: AnsweredGroup<SourceResults[Id]>;
};

const DISABLED_GROUP: AnsweredGroup<never> = {
  status: 'disabled',
  results: [],
  query: '',
};

function useResultGroup<Id extends SourceId>(
  sourceId: Id,
  sourceIds: readonly SourceId[],
  { query, limit, engineId, mustStayOnDevice }: SearchRequest,
): AnsweredGroup<SourceResults[Id]> {
  const source = useRuntime().sources[sourceId];
  const isSwitchedOn = useAppSelector(state => {
    const switches: Partial<Record<SourceId, boolean>> =
      state.settings.enabledSources;
    return switches[sourceId] ?? true;
  });
  const isActive = isSwitchedOn && sourceIds.includes(sourceId);
  const [group, setGroup] =
    useState<AnsweredGroup<SourceResults[Id]>>(DISABLED_GROUP);

  useEffect(() => {
    if (!isActive) {
      setGroup(DISABLED_GROUP);
      return undefined;
    }
    return source.search(
      { query, limit, engineId, mustStayOnDevice },
      reportedGroup => setGroup({ ...reportedGroup, query }),
    );
  }, [source, isActive, query, limit, engineId, mustStayOnDevice]);

  return group;
}

/** Sends `request` to each of `sourceIds`. Every source reports on its own. */
export function useResultGroups(
  sourceIds: readonly SourceId[],
  request: SearchRequest,
): ResultGroups {
  const apps = useResultGroup('apps', sourceIds, request);
  const contacts = useResultGroup('contacts', sourceIds, request);
  const settings = useResultGroup('settings', sourceIds, request);
  const files = useResultGroup('files', sourceIds, request);
  const web = useResultGroup('web', sourceIds, request);
  const history = useResultGroup('history', sourceIds, request);
  return useMemo(
    () => ({ apps, contacts, settings, files, web, history }),
    [apps, contacts, settings, files, web, history],
  );
}
