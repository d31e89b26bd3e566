import { createContext } from 'react';
import type { ButtonKey } from '../../constants/buttons';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import type { InstalledApp } from '../../services/apps';
import type {
  WidgetPalette,
  WidgetSlot,
  WidgetSnapshot,
} from '../../widget/snapshot';
import type { PreviewState } from './usePreviewState';

/** A target is a button only when its handler is given. */
export interface BarHandlers {
  onFieldPress?: () => void;
  onSlotPress?: (slot: WidgetSlot) => void;
  onAppPress?: (app: InstalledApp) => void;
  onNextPage?: () => void;
}

/** What every part of one bar draws from. */
interface Bar extends BarHandlers {
  snapshot: WidgetSnapshot;
  palette: WidgetPalette;
  state: PreviewState;
  activeButtons: readonly ButtonKey[];
}

export const BarContext = createContext<Bar | null>(null);

export function useBar(): Bar {
  return useRequiredContext(BarContext, 'BarContext');
}
