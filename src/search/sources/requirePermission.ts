import type { AppStore, RootState } from '../../store/createStore';
import { selectIsGranted } from '../../store/selectors';
import { restartOnChange } from '../../store/watchState';
import type { PermissionId } from '../../types/permission';
import type { SearchSource } from './searchSource';

/** Wraps `source` so that it reads nothing, and reports `denied`, without `permission`. */
export function requirePermission<Result>(
  permission: PermissionId,
  store: AppStore,
  source: Required<SearchSource<Result>>,
): Required<SearchSource<Result>> {
  const selectAccess = (state: RootState): boolean | undefined =>
    selectIsGranted(state, permission);

  return {
    async prepare() {
      if (selectAccess(store.getState())) {
        await source.prepare();
      }
    },
    search: (request, report) =>
      restartOnChange(store, selectAccess, isGranted => {
        if (isGranted) {
          return source.search(request, report);
        }
        report({
          status: isGranted === false ? 'denied' : 'loading',
          results: [],
        });
        return null;
      }),
  };
}
