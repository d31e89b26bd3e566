import { useState, type ReactElement } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import type { ButtonKey } from '../../constants/buttons';
import { selectLayout, type Size } from '../../widget/breakpoints';
import { getBarHeight } from '../../widget/metrics';
import type { WidgetSnapshot } from '../../widget/snapshot';
import { BarContext, type BarHandlers } from './barContext';
import { BarRow } from './BarRow';
import { GradientEdge } from './GradientEdge';
import { usePreviewState } from './usePreviewState';

interface WidgetPreviewProps extends Omit<BarHandlers, 'onNextPage'> {
  snapshot: WidgetSnapshot;
  /** The space that the launcher gives the widget. The bar is only as high as its rows. */
  size: Size;
  /** Toggles that are on. */
  activeButtons?: readonly ButtonKey[];
  /** Whether the paging slot responds to taps. */
  canPage?: boolean;
}

/** Draws `snapshot` as BarRenderer.kt does on the home screen. */
export function WidgetPreview({
  snapshot,
  size,
  activeButtons = [],
  canPage = false,
  ...handlers
}: WidgetPreviewProps): ReactElement {
  const state = usePreviewState();
  const [pageIndex, setPageIndex] = useState(0);
  const { appearance } = snapshot;
  const theme = appearance[useColorScheme() === 'dark' ? 'dark' : 'light'];
  const palette =
    (theme.wallpaperScheme &&
      state.wallpaperPalettes?.[theme.wallpaperScheme]) ??
    theme.palette;
  const layout = selectLayout(snapshot.layouts, size);
  const { rows } = layout.pages[pageIndex % layout.pages.length];
  const height = Math.min(getBarHeight(rows.length), size.height);
  const onNextPage = canPage ? () => setPageIndex(pageIndex + 1) : undefined;

  return (
    <BarContext
      value={{
        snapshot,
        palette,
        state,
        activeButtons,
        onNextPage,
        ...handlers,
      }}
    >
      <View style={[styles.bar, { width: size.width, height }]}>
        <View
          testID="widget-background"
          style={[
            StyleSheet.absoluteFill,
            {
              backgroundColor: palette.background,
              borderRadius: appearance.cornerRadius,
              opacity: appearance.opacity,
            },
          ]}
        />
        {appearance.hasGradientEdge && (
          <GradientEdge cornerRadius={appearance.cornerRadius} />
        )}
        {rows.map((row, rowIndex) => (
          <BarRow key={rowIndex} row={row} layout={layout} />
        ))}
      </View>
    </BarContext>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'center' },
});
