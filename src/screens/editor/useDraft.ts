import { createContext, useSyncExternalStore } from 'react';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import type { Draft, DraftStore } from './draftStore';

export const DraftContext = createContext<DraftStore | null>(null);

export function useDraftStore(): DraftStore {
  return useRequiredContext(DraftContext, 'DraftContext');
}

/** `selectValue` must return the same value until the draft changes. */
export function useDraftSelector<Value>(
  selectValue: (draft: Draft) => Value,
): Value {
  const { subscribe, getDraft } = useDraftStore();
  return useSyncExternalStore(subscribe, () => selectValue(getDraft()));
}

export function useDraftField<Field extends keyof Draft>(
  field: Field,
): [Draft[Field], (value: Draft[Field]) => void] {
  const { updateDraft } = useDraftStore();
  return [
    useDraftSelector(draft => draft[field]),
    value => updateDraft({ [field]: value }),
  ];
}
