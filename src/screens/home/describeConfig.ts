import type { TFunction } from 'i18next';
import type { WidgetConfig } from '../../types/widget';
import { formatSize } from '../editor/widgetSizes';

export function describeConfig(
  t: TFunction,
  { size, style }: WidgetConfig,
): string {
  return t('home.summary', {
    size: formatSize(size),
    style: t(`editor.styles.${style}`),
  });
}
