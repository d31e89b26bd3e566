import type { Unsubscribe } from '../../types/subscription';
import type { WidgetConfig } from '../../types/widget';
import { createEmitter } from '../../utils/createEmitter';

export interface Draft extends WidgetConfig {
  /** Text in the hex field, which can be invalid. Null while it shows `colorHex`. */
  hexText: string | null;
}

/**
 * The unsaved edits that the editor and the Button Picker share. Each control
 * subscribes to its own fields, so a slider renders only itself and the preview.
 */
export interface DraftStore {
  readonly initialConfig: WidgetConfig;
  getDraft(): Draft;
  updateDraft(changes: Partial<Draft>): void;
  subscribe(listener: () => void): Unsubscribe;
}

export function createDraftStore(initialConfig: WidgetConfig): DraftStore {
  const updates = createEmitter();
  let draft: Draft = { ...initialConfig, hexText: null };
  return {
    initialConfig,
    getDraft: () => draft,
    updateDraft(changes) {
      draft = { ...draft, ...changes };
      updates.emit();
    },
    subscribe: updates.subscribe,
  };
}
