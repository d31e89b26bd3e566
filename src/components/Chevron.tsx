import type { ReactElement } from 'react';
import { Icon } from './Icon';

/** Ends a row that leads to another screen or sheet. */
export function Chevron(): ReactElement {
  return <Icon name="chevron-right" size={20} color="onSurfaceVariant" />;
}
