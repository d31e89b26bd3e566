import { getButtonState } from '../../widget/buttonState';
import { useBar } from './barContext';

interface NowPlayingText {
  title: string;
  caption: string | null;
  /** The label for screen readers. */
  description: string;
  needsPermission: boolean;
}

export function useNowPlayingText(): NowPlayingText {
  const { snapshot, state } = useBar();
  const { labels, nowPlayingSlot } = snapshot;
  const needsPermission =
    getButtonState(nowPlayingSlot.key, state) === 'needsPermission';
  const title = needsPermission
    ? labels.tapToAllow
    : (state.nowPlaying?.title ?? labels.nothingPlaying);
  return {
    title,
    caption: needsPermission
      ? nowPlayingSlot.label
      : (state.nowPlaying?.artist ?? null),
    description: `${nowPlayingSlot.label}, ${title}`,
    needsPermission,
  };
}
