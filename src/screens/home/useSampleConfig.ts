import { useMemo } from 'react';
import type { TemplateId } from '../../constants/templates';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppSelector } from '../../hooks/useStore';
import type { WidgetConfig } from '../../types/widget';
import { createNewConfig } from './newConfigs';

/** What `createNewConfig` would give, for a preview that follows the default engine. */
export function useSampleConfig(templateId?: TemplateId): WidgetConfig {
  const { store } = useRuntime();
  const engineId = useAppSelector(state => state.settings.defaultEngineId);
  return useMemo(
    () => ({ ...createNewConfig(store.getState(), templateId), engineId }),
    [engineId, store, templateId],
  );
}
