import type { NowPlaying, WidgetLiveState } from '../../src/services/widgets';

export const SAMPLE_TRACK: NowPlaying = {
  title: 'Night Ferry',
  artist: 'The Low Tides',
  isPlaying: true,
};

export const SAMPLE_WALLPAPER_PALETTES: WidgetLiveState['wallpaperPalettes'] = {
  light: {
    background: '#CCE8E2',
    container: '#F3FFFB',
    content: '#00201C',
    secondaryContent: '#334B47',
  },
  dark: {
    background: '#06201C',
    container: '#1C3531',
    content: '#9EF2E3',
    secondaryContent: '#B1CCC6',
  },
};
