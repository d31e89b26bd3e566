import { memo, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useServices } from '../../hooks/useRuntime';
import type { WidgetConfig } from '../../types/widget';
import { NOMINAL_SIZES } from '../../widget/breakpoints';
import { buildAppearance } from '../../widget/buildAppearance';
import { buildWidgetContent } from '../../widget/buildWidgetSnapshot';
import { getBarHeight } from '../../widget/metrics';
import { WALLPAPERS } from './wallpapers';
import { WidgetPreview } from './WidgetPreview';

const HORIZONTAL_MARGIN = 14;
const VERTICAL_MARGIN = 22;
const MAX_SCALE = 1.1;

interface ConfigPreviewProps {
  config: WidgetConfig;
  /** Lets the paging slot be tapped. Leave it off inside another control. */
  canPage?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The bar of `config` at its nominal size on a wallpaper, scaled to the available width. */
export const ConfigPreview = memo(function ConfigPreviewView({
  config,
  canPage = false,
  style,
}: ConfigPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { Gradient } = useServices().views;
  const [frameWidth, setFrameWidth] = useState<number | null>(null);

  // A slider drag then rebuilds only the appearance.
  const { buttons, engineId, showNowPlaying, showRecentApps } = config;
  const content = useMemo(
    () =>
      buildWidgetContent({
        buttons,
        engineId,
        showNowPlaying,
        showRecentApps,
        style: config.style,
      }),
    [buttons, engineId, showNowPlaying, showRecentApps, config.style],
  );

  const size = NOMINAL_SIZES[config.size];
  const isTwoCellsHigh = config.size.endsWith('2');
  const materialWallpaper = isTwoCellsHigh ? 'sea' : 'sunrise';
  const wallpaper =
    WALLPAPERS[config.style === 'lumen' ? 'aurora' : materialWallpaper];
  const scale = frameWidth
    ? Math.min((frameWidth - 2 * HORIZONTAL_MARGIN) / size.width, MAX_SCALE)
    : 1;

  return (
    <View
      accessible={!canPage}
      role={canPage ? 'group' : 'img'}
      aria-label={t('widget.preview', { name: config.name })}
      onLayout={({ nativeEvent }) => setFrameWidth(nativeEvent.layout.width)}
      style={[styles.frame, isTwoCellsHigh && styles.twoCellFrame, style]}
    >
      <Gradient {...wallpaper} style={StyleSheet.absoluteFill} />

      <View style={{ transform: [{ scale }] }}>
        <WidgetPreview
          snapshot={{ ...content, appearance: buildAppearance(config) }}
          size={size}
          canPage={canPage}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: VERTICAL_MARGIN,
    overflow: 'hidden',
  },
  twoCellFrame: { minHeight: getBarHeight(2) + 2 * VERTICAL_MARGIN },
});
